import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import { addPageMargins } from "./addPageMargins";
import { moveFromCache } from "./fileStorage";

// The default paper is US Letter, and without textZoom Android applies the phone's font scale.
const A4_OPTIONS = { width: 595, height: 842, textZoom: 100 };

/** @type {import("./types").PrintService} */
export const printService = {
  async printToFile(html, outputPath, marginsPt) {
    // iOS reads the `margins` option; Android reads only the CSS @page rule.
    const content = Platform.OS === "ios" ? { html, margins: marginsPt } : { html: addPageMargins(html, marginsPt) };
    const { uri } = await printToFileAsync({ ...A4_OPTIONS, ...content });
    await moveFromCache(uri, outputPath);
  },
};
