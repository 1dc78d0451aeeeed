import { once } from "node:events";
import { createServer } from "node:http";
import { fileURLToPath } from "node:url";
import serveStatic from "serve-static";
import { launchChromium, launchPersistentContext } from "../../dev/server/chromium.js";
import { handlePreviewRequest } from "../../dev/server/handlePreviewRequest.js";
import { createAppDriver } from "./createAppDriver.js";

const BUILD_DIRECTORY = fileURLToPath(new URL("../../dev/dist", import.meta.url));
const DEFAULT_CONTEXT_OPTIONS = { viewport: { width: 390, height: 844 }, locale: "en-GB", timezoneId: "Europe/Berlin" };

async function startServer() {
  const serveBuild = serveStatic(BUILD_DIRECTORY);
  const server = createServer((request, response) =>
    handlePreviewRequest(request, response, () => serveBuild(request, response, () => response.writeHead(404).end())),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return server;
}

/** Starts Chromium on the output of `npm run build:preview`, or on a running `npm run dev` at PREVIEW_URL. */
export async function startPreview() {
  const server = await startServer();
  const browser = await launchChromium();
  const url = process.env.PREVIEW_URL ?? `http://127.0.0.1:${server.address().port}`;
  const persistentContexts = [];

  async function openPersistentPage(options) {
    const context = await launchPersistentContext(options);
    persistentContexts.push(context);
    return context.newPage();
  }

  return {
    /**
     * Opens an empty installation. `contextOptions` are those of Playwright's `newContext`. A large database needs
     * `isPersistent`, because writing it to Chromium's in-memory file system takes minutes.
     */
    async openApp({ isDevPanelHidden = true, isPersistent = false, ...contextOptions } = {}) {
      const options = { ...DEFAULT_CONTEXT_OPTIONS, ...contextOptions };
      const page = await (isPersistent ? openPersistentPage(options) : browser.newPage(options));
      const app = createAppDriver(page, options.locale);
      await page.addInitScript(`globalThis.isDevPanelHidden = ${isDevPanelHidden}`);
      // Keeps a development server from reloading the page when a file changes.
      await page.routeWebSocket(/./, () => {});
      await page.goto(url, { timeout: 180_000 });
      await app.waitUntilStarted();
      return app;
    },

    async close() {
      await Promise.all(persistentContexts.map((context) => context.close()));
      await browser.close();
      server.close();
    },
  };
}
