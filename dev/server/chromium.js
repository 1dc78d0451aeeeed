const { chromium } = require("playwright-core");
const which = require("which");

// The headless shell comes first, because it opens a page in half the time.
const EXECUTABLE_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

function findExecutable() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`CHROMIUM_PATH is not set, and PATH has none of: ${EXECUTABLE_NAMES.join(", ")}`);
  }
  return executablePath;
}

function getLaunchOptions() {
  return { executablePath: findExecutable(), args: ["--disable-gpu", "--disable-quic", "--font-render-hinting=none"] };
}

function launchChromium() {
  return chromium.launch(getLaunchOptions());
}

/** Launches a browser with one context, whose storage is a temporary directory instead of memory. */
function launchPersistentContext(contextOptions) {
  return chromium.launchPersistentContext("", { ...getLaunchOptions(), ...contextOptions });
}

module.exports = { launchChromium, launchPersistentContext };
