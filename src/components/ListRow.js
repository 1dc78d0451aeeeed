import { View } from "react-native";
import { mergeClasses } from "../utils/mergeClasses";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A title and subtitle between two optional elements. With `onPress` it is a button, by default with a chevron. */
export function ListRow({ leading, title, subtitle, trailing, maxLineCount = 2, className, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  const hasChevron = Container === Touchable && trailing === undefined;

  return (
    <Container
      className={mergeClasses("min-h-16 flex-row items-center gap-3 px-3.5 py-2.5", className)}
      {...containerProps}
    >
      {leading}
      <View className="flex-1">
        <AppText variant="row" numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} tone="neutralMark" /> : trailing}
    </Container>
  );
}
