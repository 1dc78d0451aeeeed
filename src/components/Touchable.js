import { Pressable } from "react-native";
import { playHaptic } from "../utils/haptics";
import { mergeClasses } from "../utils/mergeClasses";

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
      className={mergeClasses("active:scale-[0.97] active:opacity-80", className, disabled && "opacity-40")}
      {...pressableProps}
    />
  );
}
