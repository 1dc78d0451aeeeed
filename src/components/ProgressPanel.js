import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";
import { ProgressBar } from "./ProgressBar";

/** It shows a spinner from the tap until the task has cleaned up and the panel closes. */
function CancelTaskButton({ onCancel }) {
  const { t } = useTranslation();
  const [isCancelling, setIsCancelling] = useState(false);

  function cancelTask() {
    setIsCancelling(true);
    onCancel();
  }

  return <Button variant="tinted" isCompact isBusy={isCancelling} label={t("actions.cancel")} onPress={cancelTask} />;
}

/** The footer content of a screen while a long task runs. */
export function ProgressPanel({ icon, title, subtitle, progressText, fraction, onCancel }) {
  return (
    <View className="gap-3">
      <ListRow
        className="min-h-12 p-0"
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={subtitle}
        trailing={
          <AppText variant="heading" isTabular>
            {progressText}
          </AppText>
        }
      />
      <ProgressBar fraction={fraction} label={title} />
      {onCancel && <CancelTaskButton onCancel={onCancel} />}
    </View>
  );
}
