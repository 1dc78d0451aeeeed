import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { OutcomeBar } from "../../components/OutcomeBar";
import { Touchable } from "../../components/Touchable";
import { formatLocationPath, joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { getProgressValues } from "../jobs/describeJob";
import { JobBadge } from "../jobs/JobBadge";
import { useJobNavigation } from "../jobs/useJobNavigation";

function describeNextStep(resumePoint, { t }) {
  if (!resumePoint) {
    return t("home:nextSignature");
  }
  return t("home:nextLocation", { location: formatLocationPath(resumePoint.locationPath) || resumePoint.name });
}

/** The job that was worked on last. `resumePoint` is null when only the signatures are missing. */
export function ContinueCard({ job, resumePoint }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { openJob, resumeAction } = useJobNavigation();

  return (
    <Card>
      <Touchable className="gap-2.5" onPress={() => openJob(job)}>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <JobBadge job={job} />
          <AppText variant="caption">{t("jobs:pointProgress", getProgressValues(job.outcomeCounts))}</AppText>
        </View>
        <View>
          <AppText variant="heading" numberOfLines={2} className="text-[20px] leading-[26px]">
            {job.title}
          </AppText>
          <AppText variant="caption" numberOfLines={2}>
            {joinParts([job.location, describeNextStep(resumePoint, localizer)], "\n")}
          </AppText>
        </View>
        <OutcomeBar outcomeCounts={job.outcomeCounts} />
      </Touchable>
      <Button
        variant="tinted"
        isCompact
        icon={resumePoint ? "play" : "create"}
        label={t(resumePoint ? "common:actions.continue" : "jobs:signOff")}
        isBusy={resumeAction.isRunning}
        onPress={() => resumeAction.run(job)}
      />
    </Card>
  );
}
