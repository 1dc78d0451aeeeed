import { ScrollView, StyleSheet, View } from "react-native";
import { EntranceView } from "../../components/EntranceView";
import { useDockBottomMargin } from "../../components/layout/BottomDock";
import { FloatingPanel } from "../../components/layout/FloatingPanel";
import { COLUMN_WIDTH_PT, GUTTER_PT } from "../../theme/tokens";
import { mergeClasses } from "../../utils/mergeClasses";
import { InterimResult } from "./InterimResult";
import { PointActionMenu } from "./panel/PointActionMenu";
import { PointActionRow } from "./panel/PointActionRow";
import { PreviousStepButton } from "./panel/PreviousStepButton";
import { StepHeading } from "./panel/StepHeading";
import { PointIntroduction } from "./PointIntroduction";
import { RunnerHeader } from "./RunnerHeader";
import { useRunnerLayout } from "./useRunnerLayout";

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, alignItems: "center" },
  surface: {
    flexGrow: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH_PT,
    gap: 8,
    paddingHorizontal: GUTTER_PT,
    paddingVertical: 6,
  },
});

function StepSurface({ hasKeypad, children }) {
  return (
    <View className="min-h-[200px] flex-1">
      <View className="px-4">
        <RunnerHeader />
      </View>
      <ScrollView className="flex-1" contentContainerStyle={styles.scrollContent} alwaysBounceVertical={false}>
        <EntranceView fromY={14} style={styles.surface}>
          {/* The keypad leaves little space, and the value that is being typed must stay in view. */}
          {hasKeypad && children}
          <PointIntroduction />
          <InterimResult />
          {!hasKeypad && children}
        </EntranceView>
      </ScrollView>
    </View>
  );
}

/** The step's heading with `accessory`, then `controls`, the point actions, and the buttons `actions`. */
function StepPanel({ hasKeypad, accessory, controls, actions }) {
  const hasActionMenu = useRunnerLayout().isShort && hasKeypad;

  return (
    <FloatingPanel className={mergeClasses("shrink", hasKeypad && "gap-2")}>
      <ScrollView className="grow-0" alwaysBounceVertical={false}>
        <View className={hasKeypad ? "gap-2" : "gap-2.5"}>
          <StepHeading>{hasActionMenu ? <PointActionMenu /> : accessory}</StepHeading>
          {controls}
          {!hasActionMenu && <PointActionRow />}
        </View>
      </ScrollView>
      <View className="flex-row gap-2">
        <PreviousStepButton />
        {actions}
      </View>
    </FloatingPanel>
  );
}

/** The measuring surface with `children`, and a StepPanel: below it, or beside it in landscape. */
export function StepLayout({ hasKeypad = false, children, ...panelProps }) {
  const { isLandscape } = useRunnerLayout();
  const paddingBottom = useDockBottomMargin();
  const dockClasses = isLandscape ? "w-1/2 max-w-[440px] justify-end" : "w-full max-w-column self-center";

  return (
    <View className={mergeClasses("flex-1", isLandscape && "flex-row")} style={{ paddingBottom }}>
      <StepSurface hasKeypad={hasKeypad}>{children}</StepSurface>
      <View className={mergeClasses("shrink px-2.5", dockClasses)}>
        <StepPanel hasKeypad={hasKeypad} {...panelProps} />
      </View>
    </View>
  );
}
