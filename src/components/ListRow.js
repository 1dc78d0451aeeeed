import { View } from "react-native";
import { mergeClasses } from "../utils/mergeClasses";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";

// With `aria-busy` on the row, which has no label, Android would keep "busy" as its name.
function RowSpinner() {
  return (
    <View aria-busy>
      <Spinner />
    </View>
  );
}

/**
 * A title and subtitle between the optional elements `leading` and `trailing`. A `badge` is beside the texts, or
 * below them where both do not fit. With `onPress` the row is a button, by default with a chevron. While `isBusy`, a
 * spinner replaces `trailing`.
 */
export function ListRow({
  leading,
  title,
  subtitle,
  badge,
  trailing,
  isBusy = false,
  maxLineCount = 2,
  className,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  const hasChevron = Container === Touchable && trailing === undefined && !badge;
  const accessory = hasChevron ? <Icon name="chevron-forward" size={18} tone="neutralMark" /> : trailing;

  return (
    <Container
      className={mergeClasses("min-h-16 flex-row items-center gap-3 px-3.5 py-2.5", className)}
      {...containerProps}
    >
      {leading}
      <View
        className={mergeClasses("flex-1", badge && "flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1")}
      >
        <View className="max-w-full">
          <AppText variant="row" numberOfLines={maxLineCount}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" numberOfLines={maxLineCount}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {badge}
      </View>
      {isBusy ? <RowSpinner /> : accessory}
    </Container>
  );
}
