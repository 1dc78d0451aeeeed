import { screen } from "@testing-library/react-native";

const HANDLE_LABEL_PATTERN = /^Reorder /;

/** Returns the names in the Building screen's tree, from top to bottom. */
export function listTreeNames() {
  const handles = screen.queryAllByLabelText(HANDLE_LABEL_PATTERN);
  return handles.map((handle) => handle.props.accessibilityLabel.replace(HANDLE_LABEL_PATTERN, ""));
}
