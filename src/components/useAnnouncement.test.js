import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { renderComponent } from "../../test/support/renderComponent";
import { TextField } from "./forms/TextField";
import { HintStrip } from "./HintStrip";

jest.mock("./Icon", () => ({ Icon: () => null }));

beforeEach(() => jest.clearAllMocks());

function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

test("a field's error is announced once", () => {
  renderComponent(<TextField label="Name" error="Enter a name." />);

  screen.rerender(<TextField label="Name" value=" " error="Enter a name." />);

  expect(getAnnouncements()).toEqual(["Enter a name."]);
});

test.each([
  [true, ["Sensor disconnected"]],
  [false, []],
])("a hint with isAnnounced %s announces %j", (isAnnounced, expectedTexts) => {
  renderComponent(<HintStrip text="Sensor disconnected" isAnnounced={isAnnounced} />);

  expect(getAnnouncements()).toEqual(expectedTexts);
});
