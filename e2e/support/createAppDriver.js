import { createTranslator } from "./createTranslator.js";

// dev/services/coveredScreens.css keeps a covered screen displayed.
const UNCOVERED_SELECTOR = ':not([style*="display: none"] *)';

/** The actions with which end-to-end tests, screenshots and benchmarks operate the app in `page`. */
export function createAppDriver(page, locale) {
  const consoleErrors = [];
  page.on("console", (message) => message.type() === "error" && consoleErrors.push(message.text()));
  page.on("pageerror", (error) => consoleErrors.push(error.stack ?? error.message));

  const getControl = (role, name) => page.getByRole(role, { name }).first();
  const getText = (text) =>
    page.getByText(text).and(page.locator(UNCOVERED_SELECTOR)).filter({ visible: true }).first();
  const waitUntilStarted = () => page.getByRole("tablist").waitFor();

  /** Calls `environment[objectName][functionName]` of dev/createDevEnvironment.js inside the page. */
  function callEnvironment(objectName, functionName, parameters) {
    return page.evaluate(
      async (call) => (await globalThis.devEnvironment)[call.objectName][call.functionName](...call.parameters),
      { objectName, functionName, parameters },
    );
  }

  async function loadSampleData(...parameters) {
    const result = await page.evaluate(
      async (values) => (await globalThis.devEnvironment).loadSampleData(...values),
      parameters,
    );
    await waitUntilStarted();
    return result;
  }

  /** Clicks the control with exactly this accessible name, or else the first one whose name contains it. */
  async function pressControl(role, name) {
    await getControl(role, name).waitFor();
    const exactMatches = page.getByRole(role, { name, exact: true });
    await ((await exactMatches.count()) > 0 ? exactMatches.first() : getControl(role, name)).click();
  }

  /** Presses a tab and waits for the title `name`, because the screen follows the selection by one frame. */
  async function pressTab(name) {
    await pressControl("tab", name);
    await page.getByRole("heading", { name, exact: true }).waitFor();
  }

  /** Presses a button that opens the share sheet, and returns the `{ fileName, path }` of the resulting download. */
  async function downloadFile(buttonName) {
    const [download] = await Promise.all([page.waitForEvent("download"), pressControl("button", buttonName)]);
    return { fileName: download.suggestedFilename(), path: await download.path() };
  }

  /** `file` is a path or `{ name, mimeType, buffer }`. */
  async function pickFile(buttonName, file) {
    const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), pressControl("button", buttonName)]);
    await fileChooser.setFiles(file);
  }

  return {
    page,
    language: locale.split("-")[0],
    t: createTranslator(locale),
    consoleErrors,
    getControl,
    getText,
    waitUntilStarted,
    loadSampleData,
    pressControl,
    pressTab,
    downloadFile,
    pickFile,
    pressButton: (name) => pressControl("button", name),
    enterText: (label, text) => getControl("textbox", label).fill(text),
    waitForText: (text, options) => getText(text).waitFor(options),
    openScreen: (routeName, params) => callEnvironment("navigationRef", "navigate", [routeName, params]),
    openTab: (name) =>
      callEnvironment("navigationRef", "reset", [{ routes: [{ name: "Tabs", params: { screen: name } }] }]),
    controlSensor: (functionName, ...parameters) => callEnvironment("fakeSensor", functionName, parameters),
    setConditions: (conditions) => callEnvironment("simulatedDevice", "setState", [conditions]),
    close: () => page.close(),
  };
}
