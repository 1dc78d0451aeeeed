import { createRef } from "react";
import { Platform, View } from "react-native";
import { fireEvent, getWarnings, registerCSS, render, screen, setupAllComponents } from "react-native-css-interop/test";
import { generateCss, listUsedClasses } from "../../test/support/nativeStyles";
import { AppText } from "../components/AppText";
import { Touchable } from "../components/Touchable";
import { ThemeScope } from "./ThemeScope";

// The browser preview applies classes as CSS. These tests run NativeWind's compiler and runtime for a phone.
const css = generateCss(Platform.OS);
const usedClasses = listUsedClasses();

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

/** Returns the style of each class on its own, while pressed. */
function resolveClasses(classNames) {
  return classNames.map((className) => {
    render(<ThemedView scheme="light" className={className} />);
    fireEvent(getView(), "pressIn");
    return { className, values: Object.values(getView().props.style ?? {}) };
  });
}

function getView() {
  return screen.getByTestId("view", { includeHiddenElements: true });
}

function ThemedView({ scheme, className }) {
  return (
    <ThemeScope scheme={scheme}>
      <View testID="view" className={className} />
    </ThemeScope>
  );
}

test("finds classes in attributes, constants and mergeClasses calls", () => {
  expect(usedClasses).toEqual(expect.arrayContaining(["inset-0", "bg-passTint", "active:opacity-80"]));
});

test("every class in the app resolves to a style", () => {
  const unresolved = resolveClasses(usedClasses).filter(
    ({ values }) => values.length === 0 || values.includes(undefined),
  );

  expect(unresolved).toEqual([]);
});

test("no class in the app has a declaration that only a browser supports", () => {
  resolveClasses(usedClasses);

  expect([...getWarnings().keys()]).toEqual([]);
});

test("a palette colour takes an opacity", () => {
  render(<ThemedView scheme="dark" className="bg-surface/95" />);

  expect(getView().props.style.backgroundColor).toMatch(/^rgba\(27, 30, 39, 0\.9\d*\)$/);
});

test("a mounted view follows a change of the colour scheme", () => {
  render(<ThemedView scheme="light" className="bg-surface" />);

  screen.rerender(<ThemedView scheme="dark" className="bg-surface" />);

  expect(getView()).toHaveStyle({ backgroundColor: "rgba(27, 30, 39, 1)" });
});

test("a view with classes forwards its ref", () => {
  const ref = createRef();

  render(<View ref={ref} className="flex-1" />);

  expect(ref.current).toHaveProperty("measureLayout");
});

test("a pressed control scales to 0.97", () => {
  render(<Touchable />);

  fireEvent(screen.getByRole("button"), "pressIn");

  expect(screen.getByRole("button").props.style.transform).toContainEqual({ scaleX: expect.closeTo(0.97) });
});

test("pressing a control does not remount its content", () => {
  const handleMount = jest.fn();
  render(
    <Touchable>
      <View ref={handleMount} />
    </Touchable>,
  );

  fireEvent(screen.getByRole("button"), "pressIn");

  expect(handleMount).toHaveBeenCalledTimes(1);
});

test("a text variant selects a font family without a weight", () => {
  render(<AppText variant="label">Pass</AppText>);

  expect(screen.getByText("Pass").props.style).toEqual({
    fontFamily: "Inter_700Bold",
    fontSize: 13,
    lineHeight: 17,
  });
});

test("a text that shrinks to fit has no fixed line height", () => {
  render(<AppText adjustsFontSizeToFit>Mean</AppText>);

  expect(screen.getByText("Mean").props.style).toMatchObject({ fontSize: 15, lineHeight: undefined });
});
