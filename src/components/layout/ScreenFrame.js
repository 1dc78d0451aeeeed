import { LinearGradient } from "expo-linear-gradient";
import { createContext, memo, use, useState } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { applyOpacity } from "../../theme/colors";
import { useTheme } from "../../theme/ThemeScope";
import { GUTTER_PT } from "../../theme/tokens";
import { RadialGlow } from "../RadialGlow";
import { BottomDock, DOCK_MARGIN_PT, useDockBottomMargin } from "./BottomDock";
import { useIsFirstFrame } from "./FirstFrameScope";
import { FloatingPanel } from "./FloatingPanel";
import { useIsShortWindow } from "./useIsShortWindow";

export const COLUMN_CLASSES = "w-full max-w-column self-center px-4";

const FOOTER_STYLE = { position: "absolute", left: 0, right: 0, bottom: 0 };

const FADE_HEIGHT_PT = 56;

const BottomPaddingContext = createContext(0);

/** Returns the padding with which scrolling content clears the footer, the tab bar and the home indicator. */
export function useContentBottomPadding() {
  return use(BottomPaddingContext);
}

const BackgroundGradient = memo(function BackgroundGradient() {
  const { colors } = useTheme();

  return (
    <View className="pointer-events-none absolute inset-x-0 top-0 h-[460px]">
      <RadialGlow color={colors.washBlue} opacity={1} centerX={0} centerY={0} radius={95} />
      <RadialGlow color={colors.washViolet} opacity={1} centerX={100} centerY={8} radius={85} />
    </View>
  );
});

/** Fades out the content that scrolls behind a floating panel, so that no cut-off row shows below the panel. */
const BottomFade = memo(function BottomFade({ opaqueHeight }) {
  const { background } = useTheme().colors;
  const height = FADE_HEIGHT_PT + opaqueHeight;

  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-0">
      <LinearGradient
        colors={[applyOpacity(background, 0), background]}
        locations={[0, FADE_HEIGHT_PT / height]}
        style={{ height }}
      />
    </View>
  );
});

/**
 * The background, safe areas, header and floating footer of a screen. The footer stays above the keyboard, except in a
 * short window, where it would cover the focused field.
 */
export function ScreenFrame({ header, footer, reservedHeight = 0, children }) {
  const insets = useSafeAreaInsets();
  const bottomMargin = useDockBottomMargin();
  const isShortWindow = useIsShortWindow();
  const hasContent = !useIsFirstFrame();
  const hasFooter = hasContent && Boolean(footer);
  const [footerHeight, setFooterHeight] = useState(0);
  const coveredHeight = hasFooter ? footerHeight : reservedHeight + bottomMargin;

  return (
    <View className="flex-1 overflow-hidden bg-background">
      {hasContent && <BackgroundGradient />}
      <View className="flex-1" style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
        <View className={COLUMN_CLASSES}>{header}</View>
        <BottomPaddingContext value={coveredHeight + GUTTER_PT}>{hasContent && children}</BottomPaddingContext>
      </View>
      {hasFooter || reservedHeight > 0 ? <BottomFade opaqueHeight={bottomMargin} /> : null}
      {hasFooter ? (
        <KeyboardStickyView
          enabled={!isShortWindow}
          style={FOOTER_STYLE}
          offset={{ opened: bottomMargin - DOCK_MARGIN_PT }}
        >
          <BottomDock onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            <FloatingPanel>{footer}</FloatingPanel>
          </BottomDock>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
