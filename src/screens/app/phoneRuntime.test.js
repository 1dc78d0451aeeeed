import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import { generateCss } from "../../../test/support/nativeStyles";
import { advanceTime, pressButton } from "../../../test/support/renderApp";
import { enterKeypadValue, openQuickPoint } from "../../../test/support/runnerScreen";
import { createLocalizer } from "../../locales/localizer";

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

test.each([
  ["en-GB", 1, "1 point"],
  ["en-GB", 0, "0 points"],
  ["de-DE", 2, "2 Messstellen"],
  ["de-DE-u-fw-mon-mu-celsius", 1200, "1.200 Messstellen"],
])("%s pluralises %d without Intl.PluralRules, which Hermes lacks", (locale, count, expectedText) => {
  jest.spyOn(Intl, "PluralRules").mockImplementation(() => {
    throw new TypeError("Intl.PluralRules is not a constructor");
  });

  expect(createLocalizer({ locale }).t("common:pointCount", { count })).toBe(expectedText);
});
