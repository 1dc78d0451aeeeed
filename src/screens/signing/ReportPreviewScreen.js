import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../components/EmptyState";
import { QueryScreen } from "../../components/layout/QueryScreen";
import { ScreenScrollView } from "../../components/layout/ScreenScrollView";
import { StackScreen } from "../../components/layout/StackScreen";
import { getJob } from "../../database/jobs";
import { isJobFinished } from "../../domain/jobStatus";
import { useLocalizer } from "../../locales/useLocalizer";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { ReportPreview } from "./ReportPreview";

function UnfinishedJobState({ jobId }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();

  return (
    <StackScreen title={t("signing:preview.title")}>
      <ScreenScrollView>
        <EmptyState
          illustration="reports"
          title={t("signing:preview.unfinishedTitle")}
          message={t("signing:preview.unfinishedMessage")}
          action={{ label: t("signing:openJob"), onPress: () => navigation.popTo("JobOverview", { jobId }) }}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}

export function ReportPreviewScreen({ route }) {
  const { t } = useLocalizer();
  const query = useDatabaseQuery(getJob, [route.params.jobId]);

  return (
    <QueryScreen query={query} title={t("signing:preview.title")}>
      {(job) => (isJobFinished(job) ? <ReportPreview job={job} /> : <UnfinishedJobState jobId={job.id} />)}
    </QueryScreen>
  );
}
