import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { IconTile } from "../../../components/IconTile";
import { useLocalizer } from "../../../locales/useLocalizer";
import { getKindStyle } from "../itemStyles";

/** Names the level `kind` and the generated level `parentKind` in which it repeats, if there is one. */
export function LevelHeader({ kind, parentKind, children }) {
  const { t } = useLocalizer();

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-y-2">
      <View className="flex-row items-center gap-2.5">
        <IconTile {...getKindStyle(kind)} size={40} />
        <View>
          <AppText role="heading" variant="row">
            {t(`buildings:generator.level.${kind}`)}
          </AppText>
          {parentKind ? <AppText variant="caption">{t(`buildings:generator.inEach.${parentKind}`)}</AppText> : null}
        </View>
      </View>
      {children}
    </View>
  );
}
