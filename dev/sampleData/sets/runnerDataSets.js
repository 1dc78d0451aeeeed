import { createQuickJob } from "../../../src/database/jobCreation";
import { getTemplate } from "../../../src/procedures/templates";
import { measureJobPoint } from "../measureJobPoint";
import { createSamplePlannedJob } from "../sampleJobs";

const MEASURED_POINT_COUNT = 7;

/** Each set returns the params of the Runner route. */
export const runnerDataSets = {
  /** A quick measurement that has not been started, named after its template in `language`. */
  quickPoint({ database }, { language = "en", ...point }) {
    const name = getTemplate(point.templateId).title[language];
    return database.write((connection) =>
      createQuickJob(connection, { name, location: "Am Mühlbach 3", parameters: {}, ...point }),
    );
  },

  /** A planned job whose next point is a hot tap with a planning note, in a room that has not been visited. */
  plannedPoint({ database }) {
    return database.write(async (connection) => {
      const points = [{ name: "Hot tap", templateId: "hot-tap", notes: "Use the basin tap, not the shower mixer." }];
      const { jobId, jobPoints } = await createSamplePlannedJob(connection, { floorCount: 3, unitCount: 3, points });
      for (const { id } of jobPoints.slice(0, MEASURED_POINT_COUNT)) {
        await measureJobPoint(connection, id, { values: 58 });
      }
      return { jobId, jobPointId: jobPoints[MEASURED_POINT_COUNT].id };
    });
  },
};
