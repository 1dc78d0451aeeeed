import { use } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { useLocalizer } from "../../../locales/useLocalizer";
import { describeManualReading } from "../../../procedures/describeStep";
import { isRunOpen, listManualReadings } from "../../../state/runner/runnerSelectors";
import { CountdownRing } from "../CountdownRing";
import { InputModeControl } from "../panel/InputModeControl";
import { RunnerStoreContext } from "../RunnerContext";
import { StepButton } from "../panel/StepButton";
import { StepLayout } from "../StepLayout";
import { StepText } from "../panel/StepText";
import { StopButton } from "../panel/StopButton";
import { useRunnerLayout } from "../useRunnerLayout";

function ReadingList({ readings }) {
  const localizer = useLocalizer();

  return (
    <View className="w-full max-w-sm gap-1 rounded-card bg-primary/10 px-3.5 py-2.5">
      <AppText variant="caption">{localizer.t("runner:manual.requiredReadings")}</AppText>
      {readings.map((reading) => (
        <View key={reading.index} accessible className="flex-row items-center gap-2">
          <Icon name={reading.value === null ? "time-outline" : "checkmark-circle"} size={18} />
          <AppText variant="strong" className="flex-1 text-[14px] leading-[18px]">
            {describeManualReading(reading, localizer)}
          </AppText>
          {reading.value !== null && (
            <AppText variant="row" isTabular>
              {localizer.formatMeasurement(reading.value, reading.channel)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

/** A manual timed run before its start, and while no reading is due. */
export function ManualCountdownStep() {
  const { t } = useLocalizer();
  const { isShort } = useRunnerLayout();
  const state = useStore(use(RunnerStoreContext));
  const { step, manualElapsedMs, actions } = state;
  const remainingSec = Math.max(0, step.durationSec - (manualElapsedMs ?? 0) / 1000);
  const startButton = <StepButton icon="play" label={t("runner:run.start")} onPress={actions.startManualRun} />;
  const controls = (
    <>
      <StepText />
      <InputModeControl />
    </>
  );

  return (
    <StepLayout
      controls={controls}
      actions={isRunOpen(state) ? <StopButton onPress={actions.requestManualStop} /> : startButton}
    >
      <View className="grow items-center justify-evenly gap-2.5">
        <CountdownRing remainingSec={remainingSec} size={isShort ? 96 : 192} />
        <ReadingList readings={listManualReadings(state)} />
      </View>
    </StepLayout>
  );
}
