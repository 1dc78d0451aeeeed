import { View } from "react-native";

/** Buttons side by side. Where they do not fit, the last one, which is the primary action, wraps to the top. */
export function DialogButtonRow({ children }) {
  return <View className="flex-row flex-wrap-reverse gap-2.5">{children}</View>;
}
