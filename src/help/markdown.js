// Articles use a subset of Markdown: "##" sections, lists, block quotes as tips, and bold text for the app's own labels.

/** Starts a block quote that is a warning instead of a tip. */
export const WARNING_MARKER = "[!WARNING] ";

const SECTION_START_PATTERN = /^## /m;
const BLOCK_PREFIX_PATTERN = /^(## |> |- |\d+\. )/;

/** Returns `[{ title, markdown }]`, one for each "##" heading. */
export function splitSections(markdown) {
  return markdown
    .split(SECTION_START_PATTERN)
    .slice(1)
    .map((sectionText) => {
      const [title, ...lines] = sectionText.split("\n");
      return { title, markdown: lines.join("\n").trim() };
    });
}

/** Returns the text of each heading, paragraph and list item, without Markdown syntax. */
export function extractTextBlocks(markdown) {
  return markdown
    .split("\n")
    .map((line) => line.replace(BLOCK_PREFIX_PATTERN, "").replace(WARNING_MARKER, "").replaceAll("**", ""))
    .filter(Boolean);
}
