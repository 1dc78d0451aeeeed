import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { useLeaveGuard } from "../../../components/forms/useLeaveGuard";
import { createPlannedJob } from "../../../database/jobCreation";
import { listStructureRows } from "../../../database/structure";
import { useLocalizer } from "../../../locales/useLocalizer";
import { useDatabaseMutation } from "../../../state/useAction";
import { useDatabaseQuery } from "../../../state/useDatabaseQuery";
import { getIds } from "../../../utils/collections";
import { createOptionalTextSchema } from "../../../utils/formSchemas";
import { getSelectedPoints, toggleBranch } from "./pointSelection";

const NO_ROWS = [];

function createNewJobSchema(localizer) {
  return z.object({
    building: z.object({ id: z.string() }, localizer.t("jobs:newJob.buildingRequired")),
    technicianName: createOptionalTextSchema(localizer),
  });
}

/** Holds the fields and the point selection of a new job. `createJob` replaces the screen with the job's overview. */
export function useNewJobForm(defaultValues) {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues,
    resolver: zodResolver(createNewJobSchema(localizer)),
  });
  const buildingId = useWatch({ control, name: "building" })?.id ?? null;
  const rowsQuery = useDatabaseQuery(listStructureRows, [buildingId]);
  const rows = rowsQuery.data ?? NO_ROWS;
  const [excludedIds, setExcludedIds] = useState(() => new Set());
  const selectedPoints = useMemo(() => getSelectedPoints(rows, excludedIds), [rows, excludedIds]);
  const allowLeaving = useLeaveGuard(formState.isDirty || excludedIds.size > 0);

  const createMutation = useDatabaseMutation(createPlannedJob, {
    onSuccess(jobId) {
      allowLeaving();
      navigation.replace("JobOverview", { jobId });
    },
  });

  const createJob = handleSubmit(async ({ technicianName }) => {
    if (selectedPoints.length > 0) {
      await createMutation.run({ buildingId, technicianName, pointIds: getIds(selectedPoints) });
    }
  });

  return {
    control,
    buildingId,
    rowsQuery,
    rows,
    selectedPoints,
    hasSelectionError:
      formState.isSubmitted && buildingId !== null && rowsQuery.isSuccess && selectedPoints.length === 0,
    isCreating: createMutation.isRunning,
    toggleSelection: (rowId) => setExcludedIds((ids) => toggleBranch(rows, rowId, ids)),
    selectAll: () => setExcludedIds(new Set()),
    deselectAll: () => setExcludedIds((ids) => new Set([...ids, ...getIds(getSelectedPoints(rows, ids))])),
    createJob,
  };
}
