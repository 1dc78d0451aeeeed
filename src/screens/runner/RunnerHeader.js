import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/IconButton";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { getJob } from "../../database/jobs";
import { formatLocationPath } from "../../domain/text";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { SensorPill } from "../sensor/SensorPill";
import { JobProgress } from "./JobProgress";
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

export function RunnerHeader() {
  const jobPoint = useRunnerStore((state) => state.jobPoint);
  const initialJob = useRunnerStore((state) => state.initialJob);
  const { data: job = initialJob } = useDatabaseQuery(getJob, [jobPoint.jobId]);

  return (
    <View className="pb-1">
      <ScreenHeader
        leading={<ExitButton job={job} />}
        title={jobPoint.name}
        subtitle={formatLocationPath(jobPoint.locationPath) || job.location || job.buildingName}
        trailing={<SensorPill isCompact />}
      />
      <JobProgress outcomeCounts={job.outcomeCounts} tone="primary" />
    </View>
  );
}
