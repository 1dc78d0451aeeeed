import { useIsFocused } from "@react-navigation/native";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard";
import { useLocalizer } from "../../locales/useLocalizer";

/** A covered signing screen does not ask, because the screen above it may have finished or deleted the job. */
export function useSigningLeaveGuard({ hasUnsavedStrokes, isFinishing }) {
  const { t } = useLocalizer();
  const { confirmAction } = useDialogs();
  const isFocused = useIsFocused();
  const keyPrefix = isFinishing ? "signing:leave.finishing" : "signing:leave.unsaved";

  useLeaveGuard(isFocused && (hasUnsavedStrokes || isFinishing), () =>
    confirmAction({
      icon: "create",
      tone: "fail",
      title: t(`${keyPrefix}.title`),
      message: t(`${keyPrefix}.message`),
      confirmLabel: t("signing:leave.confirm"),
      cancelLabel: t("signing:leave.cancel"),
    }),
  );
}
