import { useState } from "react";
import { View } from "react-native";
import { mergeClasses } from "../utils/mergeClasses";
import { AppText } from "./AppText";

// Inter ExtraBold's tabular digits, with the tracking below, in multiples of the font size.
const CHARACTER_WIDTH_RATIO = 0.64;
const UNIT_SIZE_RATIO = 0.36;

/** A large value with its unit. It fills its container's width and shrinks from `maxFontSize` to fit. */
export function Reading({ valueText, unit, maxFontSize = 96, isStale = false, className }) {
  const [containerWidth, setContainerWidth] = useState(Infinity);
  const characterCount = valueText.length + (unit.length + 1) * UNIT_SIZE_RATIO;
  const fontSize = Math.min(maxFontSize, Math.floor(containerWidth / (characterCount * CHARACTER_WIDTH_RATIO)));
  const unitFontSize = Math.round(fontSize * UNIT_SIZE_RATIO);

  return (
    <View
      accessible
      aria-label={`${valueText} ${unit}`}
      className={mergeClasses("flex-row items-baseline gap-1 self-stretch", className)}
      // A hidden screen reports a width of 0, which is not a valid font size.
      onLayout={(event) => setContainerWidth(event.nativeEvent.layout.width || Infinity)}
    >
      <AppText
        variant="title"
        tone={isStale ? "secondary" : "primary"}
        isTabular
        allowFontScaling={false}
        className={isStale ? "opacity-70" : undefined}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.16), letterSpacing: -fontSize * 0.04, paddingRight: 3 }}
      >
        {valueText}
      </AppText>
      <AppText
        variant="strong"
        tone="secondary"
        allowFontScaling={false}
        style={{ fontSize: unitFontSize, lineHeight: Math.round(unitFontSize * 1.2) }}
      >
        {unit}
      </AppText>
    </View>
  );
}
