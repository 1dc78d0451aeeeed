import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { QueryScreen } from "../../components/layout/QueryScreen";
import { ScreenScrollView } from "../../components/layout/ScreenScrollView";
import { StackScreen } from "../../components/layout/StackScreen";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { getBuilding } from "../../database/buildings";
import { getJob } from "../../database/jobs";
import { getTotalCount } from "../../domain/outcomes";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { shareBackupFile } from "../../state/backupActions";
import { useBusyProps } from "../../state/useBusyProps";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { useBackupPanel } from "./useBackupPanel";

const SUBJECT_STYLES = { job: { icon: "document-text" }, building: { icon: "business", tone: "building" } };
const STEP_ICONS = { send: "paper-plane", save: "folder", import: "download" };

async function getSubject(connection, { jobId, buildingId }) {
  if (jobId) {
    const job = await getJob(connection, jobId);
    return { ...job, kind: "job", pointCount: getTotalCount(job.outcomeCounts) };
  }
  const building = await getBuilding(connection, buildingId);
  return { ...building, kind: "building", title: building.name };
}

function SendDataContent({ scope, subject }) {
  const { t } = useLocalizer();
  const appContext = useAppContext();
  const backupPanel = useBackupPanel();
  const name = joinParts([subject.reportNumber, subject.title], " ");
  const busyProps = useBusyProps(() => shareBackupFile(appContext, { phase: "send", scope, name }), {
    errorKey: "backup:errors.writeFailed",
    isDeferred: true,
  });
  const sendButton = <Button icon="share-outline" label={t("backup:send.action")} {...busyProps} />;

  return (
    <StackScreen title={t("backup:send.title")} footer={backupPanel ?? sendButton}>
      <ScreenScrollView>
        <Card>
          <ListRow
            className="min-h-0 p-0"
            leading={<IconTile size={52} {...SUBJECT_STYLES[subject.kind]} />}
            title={subject.title}
            subtitle={joinParts([subject.customerName, t("common:pointCount", { count: subject.pointCount })])}
          />
          <AppText tone="secondary">{t(`backup:send.${subject.kind}Content`)}</AppText>
        </Card>
        <SectionHeader title={t("backup:send.stepsTitle")} />
        <ListCard>
          {Object.entries(STEP_ICONS).map(([step, icon]) => (
            <ListRow
              key={step}
              leading={<IconTile icon={icon} />}
              title={t(`backup:send.steps.${step}.title`)}
              subtitle={t(`backup:send.steps.${step}.subtitle`)}
            />
          ))}
        </ListCard>
      </ScreenScrollView>
    </StackScreen>
  );
}

/** The route's parameters are the scope of the file: `{ buildingId }` or `{ jobId }`. */
export function SendDataScreen({ route }) {
  const { t } = useLocalizer();
  const subjectQuery = useDatabaseQuery(getSubject, [route.params]);

  return (
    <QueryScreen query={subjectQuery} title={t("backup:send.title")}>
      {(subject) => <SendDataContent scope={route.params} subject={subject} />}
    </QueryScreen>
  );
}
