import palette from "./palette.json";

export const GUTTER_PT = 16;
export const COLUMN_WIDTH_PT = 640;

export const SHADOWS = {
  card: { boxShadow: "0 2px 10px rgba(22, 28, 64, 0.06)" },
  raised: { boxShadow: "0 1px 4px rgba(0, 0, 0, 0.16)" },
  floating: { boxShadow: "0 8px 28px rgba(10, 14, 40, 0.18)" },
  accent: { boxShadow: "0 8px 20px rgba(10, 98, 224, 0.3)" },
};

/** Reanimated skips springs when the phone's reduced-motion setting is on. */
export const SPRING = { damping: 24, stiffness: 240, mass: 1 };

export const QUANTITY_STYLES = {
  temperature: { icon: "thermometer", color: palette.quantity.temperature },
  flow: { icon: "water", color: palette.quantity.flow },
  pressure: { icon: "speedometer", color: palette.quantity.pressure },
  differential_pressure: { icon: "swap-vertical", color: palette.quantity.differential_pressure },
  flue_gas: { icon: "flame", color: palette.quantity.flue_gas },
  humidity: { icon: "cloud", color: palette.quantity.humidity },
};

export const OUTCOME_STYLES = {
  pass: { icon: "checkmark-circle", tone: "pass" },
  recorded: { icon: "document-text", tone: "accent" },
  fail: { icon: "close-circle", tone: "fail" },
  incomplete: { icon: "alert-circle", tone: "warning" },
  skipped: { icon: "play-skip-forward-circle", tone: "warning" },
  pending: { icon: "ellipse-outline", tone: "secondary" },
};

/** Background classes for each tone: `tint` under text of that tone, `fill` under white text, `mark` for bars and dots. */
export const TONE_CLASSES = {
  accent: { tint: "bg-accentTint", fill: "bg-accentFill", mark: "bg-accent" },
  pass: { tint: "bg-passTint", fill: "bg-passFill", mark: "bg-passMark" },
  fail: { tint: "bg-failTint", fill: "bg-failFill", mark: "bg-failMark" },
  warning: { tint: "bg-warningTint", fill: "bg-warningFill", mark: "bg-warningMark" },
  secondary: { tint: "bg-field", fill: "bg-neutralFill", mark: "bg-neutralMark" },
};
