import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Dimensions } from "react-native";
import { fileStorage } from "./fileStorage";

// An iPad shows the sheet as a popover, which points at the action bar at the bottom of the screen.
const ANCHOR_BOTTOM_OFFSET_PT = 100;

/** @type {import("./types").SharingService} */
export const sharingService = {
  isAvailable: isAvailableAsync,

  async shareFile(path, mimeType) {
    const { width, height } = Dimensions.get("window");
    const anchor = { x: width / 2, y: height - ANCHOR_BOTTOM_OFFSET_PT, width: 1, height: 1 };
    await shareAsync(fileStorage.getUri(path), { mimeType, anchor });
  },
};
