import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { View } from "react-native";
import { AppText } from "../AppText";
import { ScreenFrame } from "./ScreenFrame";

export const TAB_BAR_HEIGHT_PT = 66;

/** A top-level screen with a large title. While it has a `footer`, that replaces the tab bar. */
export function TabScreen({ title, overline, headerAction, footer, children }) {
  const navigation = useNavigation();
  const isTabBarHidden = Boolean(footer);

  useLayoutEffect(() => {
    // Each call renders the navigator again, so a screen without a footer makes none.
    if (!isTabBarHidden) {
      return undefined;
    }
    navigation.setOptions({ isTabBarHidden: true });
    return () => navigation.setOptions({ isTabBarHidden: false });
  }, [navigation, isTabBarHidden]);

  const header = (
    <View className="min-h-[68px] flex-row items-center justify-between gap-3 pb-2 pt-3">
      <View>
        {overline ? (
          <AppText variant="caption" maxFontSizeMultiplier={1.15}>
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant="title" allowFontScaling={false}>
          {title}
        </AppText>
      </View>
      <View className="shrink flex-row items-center gap-2">{headerAction}</View>
    </View>
  );

  return (
    <ScreenFrame header={header} footer={footer} reservedHeight={TAB_BAR_HEIGHT_PT}>
      {children}
    </ScreenFrame>
  );
}
