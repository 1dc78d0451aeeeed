async function openSampleBuilding(app) {
  const { buildingId } = await app.loadSampleData("plannedBuildings");
  await app.openScreen("Building", { buildingId });
}

async function addGeneratorPoint(app, templateTitle) {
  await app.pressButton(app.t("buildings:item.addPoint"));
  await app.pressButton(/^(Procedure|Messverfahren)/);
  await app.pressControl("radio", templateTitle);
}

export async function showFirstBuilding(app, captureState) {
  const { t } = app;
  await app.openTab("Buildings");
  await app.waitForText(t("buildings:list.emptyTitle"));
  await captureState("buildings-empty");

  await app.pressButton(t("buildings:list.create"));
  await app.pressButton(t("common:actions.save"));
  await app.waitForText(t("buildings:field.customerRequired"));
  await captureState("buildings-editor-invalid");

  await app.pressButton(t("customers:choose"));
  await app.waitForText(t("customers:list.emptyMessage"));
  await captureState("buildings-customer-picker-empty");

  await app.pressButton(t("customers:list.create"));
  await app.waitForText(t("customers:field.postcode"));
  await captureState("buildings-customer-dialog");
}

export async function showBuildingList(app, captureState) {
  const { t } = app;
  await app.loadSampleData("plannedBuildings");
  await app.openTab("Buildings");
  await app.waitForText("Hafenweg 2");
  await captureState("buildings-list");

  await app.pressButton("Parkring 40");
  await app.waitForText(t("buildings:structure.emptyTitle"));
  await captureState("buildings-tree-empty");

  await app.pressButton(t("common:actions.add"));
  await app.waitForText(t("buildings:example.floor"));
  await captureState("buildings-add");

  await app.pressButton(t("buildings:example.floor"));
  await app.waitForText(t("buildings:add.floor"));
  await captureState("buildings-add-floor");

  await app.pressButton(t("common:actions.save"));
  await app.pressButton(t("customers:edit"));
  await app.pressButton("Wohnbau Nord");
  await app.waitForText("Anke Müller");
  await captureState("buildings-customer-picker");
}

export async function showTree(app, captureState) {
  const { t } = app;
  await openSampleBuilding(app);
  for (const name of [/^2nd floor/, /^Flat 5/, /^Kitchen/]) {
    await app.pressButton(name);
  }
  await app.waitForText("Hot tap");
  await captureState("buildings-tree");

  await app.pressButton(t("buildings:structure.actions", { name: "Flat 5" }));
  await app.waitForText(t("buildings:item.duplicate"));
  await captureState("buildings-node-menu");

  await app.pressButton(t("buildings:item.moveTo"));
  await app.waitForText(t("buildings:move.topLevel"));
  await captureState("buildings-move");

  await app.pressButton(t("common:actions.cancel"));
  await app.pressButton(t("buildings:structure.reorder", { name: "Flat 5" }));
  await app.waitForText(t("buildings:item.moveUp"));
  await captureState("buildings-reorder-menu");

  await app.pressButton(t("common:actions.cancel"));
  await app.pressButton(/^Hot tap/);
  await app.pressButton(t("common:actions.edit"));
  await app.waitForText(t("buildings:point.name"));
  await captureState("buildings-point-editor");
}

export async function showDeletion(app, captureState) {
  const { t } = app;
  await openSampleBuilding(app);
  await app.pressButton(t("common:actions.more"));
  await app.waitForText(t("buildings:menu.send"));
  await captureState("buildings-menu");

  await app.pressButton(t("buildings:menu.delete"));
  await app.waitForText(t("buildings:delete.irreversible"));
  await captureState("buildings-delete");
}

export async function showGenerator(app, captureState) {
  const { t } = app;
  await app.loadSampleData("plannedBuildings");
  await app.openTab("Buildings");
  await app.pressButton("Parkring 40");
  await app.pressButton(t("buildings:generator.submit"));
  await app.enterText(t("buildings:generator.level.floor"), "6");
  await app.enterText(t("buildings:generator.level.unit"), "8");
  await captureState("buildings-generator");

  await app.pressControl("checkbox", t("buildings:generator.room.kitchen"));
  await app.pressControl("checkbox", t("buildings:generator.room.bathroom"));
  await addGeneratorPoint(app, /^(Hot tap|Warmwasser-Zapfstelle)/);
  await captureState("buildings-generator-point");

  await app.pressButton(t("common:actions.done"));
  await app.page.mouse.move(200, 200);
  await app.page.mouse.wheel(0, 2000);
  await app.waitForText("96");
  await captureState("buildings-generator-filled");

  await app.enterText(t("buildings:generator.level.unit"), "800");
  await app.page.getByRole("alert").waitFor();
  await captureState("buildings-generator-too-large");
}
