import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView, TextInput } from "react-native";
import { KeyboardController, useKeyboardState } from "react-native-keyboard-controller";
import { renderComponent } from "../../../test/support/renderComponent";
import { Dialog } from "./Dialog";

beforeEach(() => jest.clearAllMocks());

function setKeyboardVisible(isVisible) {
  KeyboardController.isVisible.mockReturnValue(isVisible);
  useKeyboardState.mockImplementation((selector) => selector({ isVisible }));
}

/** Shrinks a dialog to 200 pt while a 48 pt field at `inputTop` has the focus, and returns the scroll commands. */
function shrinkDialog({ inputTop, scrollOffset = 0 }) {
  setKeyboardVisible(true);
  const measureLayout = (content, onMeasured) => onMeasured(0, inputTop, 300, 48);
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({ measureLayout });
  renderComponent(<Dialog title="New customer" />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: scrollOffset } } });
  fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: 200 } } });
  return scrollView.instance.scrollTo.mock.calls.flat();
}

test("scrolls to a focused field that the keyboard would cover", () => {
  expect(shrinkDialog({ inputTop: 400 })).toEqual([{ y: 280, animated: false }]);
});

test.each([{ inputTop: 60 }, { inputTop: 400, scrollOffset: 350 }])(
  "does not scroll to a visible field: %j",
  (layout) => {
    expect(shrinkDialog(layout)).toEqual([]);
  },
);

test.each([
  { hasList: true, isKeyboardVisible: true, headingCount: 0 },
  { hasList: true, isKeyboardVisible: false, headingCount: 1 },
  { hasList: false, isKeyboardVisible: true, headingCount: 1 },
])("only a list gives up its header to the keyboard: %j", ({ hasList, isKeyboardVisible, headingCount }) => {
  setKeyboardVisible(isKeyboardVisible);

  renderComponent(<Dialog title="Choose a customer" hasList={hasList} />);

  expect(screen.queryAllByRole("heading")).toHaveLength(headingCount);
});

test("VoiceOver's escape gesture dismisses without a result", () => {
  const handleDismiss = jest.fn();
  renderComponent(<Dialog title="Choose a customer" onDismiss={handleDismiss} />);

  fireEvent(screen.getByLabelText("Choose a customer"), "accessibilityEscape", { nativeEvent: {} });

  expect(handleDismiss).toHaveBeenCalledWith();
});
