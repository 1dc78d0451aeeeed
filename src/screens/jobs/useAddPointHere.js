import { useDialogs } from "../../components/dialogs/useDialogs";
import { AddPointDialog } from "./AddPointDialog";

/** Returns `addPointHere({ jobId, locationPath })`, which resolves to true if a point was added. It does not navigate. */
export function useAddPointHere() {
  const { openDialog } = useDialogs();

  return ({ jobId, locationPath }) => openDialog(AddPointDialog, { jobId, locationPath });
}
