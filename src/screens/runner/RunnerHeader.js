import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { ProgressBar } from "../../components/ProgressBar";
import { getJob } from "../../database/jobs";
import { getTotalCount } from "../../domain/outcomes";
import { formatLocationPath } from "../../domain/text";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { SensorPill } from "../sensor/SensorPill";
import { useRunnerStore } from "./RunnerContext";

function ExitButton({ job }) {
  const { t } = useTranslation("runner");
  const navigation = useNavigation();
  const buttonProps =
    job.mode === "planned"
      ? {
          icon: "grid-outline",
          label: t("overview"),
          onPress: () => navigation.popTo("JobOverview", { jobId: job.id }),
        }
      : { icon: "close", label: t("common:actions.close"), onPress: () => navigation.goBack() };

  return <IconButton className="bg-white/10" {...buttonProps} />;
}

function JobProgress({ outcomeCounts }) {
  const { t } = useTranslation("runner");
  const totalCount = getTotalCount(outcomeCounts);
  const doneCount = totalCount - outcomeCounts.pending;

  return (
    <View className="flex-row items-center gap-3 pb-1">
      <ProgressBar
        fraction={doneCount / totalCount}
        label={t("progress", { doneCount, totalCount })}
        tone="primary"
        className="h-1.5 flex-1"
      />
      <AppText variant="caption" isTabular>{`${doneCount}/${totalCount}`}</AppText>
    </View>
  );
}

export function RunnerHeader() {
  const jobPoint = useRunnerStore((state) => state.jobPoint);
  const initialJob = useRunnerStore((state) => state.initialJob);
  const { data: job = initialJob } = useDatabaseQuery(getJob, [jobPoint.jobId]);

  return (
    <View>
      <ScreenHeader
        leading={<ExitButton job={job} />}
        title={jobPoint.name}
        subtitle={formatLocationPath(jobPoint.locationPath) || job.location || job.buildingName}
        trailing={<SensorPill isCompact />}
      />
      <JobProgress outcomeCounts={job.outcomeCounts} />
    </View>
  );
}
