import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { useLocalizer } from "../../locales/useLocalizer";

/** A filter's `label`, or while it is set, its `valueText` with a button that removes it. */
export function FilterChip({ label, valueText, onPress, onRemove }) {
  const { t } = useLocalizer();

  if (!valueText) {
    return (
      <Touchable className="min-h-12 justify-center" onPress={onPress}>
        <View className="min-h-10 flex-row items-center gap-1.5 rounded-full bg-surface pl-3.5 pr-3">
          <AppText variant="label" className="text-[14px]">
            {label}
          </AppText>
          <Icon name="chevron-down" size={15} />
        </View>
      </Touchable>
    );
  }
  return (
    <View className="max-w-full flex-row">
      <View className="absolute inset-x-0 inset-y-1 rounded-full bg-accentFill" />
      <Touchable
        aria-label={`${label}: ${valueText}`}
        className="min-h-12 min-w-12 shrink justify-center pl-3.5"
        onPress={onPress}
      >
        <AppText variant="label" tone="white" numberOfLines={1} className="text-[14px]">
          {valueText}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={t("common:actions.removeFilter", { label })}
        className="-ml-2 min-h-12 w-12 items-center justify-center pl-1"
        onPress={onRemove}
      >
        <Icon name="close" size={17} tone="white" />
      </Touchable>
    </View>
  );
}
