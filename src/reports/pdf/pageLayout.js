/** The bottom margin includes the footer, which is stamped after printing. */
export const PAGE_MARGINS_PT = { top: 38, right: 40, bottom: 48, left: 40 };
export const FOOTER_BASELINE_PT = 26;
export const FOOTER_FONT_SIZE_PT = 8;
