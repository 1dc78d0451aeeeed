import { Image } from "expo-image";
import { View } from "react-native";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { mergeClasses } from "../../utils/mergeClasses";

const IMAGE_STYLE = { flex: 1 };

/** Shows the logo on white, as the report does. */
export function LogoPreview({ logoPath, className }) {
  const { t } = useLocalizer();
  const { fileStorage } = useAppContext().services;

  return (
    <View className={mergeClasses("rounded-control border border-border bg-white p-1.5", className)}>
      <Image
        accessibilityLabel={t("settings:letterhead.logo")}
        source={{ uri: fileStorage.getUri(logoPath) }}
        contentFit="contain"
        style={IMAGE_STYLE}
      />
    </View>
  );
}
