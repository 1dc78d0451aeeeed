import { useDialogs } from "../../components/dialogs/useDialogs";
import { useAction } from "../../state/useAction";
import { CancellationError } from "../../utils/cancellation";
import { AddPointDialog } from "./AddPointDialog";

/** Returns `addPointHere({ jobId, locationPath, templateId? })`, which resolves to whether a point was added. */
export function useAddPointHere() {
  const { openDialog } = useDialogs();

  const addAction = useAction(async ({ jobId, locationPath, templateId }) => {
    if (!(await openDialog(AddPointDialog, { jobId, locationPath, templateId }))) {
      throw new CancellationError();
    }
  });

  return addAction.run;
}
