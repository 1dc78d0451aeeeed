const ESCAPE_SEQUENCES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

/** Trusted HTML. A segment is a string or `{ imagePath }`, so that images are read only when their part is printed. */
class Markup {
  constructor(segments) {
    this.segments = segments;
  }
}

function appendValue(segments, value) {
  if (value instanceof Markup) {
    value.segments.forEach((segment) => appendSegment(segments, segment));
  } else if (Array.isArray(value)) {
    value.forEach((item) => appendValue(segments, item));
  } else if (value !== null && value !== undefined && value !== false) {
    const escapedText = String(value).replace(/[&<>"']/g, (character) => ESCAPE_SEQUENCES[character]);
    appendSegment(segments, escapedText);
  }
}

function appendSegment(segments, segment) {
  if (typeof segment === "string" && typeof segments.at(-1) === "string") {
    segments[segments.length - 1] += segment;
  } else {
    segments.push(segment);
  }
}

/** A template tag that escapes every value except Markup. Arrays are joined; null, undefined and false are omitted. */
export function markup(literals, ...values) {
  const segments = [];
  literals.forEach((literal, index) => {
    appendSegment(segments, literal);
    appendValue(segments, values[index]);
  });
  return new Markup(segments);
}

export function renderImage(imagePath) {
  return new Markup(['<img alt="" src="', { imagePath }, '">']);
}
