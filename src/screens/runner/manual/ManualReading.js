import { View } from "react-native";
import { Badge } from "../../../components/Badge";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { parseDecimal } from "../../../domain/decimals";
import { getPlausibleRange } from "../../../domain/measurands";
import { useLocalizer } from "../../../locales/useLocalizer";
import { describeManualReading } from "../../../procedures/describeStep";
import { getLimitBand } from "../../../procedures/stepLimits";
import { LimitBadge } from "../LimitBadge";
import { ReadingDisplay } from "../ReadingDisplay";
import { useRunnerStore } from "../RunnerContext";
import { useConditionHaptic } from "../useConditionHaptic";

function hasManualError(state) {
  return state.manualError !== null;
}

/** The end of a pressure hold is evaluated on the drop, so its start range would suggest a pass that is none. */
function getReadingLimit({ procedure, step }, { role, channel }) {
  return role === "end" && !step.isStabilisation ? null : getLimitBand(procedure, step.id, channel.id);
}

function ErrorBadge({ error, text, channel: { measurand, unit } }) {
  const { t, formatNumber, formatMeasurement } = useLocalizer();
  const { min, max } = getPlausibleRange(measurand, unit);
  const label = t(`common:validation.${error}`, {
    text,
    min: formatNumber(min),
    max: formatMeasurement(max, { unit }),
  });
  useAnnouncement(label);

  return (
    <View accessible role="alert" className="items-center">
      <Badge icon="alert-circle" tone="fail" label={label} />
    </View>
  );
}

/** The text on the keypad as the large reading, with its limit or the reason why it was refused. */
export function ManualReading({ reading }) {
  const localizer = useLocalizer();
  const text = useRunnerStore((state) => state.manualText);
  const error = useRunnerStore((state) => state.manualError);
  const limit = useRunnerStore((state) => getReadingLimit(state, reading));
  useConditionHaptic(hasManualError, "error");

  // The error is above the value, where the panel cannot cover it on a short screen.
  return (
    <View>
      {error && <ErrorBadge error={error} text={text} channel={reading.channel} />}
      <ReadingDisplay
        label={!error && reading.role && describeManualReading(reading, localizer)}
        valueText={text}
        unit={reading.channel.unit}
      >
        {!error && limit && <LimitBadge value={parseDecimal(text, localizer.locale)} limit={limit} />}
      </ReadingDisplay>
    </View>
  );
}
