import { useState } from "react";
import { ActivityIndicator, useWindowDimensions, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { AppText } from "../../src/components/AppText";
import { Icon } from "../../src/components/Icon";
import { Touchable } from "../../src/components/Touchable";
import { ThemeScope } from "../../src/theme/ThemeScope";
import { ControlPanel } from "./ControlPanel";

const SIDE_PANEL_MIN_WINDOW_WIDTH_PT = 1000;

function CollapsiblePanel({ environment }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <SafeAreaView edges={["top"]}>
      <Touchable
        aria-expanded={isExpanded}
        className="flex-row items-center justify-center gap-1 py-1.5"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <AppText variant="label" tone="warning">
          Simulation controls
        </AppText>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={14} tone="warning" />
      </Touchable>
      <View className={isExpanded ? "h-64" : "hidden"}>
        <ControlPanel environment={environment} />
      </View>
    </SafeAreaView>
  );
}

function SidePanel({ environment }) {
  return (
    <>
      <View className="px-4 pt-4">
        <AppText variant="section" tone="warning">
          Simulation controls
        </AppText>
        <AppText variant="caption">For development only; not part of the app.</AppText>
      </View>
      <ControlPanel environment={environment} />
    </>
  );
}

/** Lays out the control panel beside or above the app, never over it. */
export function DevLayout({ environment, children }) {
  const hasSidePanel = useWindowDimensions().width >= SIDE_PANEL_MIN_WINDOW_WIDTH_PT;

  return (
    <SafeAreaProvider>
      <View className={hasSidePanel ? "flex-1 flex-row" : "flex-1"}>
        <ThemeScope scheme="dark" className={hasSidePanel ? "w-80 bg-black" : "bg-black"}>
          {hasSidePanel ? <SidePanel environment={environment} /> : <CollapsiblePanel environment={environment} />}
        </ThemeScope>
        <View className="flex-1 justify-center">{children ?? <ActivityIndicator size="large" />}</View>
      </View>
    </SafeAreaProvider>
  );
}
