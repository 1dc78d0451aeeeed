import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { FloatingPanel } from "../../components/layout/FloatingPanel";
import { Spinner } from "../../components/Spinner";
import { Touchable } from "../../components/Touchable";
import { useLocalizer } from "../../locales/useLocalizer";
import { mergeClasses } from "../../utils/mergeClasses";

function SideButton({ icon, label, className, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      className={mergeClasses("min-h-16 w-24 items-center justify-center gap-1 rounded-card bg-primary/10", className)}
      {...touchableProps}
    >
      <Icon name={icon} size={22} />
      <AppText variant="small" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

export function CameraControls({ isVertical, isLimitReached, canCapture, isSaving, onCapture, onOpenLibrary, onDone }) {
  const { t } = useLocalizer();

  return (
    <FloatingPanel
      className={mergeClasses(
        "items-center justify-between",
        !isVertical && "w-full max-w-column flex-row self-center",
      )}
    >
      <SideButton
        icon="images-outline"
        label={t("photos:camera.library")}
        disabled={isLimitReached}
        onPress={onOpenLibrary}
      />
      <Touchable
        aria-label={t("photos:camera.capture")}
        aria-busy={isSaving}
        haptic="capture"
        disabled={isLimitReached || !canCapture}
        className="h-20 w-20 rounded-full border-4 border-white p-1"
        onPress={onCapture}
      >
        <View className="flex-1 items-center justify-center rounded-full bg-white">
          {isSaving && <Spinner tone="black" />}
        </View>
      </Touchable>
      <SideButton icon="checkmark" label={t("common:actions.done")} className="bg-accentFill" onPress={onDone} />
    </FloatingPanel>
  );
}
