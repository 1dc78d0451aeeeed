import { useState } from "react";
import { View } from "react-native";
import { AppText } from "../../src/components/AppText";
import { Touchable } from "../../src/components/Touchable";

/** A row of choices. `options` maps each label to the value that `applyValue` receives. */
export function ControlGroup({ title, options, applyValue }) {
  const labels = Object.keys(options);
  const [selectedLabel, setSelectedLabel] = useState(labels[0]);

  function selectOption(label) {
    setSelectedLabel(label);
    applyValue(options[label]);
  }

  return (
    <View role="radiogroup" aria-label={title} className="gap-1">
      <AppText variant="caption">{title}</AppText>
      <View className="flex-row flex-wrap gap-1.5">
        {labels.map((label) => (
          <Touchable
            key={label}
            role="radio"
            aria-checked={label === selectedLabel}
            className={label === selectedLabel ? "rounded-lg bg-accentFill p-2" : "rounded-lg bg-field p-2"}
            onPress={() => selectOption(label)}
          >
            <AppText variant="label">{label}</AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
