import { Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { mergeClasses } from "../../utils/mergeClasses";
import { AppText } from "../AppText";
import { EntranceView } from "../EntranceView";
import { IconTile } from "../IconTile";
import { useIsShortWindow } from "../layout/useIsShortWindow";
import { useAnnouncement } from "../useAnnouncement";
import { useHardwareBack } from "../useHardwareBack";
import { DialogScrollView } from "./DialogScrollView";

const styles = StyleSheet.create({
  keyboardArea: { flex: 1 },
  card: { width: "100%", maxWidth: 440, flexShrink: 1 },
  listCard: { width: "100%", maxWidth: 520, flex: 1, maxHeight: 760 },
});

function DialogHeader({ icon, tone, color, title, message }) {
  const isShortWindow = useIsShortWindow();

  return (
    <View className="items-center gap-2 px-2 pb-2 pt-2.5">
      {icon && !isShortWindow && <IconTile icon={icon} tone={tone} color={color} size={60} />}
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={4}
        className="w-full text-center text-[24px] leading-[30px]"
      >
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" className="w-full text-center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

/**
 * A rounded card in the centre of a DialogLayer. It is a plain view, because iOS cannot present one Modal while it
 * dismisses another. `children` scroll above the fixed `footer`; with `hasList` the card takes the full height and
 * `children` scroll by themselves. Without `onDismiss`, the user must choose one of its actions.
 */
export function Dialog({ onDismiss, hasList = false, footer, children, ...headerProps }) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // On a small phone the keyboard leaves no space for both the header and the results of a search.
  const hasHeader = !(hasList && isKeyboardVisible);
  // A virtualised list can measure its width while the card is scaled, and would then keep narrow rows.
  const cardProps = hasList ? { fromY: 16, style: styles.listCard } : { fromScale: 0.94, style: styles.card };
  useHardwareBack(onDismiss);
  useAnnouncement(headerProps.title);

  const content = (
    <View className={mergeClasses("gap-2.5 p-3.5", hasList && "flex-1", footer && "pb-0")}>
      {hasHeader && <DialogHeader {...headerProps} />}
      {children}
    </View>
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={headerProps.title}
      className="absolute inset-0"
      // A flattened view would not receive VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={() => onDismiss?.()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={-insets.bottom}
        style={styles.keyboardArea}
      >
        <View
          className="flex-1 items-center justify-center"
          style={{
            paddingTop: insets.top + 12,
            paddingBottom: insets.bottom + 12,
            paddingLeft: insets.left + 10,
            paddingRight: insets.right + 10,
          }}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            className="absolute inset-0"
            onPress={() => onDismiss?.()}
          />

          <EntranceView {...cardProps}>
            <View className="shrink grow overflow-hidden rounded-panel border border-white/15 bg-dialog">
              {hasList ? content : <DialogScrollView>{content}</DialogScrollView>}
              {footer ? <View className="gap-2.5 p-3.5 pt-3">{footer}</View> : null}
            </View>
          </EntranceView>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
