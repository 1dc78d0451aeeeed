const fontFamilies = require("./src/theme/fontFamilies.json");
const palette = require("./src/theme/palette.json");

// ThemeScope sets these variables, so a subtree such as the runner can use a different colour scheme than the phone.
const schemeColors = Object.fromEntries(
  Object.keys(palette.light).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

module.exports = {
  content: ["./App.js", "./src/{components,navigation,screens,theme}/**/*.js", "./dev/{panel,services}/**/*.js"],
  presets: [require("nativewind/preset")],
  // On native each weight is its own font family, so `font-bold` selects a family instead of a weight.
  corePlugins: { fontWeight: false, space: false, divideWidth: false },
  theme: {
    colors: { transparent: "transparent", ...palette.fixed, ...schemeColors },
    fontFamily: fontFamilies,
    extend: {
      borderRadius: { control: "14px", card: "20px", panel: "30px" },
      maxWidth: { column: "640px" },
    },
  },
};
