import { useDialogs } from "../../components/dialogs/useDialogs";
import { useAction } from "../../state/useAction";
import { CancellationError } from "../../utils/cancellation";
import { AddPointDialog } from "./AddPointDialog";

/** Returns `addPointHere({ jobId, locationPath })`, which resolves to whether a point was added. It does not navigate. */
export function useAddPointHere() {
  const { openDialog } = useDialogs();

  const addAction = useAction(async ({ jobId, locationPath }) => {
    if (!(await openDialog(AddPointDialog, { jobId, locationPath }))) {
      throw new CancellationError();
    }
  });

  return addAction.run;
}
