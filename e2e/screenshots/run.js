// Usage: node e2e/screenshots/run.js [--scene <filter>] [--variant 390-light-en,360-dark-de] [--output <directory>]
import fs from "node:fs";
import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { startPreview } from "../support/startPreview.js";
import { findLayoutProblems } from "./findLayoutProblems.js";
import { LOCALES, VARIANTS } from "./variants.js";

const SCENE_DIRECTORY = new URL("scenes/", import.meta.url);
const DEFAULT_OUTPUT_DIRECTORY = fileURLToPath(new URL("../output/screenshots", import.meta.url));
const LAYOUT_FRAME_COUNT = 8;

const { values: options } = parseArgs({
  options: {
    scene: { type: "string", default: "" },
    variant: { type: "string" },
    output: { type: "string", default: DEFAULT_OUTPUT_DIRECTORY },
  },
});

/** A scene is an exported function `(app, captureState)`; its name here is "<file>.<export>". */
async function loadScenes(nameFilter) {
  const scenes = [];
  for (const fileName of fs.readdirSync(SCENE_DIRECTORY)) {
    const sceneModule = await import(new URL(fileName, SCENE_DIRECTORY));
    for (const [exportName, playScene] of Object.entries(sceneModule)) {
      scenes.push({ name: fileName.replace(/js$/, exportName), playScene });
    }
  }
  return scenes.filter((scene) => scene.name.includes(nameFilter));
}

async function captureVariant(page, stateName, { name, viewport, colorScheme }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async (frameCount) => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);
  await page.screenshot({ path: `${options.output}/${name}/${stateName}.png` });
  return (await findLayoutProblems(page)).map((problem) => `${name}/${stateName}: ${problem}`);
}

/** Plays a scene once, captures each of its states in all `variants` (of one language), and returns the problems. */
async function runScene(preview, scene, variants) {
  const [{ language, viewport, colorScheme }] = variants;
  const app = await preview.openApp({ locale: LOCALES[language], viewport, colorScheme, reducedMotion: "reduce" });
  const problems = [];
  try {
    await scene.playScene(app, async (stateName) => {
      for (const variant of variants) {
        problems.push(...(await captureVariant(app.page, stateName, variant)));
      }
      await app.page.setViewportSize(viewport);
    });
  } catch (error) {
    await app.page.screenshot({ path: `${options.output}/failures/${scene.name}.png` });
    problems.push(`${scene.name} (${language}) stopped: ${error.stack}`);
  }
  await app.close();
  return [...problems, ...app.consoleErrors.map((message) => `${scene.name} (${language}) logged: ${message}`)];
}

const selectedVariants = VARIANTS.filter(({ name }) => options.variant?.split(",").includes(name) ?? true);
const variantsByLanguage = Object.keys(LOCALES)
  .map((language) => selectedVariants.filter((variant) => variant.language === language))
  .filter((variants) => variants.length > 0);

const scenes = await loadScenes(options.scene);
const pendingRuns = scenes.flatMap((scene) => variantsByLanguage.map((variants) => ({ scene, variants })));
const preview = await startPreview();

async function processPendingRuns() {
  while (pendingRuns.length > 0) {
    const { scene, variants } = pendingRuns.shift();
    const problems = await runScene(preview, scene, variants);
    const status = problems.length === 0 ? "ok" : "FAILED";
    console.log([`${status} ${scene.name} (${variants[0].language})`, ...problems].join("\n  "));
    if (problems.length > 0) {
      process.exitCode = 1;
    }
  }
}

try {
  await Promise.all(Array.from({ length: availableParallelism() }, processPendingRuns));
} finally {
  await preview.close();
}
