import { BlurView } from "expo-blur";
import { StyleSheet, View } from "react-native";
import { useHardwareBack } from "../useHardwareBack";

/** Blurs and dims the screen under a dialog, and keeps taps and Android's back button from reaching it. */
export function DialogBackdrop() {
  useHardwareBack(null);

  return (
    <View testID="dialog-backdrop" className="absolute inset-0">
      <BlurView intensity={50} tint="dark" style={StyleSheet.absoluteFill} />
      <View className="flex-1 bg-black/30" />
    </View>
  );
}
