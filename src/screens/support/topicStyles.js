import palette from "../../theme/palette.json";

/** The IconTile props of each topic; an article uses its topic's colour. */
export const TOPIC_STYLES = {
  measuring: { icon: "thermometer", color: palette.quantity.temperature },
  instruments: { icon: "bluetooth", color: palette.quantity.pressure },
  reports: { icon: "document-text", color: palette.quantity.differential_pressure },
  problems: { icon: "construct", color: palette.quantity.flue_gas },
  data: { icon: "shield-checkmark", color: palette.quantity.humidity },
};
