import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg, { G, Path } from "react-native-svg";
import { AppText } from "../../components/AppText";
import { SIGNATURE_SIZE, SIGNATURE_VIEW_BOX, STROKE_WIDTH } from "../../domain/signatureStrokes";
import { useLocalizer } from "../../locales/useLocalizer";
import { ThemeScope, useTheme } from "../../theme/ThemeScope";
import { mergeClasses } from "../../utils/mergeClasses";
import { useStrokeGesture } from "./useStrokeGesture";

const CANVAS_STYLE = { aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height };

export function SignatureCanvas({ role, strokes, hasError, isDisabled, onAddStroke }) {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const { gesture, activeStroke, handleLayout } = useStrokeGesture({ role, isDisabled, onAddStroke });
  const visibleStrokes = activeStroke ? [...strokes, activeStroke] : strokes;

  return (
    <ThemeScope scheme="light">
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t(`signing:canvas.${strokes.length > 0 ? "signed" : "empty"}`, {
            role: t(`report:role.${role}`),
          })}
          collapsable={false}
          className={mergeClasses(
            "w-full items-center justify-center overflow-hidden rounded-control border border-dashed bg-white",
            hasError ? "border-fail" : "border-secondary/40",
          )}
          style={CANVAS_STYLE}
          onLayout={handleLayout}
        >
          {visibleStrokes.length === 0 && <AppText variant="caption">{t("signing:canvas.placeholder")}</AppText>}
          <View className="absolute inset-0">
            <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX}>
              <G
                fill="none"
                stroke={colors.signature}
                strokeWidth={STROKE_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
              >
                {visibleStrokes.map((stroke, index) => (
                  <Path key={index} d={stroke} />
                ))}
              </G>
            </Svg>
          </View>
        </View>
      </GestureDetector>
    </ThemeScope>
  );
}
