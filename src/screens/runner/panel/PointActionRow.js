import { use } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Spinner } from "../../../components/Spinner";
import { Touchable } from "../../../components/Touchable";
import { mergeClasses } from "../../../utils/mergeClasses";
import { PointActionsContext } from "../RunnerContext";

function PointActionButton({ icon, label, name, count, isDimmed, isBusy, onPress }) {
  return (
    <Touchable
      aria-label={name}
      aria-busy={isBusy}
      className={mergeClasses(
        "min-h-14 flex-1 items-center justify-center gap-0.5 rounded-control px-0.5 py-1.5",
        isDimmed ? "bg-primary/5" : "bg-primary/10",
      )}
      onPress={onPress}
    >
      <View className="h-6 justify-center">
        {isBusy ? (
          <Spinner tone="primary" />
        ) : (
          <Icon name={`${icon}-outline`} size={22} tone={isDimmed ? "neutralMark" : "primary"} />
        )}
      </View>
      <AppText
        variant="small"
        tone={isDimmed ? "secondary" : "primary"}
        className="text-center"
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </AppText>
      {count > 0 && (
        <View className="absolute right-1.5 top-1.5 min-w-[18px] items-center rounded-full bg-accentFill px-1 py-px">
          <AppText variant="small" tone="white" allowFontScaling={false}>
            {count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

export function PointActionRow() {
  return (
    <View className="flex-row gap-1.5">
      {use(PointActionsContext).map((action) => (
        <PointActionButton key={action.icon} {...action} />
      ))}
    </View>
  );
}
