import { Button } from "../../components/Button";
import { HintStrip } from "../../components/HintStrip";
import { useLocalizer } from "../../locales/useLocalizer";
import { ReportProgress } from "./ReportProgress";

export function FinishFooter({ finishAction, noticeId, onFinish }) {
  const { t } = useLocalizer();

  if (finishAction.hasProgress) {
    return <ReportProgress />;
  }
  return (
    <>
      {noticeId && (
        <HintStrip role="alert" isAnnounced tone="warning" icon="alert-circle" text={t(`signing:errors.${noticeId}`)} />
      )}
      <Button
        icon={finishAction.hasFailed ? "refresh" : "checkmark"}
        label={t(finishAction.hasFailed ? "signing:retryFinish" : "signing:finish")}
        haptic="capture"
        isBusy={finishAction.isRunning}
        onPress={onFinish}
      />
    </>
  );
}
