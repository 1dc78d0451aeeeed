import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { EntranceView } from "../../../components/EntranceView";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { useLocalizer } from "../../../locales/useLocalizer";
import { useRunnerStore } from "../RunnerContext";

const TEXT_STYLE = { flex: 1 };

/** The position and title of the current step, with `children` on its right. */
export function StepHeading({ children }) {
  const { t, localizeText } = useLocalizer();
  const step = useRunnerStore((state) => state.step);
  const steps = useRunnerStore((state) => state.procedure.steps);
  const title = localizeText(step.title);
  useAnnouncement(title);

  return (
    <View className="flex-row items-center gap-2.5 pl-1">
      <EntranceView fromX={28} style={TEXT_STYLE}>
        <AppText variant="caption">
          {t("runner:step.position", { stepNumber: steps.indexOf(step) + 1, stepCount: steps.length })}
        </AppText>
        <AppText role="heading" variant="row" className="text-[17px] leading-[22px]">
          {title}
        </AppText>
      </EntranceView>
      {children}
    </View>
  );
}
