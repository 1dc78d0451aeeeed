import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import { generateCss } from "../../../test/support/nativeStyles";
import { advanceTime, pressButton } from "../../../test/support/renderApp";
import { enterKeypadValue, openQuickPoint } from "../../../test/support/runnerScreen";

afterEach(() => jest.restoreAllMocks());

// NativeWind logs each class change that makes it remount a view, which would discard the state below that view.
test("a measurement runs under NativeWind's runtime without a remount", async () => {
  const logSpy = jest.spyOn(console, "log");
  setupAllComponents();
  registerCSS(generateCss(Platform.OS));
  await openQuickPoint({ templateId: "general-temperature" });

  await pressButton("Note");
  await pressButton("Cancel");
  await enterKeypadValue("21");
  await advanceTime(1000);
  await pressButton("Next");

  expect(screen.getByText("21.0")).toHaveStyle({ fontFamily: "Inter_800ExtraBold" });
  expect(logSpy).not.toHaveBeenCalled();
});
