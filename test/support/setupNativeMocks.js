import "react-native-gesture-handler/jestSetup";

// Only Metro compiles the style sheet, so classes have no effect in tests.
jest.mock("../../global.css", () => ({}));

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// FlashList's own jestSetup replaces the list with an export that does not exist, so only its measurements are mocked.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 64 }),
}));

// React Native implements these three as microtasks, which no clock controls.
beforeEach(() => {
  jest.useFakeTimers({
    now: new Date("2027-01-12T09:41:00Z"),
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
});
