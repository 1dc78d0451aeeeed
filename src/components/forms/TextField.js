import { useState } from "react";
import { TextInput, View } from "react-native";
import { useTheme } from "../../theme/ThemeScope";
import { mergeClasses } from "../../utils/mergeClasses";
import { MAX_FONT_SCALE } from "../AppText";
import { FieldFrame } from "./FieldFrame";

// The border of the surrounding box shows the focus.
const INPUT_STYLE = { outlineWidth: 0, outlineStyle: "solid" };

/** A labelled TextInput between the optional elements `leading` and `trailing`. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  leading,
  trailing,
  className,
  boxClassName,
  inputClassName,
  onBlur,
  ...inputProps
}) {
  const { scheme, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={isLabelHidden ? null : label} error={error} hint={hint} className={className}>
      <View
        className={mergeClasses(
          "flex-row items-center gap-2 rounded-control border border-transparent bg-field px-3.5",
          boxClassName,
          isFocused && "border-accent",
          error && "border-fail",
        )}
      >
        {leading}
        <TextInput
          aria-label={label}
          className={mergeClasses(
            "min-h-12 min-w-0 flex-1 px-0 py-3 font-medium text-[16px] text-primary",
            inputProps.multiline && "max-h-48 min-h-28",
            inputClassName,
          )}
          style={INPUT_STYLE}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
