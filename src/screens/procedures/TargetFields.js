import { View } from "react-native";
import { FieldFrame } from "../../components/forms/FieldFrame";
import { FormNumberField } from "../../components/forms/FormNumberField";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { getMainChannel } from "../../procedures/templates";

export function TargetFields({ control, name, template }) {
  const { t, localizeText } = useLocalizer();
  const { unit, label } = getMainChannel(template);
  const channelHint =
    template.channels.length > 1 && t("procedures:fields.targetChannel", { label: localizeText(label) });

  return (
    <FieldFrame hint={joinParts([channelHint, t("procedures:fields.targetHint")], " ")}>
      <View className="flex-row gap-3">
        {["targetMin", "targetMax"].map((fieldName) => (
          <FormNumberField
            key={fieldName}
            control={control}
            name={`${name}.${fieldName}`}
            label={t(`procedures:fields.${fieldName}`)}
            unit={unit}
            className="flex-1"
          />
        ))}
      </View>
    </FieldFrame>
  );
}
