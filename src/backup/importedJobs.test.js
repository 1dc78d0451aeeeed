import { createFinishedQuickJob } from "../../dev/sampleData/sampleArchive";
import { createSamplePlannedJob } from "../../dev/sampleData/sampleJobs";
import { exportFile, importFile, transferData } from "../../test/support/backupTools";
import { createJobFixtures } from "../../test/support/jobFixtures";
import { capturePrintedText } from "../../test/support/reportText";
import { getJobPoint } from "../database/jobPoints";
import { deleteJob } from "../database/jobs";
import { updatePoint } from "../database/structureEdits";
import { regenerateReport } from "../reports/finishJob";

test("a report keeps its content when only some of its recording ids are taken", async () => {
  const [sender, receiver] = [await createJobFixtures(), await createJobFixtures()];
  const jobId = await createFinishedQuickJob(sender, { templateId: "heater-circulation" });
  await createFinishedQuickJob(receiver);
  await receiver.write(deleteJob, await createFinishedQuickJob(receiver));
  const getReportText = (environment) => capturePrintedText(environment, () => regenerateReport(environment, jobId));

  await transferData(sender, receiver, { jobId });

  expect(await getReportText(receiver)).toBe(await getReportText(sender));
});

test("a pending point follows the newer local edit of its building", async () => {
  const fixtures = await createJobFixtures();
  const { jobId, buildingId, jobPoints } = await fixtures.write(createSamplePlannedJob);
  const filePath = await exportFile(fixtures);
  const pointEdit = { name: "Cold tap", templateId: "general-temperature", targetMax: 20 };
  await fixtures.write(deleteJob, jobId);
  await fixtures.write(updatePoint, { id: jobPoints[0].pointId, buildingId }, pointEdit);

  await importFile(fixtures, filePath);

  expect(await fixtures.read(getJobPoint, jobPoints[0].id)).toMatchObject(pointEdit);
});
