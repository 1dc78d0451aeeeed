import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { EmptyState } from "../../components/EmptyState";
import { QueryScreen } from "../../components/layout/QueryScreen";
import { StackScreen } from "../../components/layout/StackScreen";
import { getJob } from "../../database/jobs";
import { isJobFinished } from "../../domain/jobStatus";
import { useLocalizer } from "../../locales/useLocalizer";
import { loadSignatures } from "../../reports/signatureFiles";
import { useAppContext } from "../../state/AppContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { SigningForm } from "./SigningForm";

/** Opens the report in place of all the job's screens, so that Back leads to the tabs. */
function ReportRedirect({ jobId }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();

  useEffect(() => {
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [tabsRoute, { name: "ReportPreview", params: { jobId } }] });
  }, [navigation, jobId]);

  return (
    <StackScreen title={t("signing:title")}>
      <EmptyState illustration="reports" title={t("signing:finished.title")} message={t("signing:finished.message")} />
    </StackScreen>
  );
}

export function SigningScreen({ route }) {
  const { t } = useLocalizer();
  const { fileStorage } = useAppContext().services;
  const query = useDatabaseQuery(
    async (connection, jobId) => ({
      job: await getJob(connection, jobId),
      signatures: await loadSignatures(connection, fileStorage, jobId),
    }),
    [route.params.jobId],
  );

  return (
    <QueryScreen query={query} title={t("signing:title")}>
      {({ job, signatures }) =>
        isJobFinished(job) ? (
          <ReportRedirect jobId={job.id} />
        ) : (
          <SigningForm key={job.id} job={job} signatures={signatures} />
        )
      }
    </QueryScreen>
  );
}
