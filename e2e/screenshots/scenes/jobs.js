async function captureWithText(app, captureState, text, stateName) {
  await app.waitForText(text);
  await captureState(`jobs-${stateName}`);
}

export async function showEmptyApp(app, captureState) {
  await captureWithText(app, captureState, app.t("home:noCustomers.title"), "home-empty");

  await app.pressButton(app.t("jobs:quick.title"));
  await captureWithText(app, captureState, app.t("jobs:quick.start"), "quick-first");

  await app.openScreen("JobList");
  await captureWithText(app, captureState, app.t("jobs:list.empty.all"), "list-empty");

  await app.pressButton(app.t("jobs:newJob.title"));
  await app.pressButton(app.t("jobs:newJob.create"));
  await captureWithText(app, captureState, app.t("jobs:newJob.buildingRequired"), "new-error");

  await app.openScreen("NewJob", { buildingId: await app.loadSampleData("unplannedBuilding") });
  await captureWithText(app, captureState, app.t("jobs:newJob.noPoints.title"), "new-no-points");

  await app.setConditions({ isReadingFailing: true });
  await app.openScreen("JobList");
  await captureWithText(app, captureState, app.t("common:errors.loadTitle"), "list-error");
}

export async function showHome(app, captureState) {
  await app.loadSampleData("standard");
  await captureWithText(app, captureState, app.t("home:recentJobs"), "home");

  await app.pressButton(app.t("home:seeAll"));
  await captureWithText(app, captureState, "Hafenweg 2", "list");

  await app.openScreen("QuickMeasurement");
  await captureWithText(app, captureState, app.t("jobs:quick.reuseParameters"), "quick-repeat");

  await app.openScreen("NewJob");
  await app.pressButton(app.t("jobs:newJob.chooseBuilding"));
  await app.getText("Lindenallee 14").click();
  for (const name of ["1st floor", "Flat 1", "Kitchen"]) {
    await app.pressButton(app.t("jobs:newJob.expand", { name }));
  }
  await app.pressControl("checkbox", "Cold tap");
  await captureWithText(app, captureState, app.t("jobs:newJob.selectAll"), "new-selection");
}

export async function showOverview(app, captureState) {
  await app.openScreen("JobOverview", { jobId: await app.loadSampleData("jobInProgress") });
  await captureWithText(app, captureState, "Flat 5", "overview");

  await app.pressButton("Flat 8,");
  await captureWithText(app, captureState, app.t("jobs:area.add"), "unit");

  await app.pressButton(app.t("jobs:area.add"));
  await app.pressControl("radio", app.t("jobs:addPoint.kinds.room"));
  await captureWithText(app, captureState, app.t("jobs:addPoint.roomName"), "add-room");

  await app.pressButton(app.t("common:actions.cancel"));
  await app.pressButton(app.t("jobs:area.skip"));
  await captureWithText(app, captureState, app.t("jobs:skip.otherReason"), "skip");

  await app.pressButton(app.t("jobs:skip.reasons.outOfService"));
  await app.pressControl("radio", app.t("jobs:overview.filters.skipped"));
  await captureWithText(app, captureState, "Flat 3", "overview-filtered");

  await app.pressButton("Flat 3,");
  await captureWithText(app, captureState, app.t("jobs:area.restore"), "unit-skipped");
}

export async function showIrregularTree(app, captureState) {
  await app.openScreen("JobOverview", { jobId: await app.loadSampleData("irregularJob") });
  await captureWithText(app, captureState, "Boiler room", "overview-irregular");

  await app.pressButton("Showers,");
  await captureWithText(app, captureState, "Shower 2", "room-long");

  await app.pressButton(app.t("common:actions.close"));
  await app.pressControl("radio", app.t("jobs:overview.filters.fail"));
  await captureWithText(app, captureState, app.t("jobs:overview.showAll"), "overview-no-match");

  const { jobId } = await app.loadSampleData("singlePointJob", { location: "Boiler room", values: 62 });
  await captureWithText(app, captureState, app.t("home:nextSignature"), "home-signing");

  await app.openScreen("JobOverview", { jobId });
  await captureWithText(app, captureState, app.t("jobs:menu.attachCustomer"), "overview-quick");
}

export async function showFinishedJob(app, captureState) {
  const { finishedJobId } = await app.loadSampleData("standard");
  await app.openScreen("JobOverview", { jobId: finishedJobId });
  await captureWithText(app, captureState, app.t("jobs:overview.readOnly"), "overview-finished");

  await app.pressButton(app.t("common:actions.more"));
  await captureWithText(app, captureState, app.t("jobs:menu.followUp"), "menu");

  await app.pressButton(app.t("jobs:menu.reopen"));
  await captureWithText(app, captureState, app.t("jobs:reopen.title"), "reopen");

  await app.pressButton(app.t("common:actions.cancel"));
  await app.pressButton(app.t("common:actions.more"));
  await app.pressButton(app.t("jobs:menu.delete"));
  await captureWithText(app, captureState, app.t("jobs:delete.title"), "delete");
}

export async function showSkipping(app, captureState) {
  const { jobId, jobPoints } = await app.loadSampleData("draftJob");
  await app.openScreen("Runner", { jobId, jobPointId: jobPoints[0].id });
  await app.pressButton(app.t("runner:actions.skip"));
  await app.pressControl("radio", app.t("jobs:skip.wholeArea.unit"));
  await captureWithText(app, captureState, app.t("jobs:skip.title", { count: 4 }), "skip-unit");

  await app.pressButton(app.t("jobs:skip.otherReason"));
  await app.pressButton(app.t("jobs:skip.submit"));
  await captureWithText(app, captureState, app.t("common:validation.required"), "skip-reason");
}
