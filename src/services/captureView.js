import { captureRef } from "react-native-view-shot";
import { prepareTargetFile } from "./fileStorage";

const CAPTURE_OPTIONS = {
  format: "png",
  // On iOS the "tmpfile" result is a bare path outside the directories that expo-file-system manages.
  result: "base64",
  // The iOS default waits for a screen update, which an app in the background does not get.
  useRenderInContext: true,
};

export async function captureView(viewRef, outputPath) {
  const base64 = await captureRef(viewRef, CAPTURE_OPTIONS);
  prepareTargetFile(outputPath).write(base64, { encoding: "base64" });
}
