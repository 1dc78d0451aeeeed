import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import { moveFromCache } from "./fileStorage";
import { printService } from "./printService";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn(async () => ({ uri: "file:///cache/print.pdf" })) }));
jest.mock("./fileStorage", () => ({ moveFromCache: jest.fn() }));

const MARGINS_PT = { top: 1, right: 2, bottom: 3, left: 4 };
const EXPECTED_CONTENT = {
  ios: { html: "<head></head>", margins: MARGINS_PT },
  android: { html: "<head><style>@page { margin: 1pt 2pt 3pt 4pt; }</style></head>" },
};

beforeEach(() => printService.printToFile("<head></head>", "temporary/part.pdf", MARGINS_PT));

test("prints A4 with the platform's margin mechanism", () => {
  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    textZoom: 100,
    ...EXPECTED_CONTENT[Platform.OS],
  });
});

test("moves the PDF out of the cache directory", () => {
  expect(moveFromCache).toHaveBeenCalledWith("file:///cache/print.pdf", "temporary/part.pdf");
});
