import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { mergeClasses } from "../../utils/mergeClasses";

export function PhotoThumbnail({ photo, index, className, ...touchableProps }) {
  const { t } = useLocalizer();
  const { fileStorage } = useAppContext().services;

  return (
    <Touchable
      aria-label={t("photos:photoNumber", { number: index + 1 })}
      className={mergeClasses(
        "h-16 w-16 items-center justify-center overflow-hidden rounded-control bg-field",
        className,
      )}
      {...touchableProps}
    >
      <Icon name="image" tone="neutralMark" />
      <Image
        accessibilityLabel=""
        source={{ uri: fileStorage.getUri(photo.previewPath) }}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}
