import { View } from "react-native";
import { mergeClasses } from "../../utils/mergeClasses";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { useAnnouncement } from "../useAnnouncement";

export function FieldError({ message }) {
  useAnnouncement(message);

  return (
    <View className="flex-row gap-1.5">
      <Icon name="alert-circle" size={17} tone="fail" />
      <AppText role="alert" variant="caption" tone="fail" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}

/** The label above a form control, and the error or hint below it. */
export function FieldFrame({ label, error, hint, className, children }) {
  return (
    <View className={mergeClasses("gap-1.5", className)}>
      {label ? (
        <AppText variant="caption" className="font-semibold">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}
