import { View } from "react-native";
import { IconButton } from "../../components/IconButton";
import { useIsNarrowWindow } from "../../components/layout/useIsNarrowWindow";
import { OptionCard } from "../../components/OptionCard";
import { SelectionMark } from "../../components/SelectionMark";
import { useLocalizer } from "../../locales/useLocalizer";
import { QUANTITY_STYLES } from "../../theme/tokens";

export function ProcedureOption({ template, isSelected, onSelect, onShowDetails }) {
  const { t, localizeText } = useLocalizer();
  const title = localizeText(template.title);
  const iconProps = useIsNarrowWindow() ? null : QUANTITY_STYLES[template.quantity];

  return (
    <View className="flex-row items-center rounded-card bg-surface">
      <OptionCard
        {...iconProps}
        aria-label={title}
        title={title}
        subtitle={template.standardRef ?? localizeText(template.text)}
        isSelected={isSelected}
        trailing={isSelected ? <SelectionMark isSelected /> : null}
        className="flex-1 pr-0"
        onPress={onSelect}
      />
      <IconButton
        icon="information-circle-outline"
        tone="accent"
        label={t("procedures:picker.showDetails", { title })}
        onPress={onShowDetails}
      />
    </View>
  );
}
