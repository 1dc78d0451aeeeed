import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { useLocalizer } from "../../../locales/useLocalizer";
import { mergeClasses } from "../../../utils/mergeClasses";

const KEY_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  ["sign", "0", "separator"],
];

const COMPACT_KEY_ROWS = [
  ["1", "2", "3", "sign"],
  ["4", "5", "6", "separator"],
  ["7", "8", "9", "0"],
];

const KEY_CLASSES = "items-center justify-center rounded-control";

/** The keypad for measured values, since system keypads lack the minus key or the comma. Keys are those of `applyKey`. */
export function Keypad({ isCompact, onKeyPress }) {
  const { t, decimalSeparator } = useLocalizer();
  const symbols = { sign: "±", separator: decimalSeparator };

  return (
    <View className="flex-row gap-1.5">
      <View className="flex-1 gap-1.5">
        {(isCompact ? COMPACT_KEY_ROWS : KEY_ROWS).map((keys) => (
          <View key={keys[0]} className="flex-row gap-1.5">
            {keys.map((key) => (
              <Touchable
                key={key}
                aria-label={symbols[key] ? t(`runner:keypad.${key}`) : key}
                className={mergeClasses(KEY_CLASSES, "flex-1 bg-primary/15", isCompact ? "h-12" : "h-[52px]")}
                onPress={() => onKeyPress(key)}
              >
                <AppText variant="strong" allowFontScaling={false} className="text-[24px] leading-[30px]">
                  {symbols[key] ?? key}
                </AppText>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
      <Touchable
        aria-label={t("runner:keypad.backspace")}
        className={mergeClasses(KEY_CLASSES, "w-14 bg-primary/10")}
        onPress={() => onKeyPress("backspace")}
      >
        <Icon name="backspace-outline" size={24} />
      </Touchable>
    </View>
  );
}
