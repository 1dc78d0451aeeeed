import { useState } from "react";
import { TextInput } from "react-native";
import { parseDecimal } from "../../src/domain/decimals";
import { getMeasurand, MEASURAND_IDS } from "../../src/domain/measurands";
import { useTheme } from "../../src/theme/ThemeScope";
import { ControlGroup } from "./ControlGroup";

const MEASURAND_OPTIONS = Object.fromEntries(MEASURAND_IDS.map((id) => [id.replaceAll("_", " "), id]));

export function SensorValueControl({ fakeSensor }) {
  const { colors } = useTheme();
  const [measurandId, setMeasurandId] = useState(MEASURAND_IDS[0]);
  const [texts, setTexts] = useState({});

  function changeText(text) {
    setTexts({ ...texts, [measurandId]: text });
    fakeSensor.setValue(measurandId, parseDecimal(text, "en"));
  }

  return (
    <>
      <ControlGroup title="Constant sensor value" options={MEASURAND_OPTIONS} applyValue={setMeasurandId} />
      <TextInput
        aria-label="Constant value"
        className="rounded-lg bg-field p-2 font-medium text-primary"
        placeholder={`Value in ${getMeasurand(measurandId).baseUnit}; blank for the waveform`}
        placeholderTextColor={colors.secondary}
        value={texts[measurandId] ?? ""}
        onChangeText={changeText}
      />
    </>
  );
}
