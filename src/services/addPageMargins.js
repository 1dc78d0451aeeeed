/** Returns `html` with a CSS `@page` rule for `marginsPt`. */
export function addPageMargins(html, { top, right, bottom, left }) {
  return html.replace("</head>", `<style>@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }</style></head>`);
}
