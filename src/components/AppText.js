import { StyleSheet, Text } from "react-native";
import { mergeClasses } from "../utils/mergeClasses";

export const MAX_FONT_SCALE = 1.6;

const VARIANT_CLASSES = {
  title: "font-extrabold text-[32px] leading-[40px] tracking-[-1px]",
  heading: "font-extrabold text-[22px] leading-[28px] tracking-[-0.5px]",
  section: "font-extrabold text-[18px] leading-[23px] tracking-[-0.3px]",
  row: "font-bold text-[16px] leading-[21px] tracking-[-0.2px]",
  body: "font-medium text-[15px] leading-[21px]",
  strong: "font-semibold text-[15px] leading-[20px] tracking-[-0.1px]",
  caption: "font-medium text-[13px] leading-[18px] text-secondary",
  label: "font-bold text-[13px] leading-[17px]",
  small: "font-semibold text-[12px] leading-[15px]",
};

const TONE_TEXT_CLASSES = {
  primary: "text-primary",
  secondary: "text-secondary",
  accent: "text-accent",
  pass: "text-pass",
  fail: "text-fail",
  warning: "text-warning",
  white: "text-white",
  background: "text-background",
};

const TABULAR_STYLE = { fontVariant: ["tabular-nums"] };

// iOS scales the font but not a fixed line height. If that exceeds the rounded frame, the text shrinks to 4 pt.
const FITTED_STYLE = { lineHeight: undefined };

export function AppText({ variant = "body", tone, isTabular = false, className, style, ...textProps }) {
  // An array literal would make NativeWind resolve the classes again on every render.
  const baseStyle = StyleSheet.compose(
    isTabular ? TABULAR_STYLE : null,
    textProps.adjustsFontSizeToFit ? FITTED_STYLE : null,
  );

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses("text-primary", VARIANT_CLASSES[variant], TONE_TEXT_CLASSES[tone], className)}
      style={StyleSheet.compose(baseStyle, style)}
      {...textProps}
    />
  );
}
