/** Scrolls the element of `locator` to the centre of its scroll view, where the floating footer does not cover it. */
export function centerElement(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: "center" }));
}
