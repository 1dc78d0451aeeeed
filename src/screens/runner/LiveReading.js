import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import { getLimitBand } from "../../procedures/stepLimits";
import { FigureBadge, LimitBadge } from "./LimitBadge";
import { ReadingDisplay } from "./ReadingDisplay";
import { useRunnerStore } from "./RunnerContext";
import { StabilityBadge } from "./StabilityBadge";
import { useLiveValue } from "./useLiveValue";

/** The current value of `binding`. Below it stands the `figure` of a run if there is one, else the limit of `step`. */
export function LiveReading({ step, binding, figure = null }) {
  const { t } = useTranslation("runner");
  const limit = useRunnerStore((state) => getLimitBand(state.procedure, step.id, binding.channel.id));
  const { value, valueText, isStale } = useLiveValue(binding);

  return (
    <ReadingDisplay valueText={valueText} unit={binding.channel.unit} isStale={isStale}>
      {isStale && <Badge icon="time" label={t(value === null ? "sensor.waiting" : "sensor.stale")} />}
      {!isStale && step.kind !== "timed_log" && <StabilityBadge key={binding.deviceChannel.id} binding={binding} />}
      {!isStale && limit && !figure && <LimitBadge value={value} limit={limit} />}
      {figure && <FigureBadge figure={figure} />}
    </ReadingDisplay>
  );
}
