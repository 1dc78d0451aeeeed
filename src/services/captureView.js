import { captureRef } from "react-native-view-shot";
import { prepareTargetFile } from "./fileStorage";

export async function captureView(viewRef, outputPath) {
  // On iOS the "tmpfile" result is a bare path outside the directories that expo-file-system manages.
  const base64 = await captureRef(viewRef, { format: "png", result: "base64" });
  prepareTargetFile(outputPath).write(base64, { encoding: "base64" });
}
