import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { EntranceView } from "../../components/EntranceView";
import { HintStrip } from "../../components/HintStrip";
import { IconTile } from "../../components/IconTile";
import { formatLocationPath } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { useRunnerStore } from "./RunnerContext";

function LocationBanner({ locationPath }) {
  const { t } = useLocalizer();

  return (
    <EntranceView fromScale={0.9}>
      <View accessible className="flex-row items-center gap-3 rounded-card bg-accentFill p-3">
        <IconTile icon="walk" tone="white" />
        <View className="flex-1">
          <AppText variant="label" tone="white">
            {t("runner:briefing.goTo")}
          </AppText>
          <AppText variant="section" tone="white">
            {formatLocationPath(locationPath.slice(-2))}
          </AppText>
        </View>
      </View>
    </EntranceView>
  );
}

/** Shows a change of location and the planning notes, on the first step of a point. */
export function PointIntroduction() {
  const { t } = useLocalizer();
  const { locationPath, planningNotes } = useRunnerStore((state) => state.jobPoint);
  const isFirstStep = useRunnerStore((state) => state.stepIndex === 0);
  const isLocationChange = useRunnerStore((state) => state.isLocationChange);

  if (!isFirstStep) {
    return null;
  }
  return (
    <>
      {isLocationChange && <LocationBanner locationPath={locationPath} />}
      {planningNotes ? <HintStrip icon="clipboard" text={t("runner:briefing.notes")} detail={planningNotes} /> : null}
    </>
  );
}
