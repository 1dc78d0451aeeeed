import { useId } from "react";
import { View } from "react-native";
import { Defs, RadialGradient, Rect, Stop, Svg } from "react-native-svg";

// A phone rasterises an SVG on the CPU into a bitmap of its size, so the glow is drawn small and enlarged. The scale
// exceeds 4 to cover rounding at the edges.
const ENLARGED_STYLE = { width: "25%", height: "25%", transform: [{ scale: 4.1 }] };

/** Fills its parent with a soft glow of `color`. `centerX`, `centerY` and `radius` are percentages of the parent. */
export function RadialGlow({ color, opacity = 0.3, centerX = 50, centerY = 20, radius = 70 }) {
  const gradientId = useId();

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center overflow-hidden">
      <View style={ENLARGED_STYLE}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient id={gradientId} cx={centerX} cy={centerY} r={radius} gradientUnits="userSpaceOnUse">
              <Stop offset="0" stopColor={color} stopOpacity={opacity} />
              <Stop offset="0.5" stopColor={color} stopOpacity={opacity * 0.45} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}
