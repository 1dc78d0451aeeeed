import { View } from "react-native";
import { mergeClasses } from "../../utils/mergeClasses";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { FieldFrame } from "./FieldFrame";

/** A form field that shows the chosen `value` and opens a picker. */
export function SelectField({ label, value, detail, placeholder, leading, error, ...touchableProps }) {
  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${value || placeholder}`}
        className={mergeClasses(
          "min-h-[50px] flex-row items-center gap-3 rounded-control border bg-field px-3.5 py-2.5",
          error ? "border-fail" : "border-transparent",
        )}
        {...touchableProps}
      >
        {leading}
        <View className="flex-1">
          <AppText variant={value ? "row" : "body"} tone={value ? "primary" : "secondary"} numberOfLines={3}>
            {value || placeholder}
          </AppText>
          {detail ? (
            <AppText variant="caption" numberOfLines={3}>
              {detail}
            </AppText>
          ) : null}
        </View>
        <Icon name="chevron-down" size={18} tone="secondary" />
      </Touchable>
    </FieldFrame>
  );
}
