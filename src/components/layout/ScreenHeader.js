import { View } from "react-native";
import { AppText } from "../AppText";

export function ScreenHeader({ leading, title, subtitle, trailing }) {
  return (
    <View className="flex-row items-center gap-3 pb-2 pt-3">
      {leading}
      <View className="flex-1">
        <AppText role="heading" variant="section" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
