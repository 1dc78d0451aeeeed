import { screen } from "@testing-library/react-native";
import { AppText } from "../../src/components/AppText";

function listTextProps() {
  return screen.UNSAFE_getAllByType(AppText).map((text) => text.props);
}

/** Returns `listRenderedTexts()`: the content of each AppText that was rendered, anew or again, since this call. */
export function trackRenderedTexts() {
  const previousProps = new Set(listTextProps());

  return function listRenderedTexts() {
    return listTextProps()
      .filter((props) => !previousProps.has(props))
      .map((props) => props.children);
  };
}
