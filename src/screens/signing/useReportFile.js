import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { ensureReportFile } from "../../reports/finishJob";
import { useAppContext } from "../../state/AppContext";

/** Provides a finished job's PDF, which is regenerated first if its file is missing. */
export function useReportFile(job) {
  const { services, database } = useAppContext();
  const [unreadablePath, setUnreadablePath] = useState(null);
  const { data: pdfPath, isError } = useQuery({
    queryKey: ["reportFile", job.id, job.pdfPath],
    queryFn: () => ensureReportFile({ services, database }, job.id),
  });

  return {
    pdfPath,
    isUnavailable: isError || pdfPath === unreadablePath,
    markUnreadable: () => setUnreadablePath(pdfPath),
  };
}
