import { ScrollView, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/Touchable";
import { useLocalizer } from "../../locales/useLocalizer";
import { TRADES } from "../../procedures/templateSchema";
import { mergeClasses } from "../../utils/mergeClasses";

function TradeChip({ label, isSelected, onPress }) {
  return (
    <Touchable role="radio" aria-checked={isSelected} className="min-h-12 min-w-12 justify-center" onPress={onPress}>
      <View
        className={mergeClasses("items-center rounded-full px-3.5 py-2", isSelected ? "bg-accentFill" : "bg-surface")}
      >
        <AppText variant="strong" tone={isSelected ? "white" : "primary"}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** `value` is a trade, or null for all. */
export function TradeFilter({ value, onChange }) {
  const { t } = useLocalizer();

  return (
    <View role="radiogroup" aria-label={t("procedures:tradeFilter.label")} className="-mx-3.5 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-3.5"
      >
        {[null, ...TRADES].map((trade) => (
          <TradeChip
            key={trade}
            label={t(`procedures:tradeFilter.${trade ?? "all"}`)}
            isSelected={trade === value}
            onPress={() => onChange(trade)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
