import { centerElement } from "../../support/centerElement.js";

async function openResult(app, routeParams) {
  await app.openTab("Home");
  await app.openScreen("PointResult", routeParams);
  await app.waitForText(app.t("photos:note.title"));
}

export async function showResults(app, captureState) {
  const routeParamsByKind = await app.loadSampleData("pointResults");
  for (const [kind, routeParams] of Object.entries(routeParamsByKind)) {
    await openResult(app, routeParams);
    await captureState(`result-${kind}`);
  }
  for (const kind of ["pass", "fail"]) {
    await openResult(app, routeParamsByKind[kind]);
    await centerElement(app.getText(app.t("pointResult:measuredAt")));
    await captureState(`result-${kind}-details`);
  }
  await app.pressButton(app.t("pointResult:actions.redo"));
  await app.waitForText(app.t("pointResult:redo.title"));
  await captureState("result-redo");
}

export async function showReadOnlyResult(app, captureState) {
  await openResult(app, await app.loadSampleData("finishedPointResult"));
  await captureState("result-read-only");
}

export async function showPhotos(app, captureState) {
  const { pass } = await app.loadSampleData("pointResults");
  await openResult(app, pass);
  await app.pressButton(app.t("photos:add"));
  for (let photoCount = 1; photoCount <= 10; photoCount++) {
    await app.pressButton(app.t("photos:camera.capture"));
    await app.waitForText(app.t("photos:camera.count", { photoCount, maxCount: 10 }));
    if (photoCount === 1) {
      await captureState("photos-camera");
    }
  }
  await captureState("photos-camera-full");

  await app.pressButton(app.t("common:actions.done"));
  await app.pressButton(app.t("photos:photoNumber", { number: 1 }));
  await app.getControl("img", app.t("photos:viewer.title", { number: 1, photoCount: 10 })).waitFor();
  await app.page.mouse.move(280, 300);
  await app.page.mouse.down();
  await app.page.mouse.move(10, 300, { steps: 6 });
  await app.page.mouse.up();
  await app.waitForText(app.t("photos:viewer.title", { number: 2, photoCount: 10 }));
  await captureState("photos-viewer");

  await app.page.mouse.dblclick(180, 300);
  await captureState("photos-viewer-enlarged");

  await app.pressButton(app.t("photos:delete.action"));
  await app.waitForText(app.t("photos:delete.title"));
  await captureState("photos-delete");

  await app.pressButton(app.t("common:actions.delete"));
  await app.pressButton(app.t("common:actions.close"));
  await centerElement(app.getText(app.t("photos:count", { photoCount: 9, maxCount: 10 })));
  await captureState("photos-grid");
}

export async function showDialogs(app, captureState) {
  const { skipped } = await app.loadSampleData("pointResults");
  await openResult(app, skipped);
  await app.pressButton(app.t("photos:note.title"));
  await app.enterText(app.t("photos:note.label"), "Tenant is away until Friday.");
  await captureState("photos-note");
  await app.pressButton(app.t("common:actions.save"));

  await app.setConditions({ cameraPermission: "denied" });
  await app.pressButton(app.t("photos:add"));
  await app.waitForText(app.t("photos:denied.camera.title"));
  await captureState("photos-camera-denied");

  await app.setConditions({ libraryPermission: "denied" });
  await app.pressButton(app.t("photos:library"));
  await app.waitForText(app.t("photos:denied.both.title"));
  await captureState("photos-both-denied");

  await app.pressButton(app.t("common:actions.cancel"));
  await captureState("photos-disabled");
}

export async function showCameraFailure(app, captureState) {
  const routeParams = await app.loadSampleData("quickPoint", { templateId: "hot-tap", language: app.language });
  await app.setConditions({ isCameraFailing: true });
  await app.openScreen("PhotoCapture", routeParams);
  await app.waitForText(app.t("photos:camera.failedTitle"));
  await captureState("photos-camera-failed");
}
