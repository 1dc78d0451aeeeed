import { Pressable } from "react-native";
import { playHaptic } from "../utils/haptics";
import { mergeClasses } from "../utils/mergeClasses";

// Tailwind's `scale-*` classes need the variables of `@tailwind base`, which every element would then have to resolve.
const PRESSED_CLASSES = "active:[transform:scaleX(0.97)_scaleY(0.97)] active:opacity-80";

/** The base of every control: a role, a haptic and the press scale. */
export function Touchable({ role = "button", haptic = "select", disabled, onPress, className, ...pressableProps }) {
  function handlePress() {
    playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      className={mergeClasses(PRESSED_CLASSES, className, disabled && "opacity-40")}
      {...pressableProps}
    />
  );
}
