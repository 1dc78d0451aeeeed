import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { COLUMN_CLASSES } from "../../components/layout/ScreenFrame";
import { StackScreen } from "../../components/layout/StackScreen";
import { useIsShortWindow } from "../../components/layout/useIsShortWindow";
import { MenuButton } from "../../components/MenuButton";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { regenerateReport } from "../../reports/finishJob";
import { useAppContext } from "../../state/AppContext";
import { useBusyProps } from "../../state/useBusyProps";
import { mergeClasses } from "../../utils/mergeClasses";
import { useJobMenu } from "../jobs/useJobMenu";
import { OutcomeSummary } from "./OutcomeSummary";
import { ReportProgress } from "./ReportProgress";
import { ReportViewer } from "./ReportViewer";
import { useReportFile } from "./useReportFile";
import { useReportSending } from "./useReportSending";
import { useReportTask } from "./useReportTask";

function SendButtons({ job }) {
  const { t } = useLocalizer();
  const { shareReport, mailReport } = useReportSending(job);
  const mailProps = useBusyProps(mailReport);
  const shareProps = useBusyProps(shareReport);

  return (
    <View className="flex-row gap-2.5">
      <Button className="flex-1" variant="tinted" icon="mail" label={t("signing:preview.mail")} {...mailProps} />
      <Button className="flex-1" icon="share-outline" label={t("signing:preview.share")} {...shareProps} />
    </View>
  );
}

export function ReportPreview({ job }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const appContext = useAppContext();
  // In a short window the page needs all the space, and Regenerate is reached through the menu.
  const hasSummary = !useIsShortWindow();
  const reportFile = useReportFile(job);
  const openMenu = useJobMenu(job);
  const regenerateAction = useReportTask(async (options) => {
    await regenerateReport(appContext, job.id, options);
    appContext.stores.messageStore.getState().showSuccess("signing:preview.regenerated");
  }, "signing:errors.regenerateFailed");

  const menuActions = [
    {
      icon: "grid",
      title: t("signing:preview.showPoints"),
      subtitle: t("signing:preview.showPointsDetail"),
      onSelect: () => navigation.navigate("JobOverview", { jobId: job.id }, { pop: true }),
    },
    {
      icon: "refresh",
      title: t("signing:preview.regenerate"),
      subtitle: t("signing:preview.regenerateDetail"),
      onSelect: regenerateAction.run,
    },
  ];

  return (
    <StackScreen
      title={job.title}
      subtitle={joinParts([job.reportNumber, t("report:revision", { revision: job.revision })])}
      headerAction={<MenuButton disabled={regenerateAction.isRunning} onPress={() => openMenu(menuActions)} />}
      footer={
        regenerateAction.hasProgress ? <ReportProgress /> : !reportFile.isUnavailable && <SendButtons job={job} />
      }
    >
      {hasSummary && (
        <View className={mergeClasses(COLUMN_CLASSES, "pb-3 pt-1")}>
          <OutcomeSummary
            outcomeCounts={job.outcomeCounts}
            action={{
              label: t("signing:preview.regenerate"),
              disabled: regenerateAction.isRunning,
              onPress: regenerateAction.run,
            }}
          />
        </View>
      )}
      <ReportViewer reportFile={reportFile} onRegenerate={regenerateAction.run} />
    </StackScreen>
  );
}
