import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { EmptyState } from "../../components/EmptyState";
import { ScreenScrollView } from "../../components/layout/ScreenScrollView";
import { StackScreen } from "../../components/layout/StackScreen";
import { useIsShortWindow } from "../../components/layout/useIsShortWindow";
import { SIGNATURE_ROLES } from "../../domain/signatureStrokes";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { getProgressValues } from "../jobs/describeJob";
import { QuickJobCard } from "../jobs/QuickJobCard";
import { FinishFooter } from "./FinishFooter";
import { OutcomeSummary } from "./OutcomeSummary";
import { SignatureCard } from "./SignatureCard";
import { useFinishJob } from "./useFinishJob";
import { useSignatureForm } from "./useSignatureForm";
import { useSigningLeaveGuard } from "./useSigningLeaveGuard";

export function SigningForm({ job, signatures }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const { control, noticeId, hasCanvasError, hasUnsavedStrokes, submitSignatures } = useSignatureForm(job, signatures);
  const finishAction = useFinishJob(job.id);
  useSigningLeaveGuard({ hasUnsavedStrokes, isFinishing: finishAction.isRunning });

  const { doneCount, count: totalCount } = getProgressValues(job.outcomeCounts);
  const isReady = totalCount > 0 && doneCount === totalCount;
  const openOverview = () => navigation.push("JobOverview", { jobId: job.id });

  return (
    <StackScreen
      title={t("signing:title")}
      subtitle={joinParts([job.title, t("signing:pointProgress", { doneCount, count: totalCount })])}
      footer={
        isReady && (
          <FinishFooter
            finishAction={finishAction}
            noticeId={hasCanvasError ? "invalid" : noticeId}
            onFinish={() => submitSignatures(finishAction.run)}
          />
        )
      }
    >
      <ScreenScrollView>
        <OutcomeSummary
          outcomeCounts={job.outcomeCounts}
          action={{ label: t("signing:review"), disabled: finishAction.hasProgress, onPress: openOverview }}
        />
        {job.mode === "quick" && !isShortWindow && (
          <View className={finishAction.hasProgress ? "pointer-events-none" : "pointer-events-auto"}>
            <QuickJobCard job={job} />
          </View>
        )}
        {isReady ? (
          <View className={isShortWindow ? "flex-row gap-3" : "gap-3"}>
            {SIGNATURE_ROLES.map((role) => (
              <SignatureCard
                key={role}
                control={control}
                role={role}
                isDisabled={finishAction.hasProgress}
                className={isShortWindow && "flex-1"}
              />
            ))}
          </View>
        ) : (
          <EmptyState
            illustration="buildings"
            title={t("signing:pending.title")}
            message={t("signing:pending.message")}
            action={{ label: t("signing:openJob"), onPress: () => navigation.popTo("JobOverview", { jobId: job.id }) }}
          />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
