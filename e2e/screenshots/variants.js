const VIEWPORTS = {
  360: { width: 360, height: 640 },
  390: { width: 390, height: 844 },
  portrait: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};

export const LOCALES = { en: "en-GB", de: "de-DE" };

/** Every combination of size, colour scheme and language, named like "390-light-en". */
export const VARIANTS = Object.keys(LOCALES).flatMap((language) =>
  Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
    ["light", "dark"].map((colorScheme) => ({
      name: `${sizeName}-${colorScheme}-${language}`,
      viewport,
      colorScheme,
      language,
    })),
  ),
);
