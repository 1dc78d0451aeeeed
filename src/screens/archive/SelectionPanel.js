import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { TextButton } from "../../components/TextButton";
import { useAnnouncement } from "../../components/useAnnouncement";
import { useHardwareBack } from "../../components/useHardwareBack";
import { useLocalizer } from "../../locales/useLocalizer";
import { useBusyProps } from "../../state/useBusyProps";

export function SelectionPanel({ selection, onExport }) {
  const { t } = useLocalizer();
  useHardwareBack(selection.deselectAll, useIsFocused());
  const exportProps = useBusyProps(onExport, { isDeferred: true });
  const countText = t("archive:selection.count", {
    selectedCount: selection.jobIds.length,
    matchCount: selection.matchCount,
  });
  useAnnouncement(countText);

  return (
    <View className="-mt-2.5">
      <View className="flex-row items-center gap-3 px-1.5">
        <AppText variant="row" isTabular className="flex-1">
          {countText}
        </AppText>
        <TextButton label={t("common:actions.close")} onPress={selection.deselectAll} />
      </View>
      <Button icon="archive" label={t("archive:selection.export")} {...exportProps} />
    </View>
  );
}
