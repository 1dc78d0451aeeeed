import { useState } from "react";
import { Keyboard } from "react-native";
import { initializeDefaultTechnician } from "../../database/settings";
import { finishJob } from "../../reports/finishJob";
import { storeSignatures } from "../../reports/signatureFiles";
import { useAppContext } from "../../state/AppContext";
import { playHaptic } from "../../utils/haptics";
import { useReportTask } from "./useReportTask";

async function storeTechnicianName(database, drafts) {
  const technician = drafts.find(({ role }) => role === "technician");
  if (technician) {
    await database.write((connection) => initializeDefaultTechnician(connection, technician.signerName));
  }
}

/** Returns `{ run, isRunning, hasProgress, hasFailed }`; `run(drafts)` stores the signatures and writes the report. */
export function useFinishJob(jobId) {
  const appContext = useAppContext();
  const { chartCaptureStore, messageStore } = appContext.stores;
  const [hasFailed, setHasFailed] = useState(false);

  const reportTask = useReportTask(async ({ signal, onProgress }, drafts) => {
    const onChartProgress = (doneCount, totalCount) =>
      onProgress({ stage: "charts", fraction: doneCount / totalCount });
    Keyboard.dismiss();
    messageStore.getState().dismissMessage();
    setHasFailed(false);
    try {
      await storeSignatures(appContext, jobId, drafts);
      await storeTechnicianName(appContext.database, drafts);
      await chartCaptureStore.getState().captureMissingCharts(jobId, { signal, onProgress: onChartProgress });
      onProgress({ fraction: 0 });
      await finishJob(appContext, jobId, { signal, onProgress });
      playHaptic("success");
    } catch (error) {
      setHasFailed(true);
      throw error;
    }
  }, "signing:errors.finishFailed");

  return { ...reportTask, hasFailed };
}
