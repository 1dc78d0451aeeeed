export async function showEmptyApp(app, captureState) {
  await app.waitForText(app.t("home:noCustomers.title"));
  await captureState("jobs-home-empty");

  await app.pressButton(app.t("jobs:quick.title"));
  await app.waitForText(app.t("jobs:quick.start"));
  await captureState("jobs-quick-first");

  await app.openScreen("JobList");
  await app.waitForText(app.t("jobs:list.empty.all"));
  await captureState("jobs-list-empty");

  await app.pressButton(app.t("jobs:newJob.title"));
  await app.pressButton(app.t("jobs:newJob.create"));
  await app.waitForText(app.t("jobs:newJob.buildingRequired"));
  await captureState("jobs-new-error");

  await app.openScreen("NewJob", { buildingId: await app.loadSampleData("unplannedBuilding") });
  await app.waitForText(app.t("jobs:newJob.noPoints.title"));
  await captureState("jobs-new-no-points");

  await app.setConditions({ isReadingFailing: true });
  await app.openScreen("JobList");
  await app.waitForText(app.t("common:errors.loadTitle"));
  await captureState("jobs-list-error");
}

export async function showHome(app, captureState) {
  await app.loadSampleData("standard");
  await app.waitForText(app.t("home:recentJobs"));
  await captureState("jobs-home");

  await app.pressButton(app.t("home:seeAll"));
  await app.waitForText("Hafenweg 2");
  await captureState("jobs-list");

  await app.openScreen("QuickMeasurement");
  await app.waitForText(app.t("jobs:quick.reuseParameters"));
  await captureState("jobs-quick-repeat");

  await app.openScreen("NewJob");
  await app.pressButton(app.t("jobs:newJob.chooseBuilding"));
  await app.getText("Lindenallee 14").click();
  for (const name of ["1st floor", "Flat 1", "Kitchen"]) {
    await app.pressButton(app.t("jobs:newJob.expand", { name }));
  }
  await app.pressControl("checkbox", "Cold tap");
  await app.waitForText(app.t("jobs:newJob.selectAll"));
  await captureState("jobs-new-selection");
}

export async function showOverview(app, captureState) {
  await app.openScreen("JobOverview", { jobId: await app.loadSampleData("jobInProgress") });
  await app.waitForText("Flat 5");
  await captureState("jobs-overview");

  await app.pressButton("Flat 8,");
  await app.waitForText(app.t("jobs:area.add"));
  await captureState("jobs-unit");

  await app.pressButton(app.t("jobs:area.add"));
  await app.pressControl("radio", app.t("jobs:addPoint.kinds.room"));
  await app.waitForText(app.t("jobs:addPoint.roomName"));
  await captureState("jobs-add-room");

  await app.pressButton(app.t("common:actions.cancel"));
  await app.pressButton(app.t("jobs:area.skip"));
  await app.waitForText(app.t("jobs:skip.otherReason"));
  await captureState("jobs-skip");

  await app.pressButton(app.t("jobs:skip.reasons.outOfService"));
  await app.pressControl("radio", app.t("jobs:overview.filters.skipped"));
  await app.waitForText("Flat 3");
  await captureState("jobs-overview-filtered");

  await app.pressButton("Flat 3,");
  await app.waitForText(app.t("jobs:area.restore"));
  await captureState("jobs-unit-skipped");
}

export async function showIrregularTree(app, captureState) {
  await app.openScreen("JobOverview", { jobId: await app.loadSampleData("irregularJob") });
  await app.waitForText("Boiler room");
  await captureState("jobs-overview-irregular");

  await app.pressButton("Showers,");
  await app.waitForText("Shower 2");
  await captureState("jobs-room-long");

  await app.pressButton(app.t("common:actions.close"));
  await app.pressControl("radio", app.t("jobs:overview.filters.fail"));
  await app.waitForText(app.t("jobs:overview.showAll"));
  await captureState("jobs-overview-no-match");

  const { jobId } = await app.loadSampleData("singlePointJob", { location: "Boiler room", values: 62 });
  await app.waitForText(app.t("home:nextSignature"));
  await captureState("jobs-home-signing");

  await app.openScreen("JobOverview", { jobId });
  await app.waitForText(app.t("jobs:menu.attachCustomer"));
  await captureState("jobs-overview-quick");
}

export async function showFinishedJob(app, captureState) {
  const { finishedJobId } = await app.loadSampleData("standard");
  await app.openScreen("JobOverview", { jobId: finishedJobId });
  await app.waitForText(app.t("jobs:overview.readOnly"));
  await captureState("jobs-overview-finished");

  await app.pressButton(app.t("common:actions.more"));
  await app.waitForText(app.t("jobs:menu.followUp"));
  await captureState("jobs-menu");

  await app.pressButton(app.t("jobs:menu.reopen"));
  await app.waitForText(app.t("jobs:reopen.title"));
  await captureState("jobs-reopen");

  await app.pressButton(app.t("common:actions.cancel"));
  await app.pressButton(app.t("common:actions.more"));
  await app.pressButton(app.t("jobs:menu.delete"));
  await app.waitForText(app.t("jobs:delete.title"));
  await captureState("jobs-delete");
}

export async function showSkipping(app, captureState) {
  const { jobId, jobPoints } = await app.loadSampleData("draftJob");
  await app.openScreen("Runner", { jobId, jobPointId: jobPoints[0].id });
  await app.pressButton(app.t("runner:actions.skip"));
  await app.pressControl("radio", app.t("jobs:skip.wholeArea.unit"));
  await app.waitForText(app.t("jobs:skip.title", { count: 4 }));
  await captureState("jobs-skip-unit");

  await app.pressButton(app.t("jobs:skip.otherReason"));
  await app.pressButton(app.t("jobs:skip.submit"));
  await app.waitForText(app.t("common:validation.required"));
  await captureState("jobs-skip-reason");
}
