import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText, MAX_FONT_SCALE } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { Touchable } from "../../components/Touchable";
import { useLocalizer } from "../../locales/useLocalizer";
import { useTheme } from "../../theme/ThemeScope";
import { SHADOWS } from "../../theme/tokens";
import { mergeClasses } from "../../utils/mergeClasses";

// The width of the longest title word, "Schnellmessung", with the padding. At a larger text size the tiles stack.
const MIN_TILE_WIDTH_PT = 156;

function AccentGradient() {
  const { colors } = useTheme();

  return (
    <View className="pointer-events-none absolute inset-0 overflow-hidden rounded-card">
      <LinearGradient
        colors={[colors.accentFill, colors.accentFillEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function ActionTile({ icon, title, subtitle, isPrimary = false, onPress }) {
  const { fontScale } = useWindowDimensions();
  const tone = isPrimary ? "white" : undefined;

  return (
    <Touchable
      aria-label={title}
      className={mergeClasses(
        "min-h-[144px] flex-1 justify-between gap-3 rounded-card py-3.5 pl-3.5 pr-1.5",
        isPrimary ? "bg-accentFill" : "bg-surface",
      )}
      style={{
        ...(isPrimary ? SHADOWS.accent : SHADOWS.card),
        minWidth: MIN_TILE_WIDTH_PT * Math.min(fontScale, MAX_FONT_SCALE),
      }}
      onPress={onPress}
    >
      {isPrimary && <AccentGradient />}
      <IconTile icon={icon} tone={tone} />
      <View className="gap-0.5">
        <AppText variant="section" tone={tone} className="text-[17px] leading-[21px] tracking-[-0.4px]">
          {title}
        </AppText>
        <AppText variant="caption" tone={tone} className="text-[12.5px] leading-[16px] tracking-[-0.1px]">
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ActionTiles() {
  const { t } = useLocalizer();
  const navigation = useNavigation();

  return (
    <View className="flex-row flex-wrap gap-3">
      <ActionTile
        isPrimary
        icon="flash"
        title={t("jobs:quick.title")}
        subtitle={t("jobs:quick.subtitle")}
        onPress={() => navigation.navigate("QuickMeasurement")}
      />
      <ActionTile
        icon="clipboard"
        title={t("jobs:newJob.title")}
        subtitle={t("jobs:newJob.subtitle")}
        onPress={() => navigation.navigate("NewJob")}
      />
    </View>
  );
}
