import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../components/IconButton";
import { useDockBottomMargin } from "../../components/layout/BottomDock";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { useLocalizer } from "../../locales/useLocalizer";
import { ThemeScope } from "../../theme/ThemeScope";

/** The dark, full-width frame of the camera and the viewer. `headerProps` are those of ScreenHeader. */
export function PhotoScreenFrame({ children, ...headerProps }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top: paddingTop, left: paddingLeft, right: paddingRight } = useSafeAreaInsets();
  const paddingBottom = useDockBottomMargin();

  return (
    <ThemeScope scheme="dark" className="flex-1 bg-black">
      {isFocused && <StatusBar style="light" />}
      <View className="flex-1" style={{ paddingTop, paddingLeft, paddingRight, paddingBottom }}>
        <View className="px-4 pb-1">
          <ScreenHeader
            leading={<IconButton icon="close" label={t("common:actions.close")} onPress={() => navigation.goBack()} />}
            {...headerProps}
          />
        </View>
        {children}
      </View>
    </ThemeScope>
  );
}
