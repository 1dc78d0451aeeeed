import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { useLocalizer } from "../../../locales/useLocalizer";
import { getActiveReading, isRunOpen, listManualReadings } from "../../../state/runner/runnerSelectors";
import { useAction } from "../../../state/useAction";
import { useBusyProps } from "../../../state/useBusyProps";
import { InputModeControl } from "../panel/InputModeControl";
import { StepButton } from "../panel/StepButton";
import { StepText } from "../panel/StepText";
import { useRunnerActions, useRunnerStore } from "../RunnerContext";
import { StepLayout } from "../StepLayout";
import { useRunnerLayout } from "../useRunnerLayout";
import { ValueTab } from "../ValueTab";
import { Keypad } from "./Keypad";
import { ManualReading } from "./ManualReading";

// Only the components that show these fields subscribe to them, so a key press does not re-render the step.
function omitPendingInput({ manualText, typeAheadText, requestedInputMode, ...state }) {
  return state;
}

function ReadingTab({ onPress, ...tabProps }) {
  return <ValueTab {...tabProps} {...useBusyProps(onPress)} />;
}

function ReadingTabs({ readings, activeIndex }) {
  const activeText = useRunnerStore((state) => state.manualText);
  const { t, locale, localizeText, formatNumber } = useLocalizer();
  const { run: selectReading } = useAction(useRunnerActions().selectReading);
  const hasOneChannel = readings.every(({ channel }) => channel.id === readings[0].channel.id);

  return (
    <View role="radiogroup" aria-label={t("runner:values")} className="flex-row gap-1.5">
      {readings.map(({ index, channel, role, value }) => {
        const valueText = value === null ? "" : formatNumber(value);
        return (
          <ReadingTab
            key={index}
            label={hasOneChannel ? t(`common:statistic.${role}`) : localizeText(channel.label)}
            valueText={index === activeIndex ? activeText : valueText}
            unit={channel.unit}
            isSelected={index === activeIndex}
            onPress={() => index !== activeIndex && selectReading({ index, text: valueText }, locale)}
          />
        );
      })}
    </View>
  );
}

/** The keypad, for a single value or for the readings of a timed run that are due. */
export function ManualValueStep() {
  const { t, locale, decimalSeparator } = useLocalizer();
  const { isVeryShort } = useRunnerLayout();
  const state = useRunnerStore(useShallow(omitPendingInput));
  const { pressKey, submitManualValue } = state.actions;
  const reading = getActiveReading(state);
  // A start reading cannot be corrected afterwards, because the end reading is evaluated against it.
  const editableReadings = listManualReadings(state).filter(({ isDue, role }) => isDue && role !== "start");
  const buttonProps =
    reading.role === "start"
      ? { icon: "play", label: t("runner:run.start") }
      : { trailingIcon: "arrow-forward", label: t("common:actions.next") };

  const controls = (
    <>
      <InputModeControl />
      {editableReadings.length > 1 && <ReadingTabs readings={editableReadings} activeIndex={reading.index} />}
      <Keypad isCompact={isVeryShort} onKeyPress={(key) => pressKey(key, decimalSeparator)} />
    </>
  );
  const submitButton = <StepButton key={reading.index} {...buttonProps} onPress={() => submitManualValue(locale)} />;

  return (
    <StepLayout hasKeypad controls={controls} actions={submitButton}>
      <View className="grow justify-center gap-2">
        <ManualReading reading={reading} />
        {!isRunOpen(state) && !state.manualError && <StepText variant="caption" className="text-center" />}
      </View>
    </StepLayout>
  );
}
