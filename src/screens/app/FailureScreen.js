import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { ScreenFrame } from "../../components/layout/ScreenFrame";
import { ScreenScrollView } from "../../components/layout/ScreenScrollView";

/** Replaces the app after a failure. `kind` is "startup" or "crash". */
export function FailureScreen({ kind, error, onRetry }) {
  const { t } = useTranslation();

  return (
    <ScreenFrame footer={<Button icon="refresh" label={t("actions.retry")} onPress={onRetry} />}>
      <ScreenScrollView className="pt-12">
        <EmptyState
          illustration="error"
          title={t(`${kind}.title`)}
          message={t(error.messageKey ?? `${kind}.message`)}
        />
        <AppText selectable variant="caption" className="text-center">
          {t("errors.technicalDetail", { detail: error.message })}
        </AppText>
      </ScreenScrollView>
    </ScreenFrame>
  );
}
