import axe from "axe-core";

const AXE_RULES = [
  "color-contrast",
  "button-name",
  "link-name",
  "label",
  "aria-command-name",
  "aria-input-field-name",
  "aria-toggle-field-name",
  "aria-progressbar-name",
];

// Runs inside the page, so it cannot refer to anything in this module.
function findGeometryProblems() {
  const MIN_TARGET_SIZE_PT = 47.5;
  const CONTROL_SELECTOR =
    "button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=switch], [role=link]";
  const isShown = (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]");
  const describeElement = (element) => JSON.stringify((element.ariaLabel ?? element.textContent).slice(0, 50));
  const isInHorizontalScroller = (element) =>
    element !== null &&
    ((getComputedStyle(element).overflowX === "auto" && getComputedStyle(element).overflowY === "hidden") ||
      isInHorizontalScroller(element.parentElement));
  const problems = [];

  for (const control of [...document.querySelectorAll(CONTROL_SELECTOR)].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET_SIZE_PT) {
      problems.push(`Target of ${Math.round(width)} × ${Math.round(height)} pt: ${describeElement(control)}`);
    }
  }
  for (const element of [...document.querySelectorAll(`${CONTROL_SELECTOR}, [dir=auto]`)].filter(isShown)) {
    const { left, right } = element.getBoundingClientRect();
    const parentBox = element.parentElement.getBoundingClientRect();
    const exceedsWindow = left < -1 || right > window.innerWidth + 1;
    const exceedsParent = element.dir === "auto" && (left < parentBox.left - 1 || right > parentBox.right + 1);
    if ((exceedsWindow || exceedsParent) && !isInHorizontalScroller(element)) {
      problems.push(`Horizontal overflow: ${describeElement(element)}`);
    }
  }
  return problems;
}

async function findAccessibilityProblems(page) {
  if (!(await page.evaluate(() => "axe" in globalThis))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async (ruleIds) => {
    const { violations } = await globalThis.axe.run(
      { exclude: ["[aria-hidden=true]"] },
      { runOnly: ruleIds, resultTypes: ["violations"], selectors: false, elementRef: true },
    );
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.element.textContent.slice(0, 50) || node.html}: ${node.any[0]?.message}`),
    );
  }, AXE_RULES);
}

/** Returns a description of each overflow, small target, unnamed control and contrast failure on the page. */
export async function findLayoutProblems(page) {
  return [...(await page.evaluate(findGeometryProblems)), ...(await findAccessibilityProblems(page))];
}
