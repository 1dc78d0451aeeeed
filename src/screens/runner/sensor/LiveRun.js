import { useState } from "react";
import { View } from "react-native";
import { useLocalizer } from "../../../locales/useLocalizer";
import { RecordingChart } from "../../result/RecordingChart";
import { StatisticsRow } from "../../result/StatisticsRow";
import { LiveReading } from "./LiveReading";
import { useRecorderStore, useRunnerStore } from "../RunnerContext";
import { useLiveValue } from "./useLiveValue";
import { useRunnerLayout } from "../useRunnerLayout";
import { ValueTab } from "../ValueTab";

function ChannelTab({ binding, ...tabProps }) {
  const { localizeText } = useLocalizer();
  const { valueText, isStale } = useLiveValue(binding);
  const { label, unit } = binding.channel;

  return <ValueTab label={localizeText(label)} valueText={isStale ? null : valueText} unit={unit} {...tabProps} />;
}

function RunReading(readingProps) {
  return <LiveReading figure={useRecorderStore((state) => state.figure)} {...readingProps} />;
}

function RunChart({ step, channel }) {
  const { isVeryShort } = useRunnerLayout();
  const hasStatistics = !isVeryShort || step.channels.length === 1;
  const procedure = useRunnerStore((state) => state.procedure);
  const series = useRecorderStore((state) => state.series[channel.id]);

  return (
    <>
      <View className="min-h-28 grow">
        <RecordingChart procedure={procedure} stepId={step.id} channel={channel} series={series} />
      </View>
      {hasStatistics && <StatisticsRow statistics={series.statistics} channel={channel} />}
    </>
  );
}

/** The reading of a timed step, with its chart once it runs. Only its children subscribe to readings and samples. */
export function LiveRun({ step, bindings, hasChart = false }) {
  const { t } = useLocalizer();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedBinding = bindings[selectedIndex];

  return (
    <View className="grow justify-center gap-2.5 pb-1.5">
      <RunReading step={step} binding={selectedBinding} />
      {bindings.length > 1 && (
        <View role="radiogroup" aria-label={t("runner:values")} className="flex-row gap-1.5">
          {bindings.map((binding, index) => (
            <ChannelTab
              key={binding.channel.id}
              binding={binding}
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </View>
      )}
      {hasChart && <RunChart step={step} channel={selectedBinding.channel} />}
    </View>
  );
}
