import { useState } from "react";
import { ActivityIndicator, useWindowDimensions, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { AppText } from "../../src/components/AppText";
import { Touchable } from "../../src/components/Touchable";
import { ThemeScope } from "../../src/theme/ThemeScope";
import { ControlPanel } from "./ControlPanel";

const SIDE_PANEL_MIN_WINDOW_WIDTH_PT = 1000;

function CollapsiblePanel({ environment }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <SafeAreaView edges={["top"]}>
      <Touchable aria-expanded={isExpanded} className="items-center py-1.5" onPress={() => setIsExpanded(!isExpanded)}>
        <AppText variant="label" tone="warning">
          Simulation controls
        </AppText>
      </Touchable>
      <View className={isExpanded ? "h-64" : "hidden"}>
        <ControlPanel environment={environment} />
      </View>
    </SafeAreaView>
  );
}

/** Lays out the control panel beside or above the app, never over it. */
export function DevLayout({ environment, children }) {
  const hasSidePanel = useWindowDimensions().width >= SIDE_PANEL_MIN_WINDOW_WIDTH_PT;

  return (
    <SafeAreaProvider>
      <View className={hasSidePanel ? "flex-1 flex-row" : "flex-1"}>
        <ThemeScope scheme="dark" className={hasSidePanel ? "w-80 bg-black" : "bg-black"}>
          {hasSidePanel ? <ControlPanel environment={environment} /> : <CollapsiblePanel environment={environment} />}
        </ThemeScope>
        <View className="flex-1 justify-center">{children ?? <ActivityIndicator size="large" />}</View>
      </View>
    </SafeAreaProvider>
  );
}
