import { useController } from "react-hook-form";
import { View } from "react-native";
import { FieldFrame } from "../../../components/forms/FieldFrame";
import { TextField } from "../../../components/forms/TextField";
import { IconButton } from "../../../components/IconButton";
import { useLocalizer } from "../../../locales/useLocalizer";
import { LevelHeader } from "./LevelHeader";
import { MAX_LEVEL_COUNT, parseCount } from "./planForm";

/** The header of a level with its count, which can be typed or stepped. */
export function CountField({ control, name, kind, parentKind }) {
  const { t } = useLocalizer();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const label = t(`buildings:generator.level.${kind}`);
  const count = parseCount(value) ?? 0;

  const getStepProps = (labelKey, nextCount) => ({
    label: t(labelKey, { label }),
    tone: "accent",
    className: "rounded-control bg-accentTint",
    onPress: () => onChange(String(nextCount)),
  });

  return (
    <FieldFrame error={error?.message}>
      <LevelHeader kind={kind} parentKind={parentKind}>
        <View className="flex-row items-center gap-1">
          <IconButton
            icon="remove"
            disabled={count === 0}
            {...getStepProps("buildings:generator.decrease", count - 1)}
          />
          <TextField
            ref={ref}
            label={label}
            isLabelHidden
            value={value}
            onChangeText={onChange}
            inputMode="numeric"
            selectTextOnFocus
            className="w-14"
            boxClassName="px-0"
            inputClassName="text-center font-bold text-[18px]"
          />
          <IconButton
            icon="add"
            disabled={count >= MAX_LEVEL_COUNT}
            {...getStepProps("buildings:generator.increase", count + 1)}
          />
        </View>
      </LevelHeader>
    </FieldFrame>
  );
}
