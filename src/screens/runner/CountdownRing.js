import { View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { AppText } from "../../components/AppText";
import { useLocalizer } from "../../locales/useLocalizer";
import { useTheme } from "../../theme/ThemeScope";
import { useRunnerStore } from "./RunnerContext";
import { useQuantityStyle } from "./useQuantityStyle";

function formatClock(totalSeconds) {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}

/** The remaining time of the current timed step, inside a ring that fills as it passes. */
export function CountdownRing({ remainingSec, size = 56 }) {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const { color } = useQuantityStyle();
  const durationSec = useRunnerStore((state) => state.step.durationSec);
  const clockText = formatClock(remainingSec);
  const strokeWidth = 2 + size / 22;
  const center = size / 2;
  const circleProps = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: "none" };
  const circumference = 2 * Math.PI * circleProps.r;
  const fontSize = Math.round((size * 1.1) / clockText.length);

  return (
    <View
      accessible
      role="timer"
      aria-label={t("runner:run.remaining", { time: clockText })}
      className="items-center justify-center"
    >
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.primary} strokeOpacity={0.15} />
        <Circle
          {...circleProps}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[circumference * (1 - remainingSec / durationSec), circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <AppText
        variant="section"
        isTabular
        allowFontScaling={false}
        className="absolute"
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {clockText}
      </AppText>
    </View>
  );
}
