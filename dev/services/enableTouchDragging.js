/** Keeps the browser from taking a touch on a drag handle as the start of a scroll, which would cancel the drag. */
export function enableTouchDragging() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule('[data-testid="drag-handle"] { touch-action: none; }');
  document.adoptedStyleSheets.push(styleSheet);
}
