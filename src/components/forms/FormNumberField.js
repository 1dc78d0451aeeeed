import { Platform } from "react-native";
import { AppText } from "../AppText";
import { FormTextField } from "./FormTextField";

// The "decimal-pad" keyboard has no minus key, and on iOS neither has "numeric".
const SIGNED_KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

/** A field for a signed decimal, such as a target or a parameter. Its form value is the typed text. */
export function FormNumberField({ unit, ...fieldProps }) {
  return (
    <FormTextField
      keyboardType={SIGNED_KEYBOARD_TYPE}
      autoCorrect={false}
      trailing={unit ? <AppText tone="secondary">{unit}</AppText> : null}
      {...fieldProps}
    />
  );
}
