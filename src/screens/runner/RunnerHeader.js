import { useNavigation } from "@react-navigation/native";
import { use } from "react";
import { useWindowDimensions, View } from "react-native";
import { IconButton } from "../../components/IconButton";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { useIsNarrowWindow } from "../../components/layout/useIsNarrowWindow";
import { formatLocationPath } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { JobProgress } from "../jobs/JobProgress";
import { SensorPill } from "../sensor/SensorPill";
import { JobContext, useRunnerStore } from "./RunnerContext";

// The gutters, the exit button and a sensor pill with its longest status text.
const CONTROLS_WIDTH_PT = 240;
// The mean advance of Inter at the size of the title.
const TITLE_CHARACTER_WIDTH_PT = 9.5;

function ExitButton({ job }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const buttonProps =
    job.mode === "planned"
      ? {
          icon: "grid-outline",
          label: t("runner:overview"),
          onPress: () => navigation.popTo("JobOverview", { jobId: job.id }),
        }
      : { icon: "close", label: t("common:actions.close"), onPress: () => navigation.goBack() };

  return <IconButton className="bg-white/10" {...buttonProps} />;
}

export function RunnerHeader() {
  const jobPoint = useRunnerStore((state) => state.jobPoint);
  const job = use(JobContext);
  const { width, fontScale } = useWindowDimensions();
  const isNarrowWindow = useIsNarrowWindow();
  const isTitleLong = jobPoint.name.length * TITLE_CHARACTER_WIDTH_PT * fontScale > width - CONTROLS_WIDTH_PT;

  return (
    <View className="pb-1">
      <ScreenHeader
        leading={<ExitButton job={job} />}
        title={jobPoint.name}
        subtitle={formatLocationPath(jobPoint.locationPath) || job.location || job.buildingName}
        trailing={<SensorPill isCompact prefersIcon={isNarrowWindow || isTitleLong} />}
      />
      <JobProgress outcomeCounts={job.outcomeCounts} tone="primary" />
    </View>
  );
}
