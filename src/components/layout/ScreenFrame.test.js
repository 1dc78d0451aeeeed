import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { renderComponent } from "../../../test/support/renderComponent";
import { Button } from "../Button";
import { ScreenFrame } from "./ScreenFrame";

test.each([
  { width: 390, height: 844, isSticky: true },
  { width: 1180, height: 820, isSticky: true },
  { width: 844, height: 390, isSticky: false },
])("the footer follows the keyboard unless the window is short: %j", ({ width, height, isSticky }) => {
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });

  renderComponent(<ScreenFrame footer={<Button label="Save" />} />);

  const [stickyView] = screen.UNSAFE_root.findAll((node) => node.props.offset?.opened !== undefined);
  expect(stickyView.props.enabled).toBe(isSticky);
});
