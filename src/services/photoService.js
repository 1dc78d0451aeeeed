import { Camera } from "expo-camera";
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";
import { moveFromCache } from "./fileStorage";
import { resizeImage } from "./resizeImage";

const PERMISSION_FUNCTIONS = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  library: { get: getMediaLibraryPermissionsAsync, request: requestMediaLibraryPermissionsAsync },
};

/** @type {import("./types").PhotoService} */
export const photoService = {
  getPermission: async (source) => (await PERMISSION_FUNCTIONS[source].get()).status,
  requestPermission: async (source) => (await PERMISSION_FUNCTIONS[source].request()).status,

  async pickImages(maxCount) {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return canceled ? [] : assets.map((asset) => asset.uri);
  },

  async saveResizedImage(sourceUri, outputPath, options) {
    await moveFromCache(await resizeImage(sourceUri, options), outputPath);
  },
};
