import { useNavigation } from "@react-navigation/native";
import { Button } from "../../../components/Button";
import { getArea } from "../../../domain/jobAreas";
import { isJobFinished } from "../../../domain/jobStatus";
import { useLocalizer } from "../../../locales/useLocalizer";
import { useJobNavigation } from "../useJobNavigation";

// A longer name would make the button several lines high.
const MAX_NAME_LENGTH_IN_LABEL = 24;

/** The primary action of the overview: measure, sign off, or open the report. */
export function OverviewAction({ job, resumePoint }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { resumeAction } = useJobNavigation();
  const resumeProps = { isBusy: resumeAction.isRunning, onPress: () => resumeAction.run(job) };

  if (isJobFinished(job)) {
    const openReport = () => navigation.navigate("ReportPreview", { jobId: job.id }, { pop: true });
    return <Button icon="document-text" label={t("jobs:overview.openReport")} onPress={openReport} />;
  }
  if (!resumePoint) {
    return <Button icon="create" label={t("jobs:signOff")} {...resumeProps} />;
  }
  const actionKey = job.status === "draft" ? "start" : "continue";
  const name = getArea(resumePoint)?.name;
  const labelKey = name?.length <= MAX_NAME_LENGTH_IN_LABEL ? `${actionKey}In` : actionKey;

  return <Button icon="play" label={t(`jobs:overview.${labelKey}`, { name })} {...resumeProps} />;
}
