import { Badge } from "../../../components/Badge";
import { isWithinLimit } from "../../../domain/limits";
import { useLocalizer } from "../../../locales/useLocalizer";
import { getLimitBand } from "../../../procedures/stepLimits";
import { FigureBadge, LimitBadge } from "../LimitBadge";
import { ReadingDisplay } from "../ReadingDisplay";
import { useRunnerStore } from "../RunnerContext";
import { StabilityBadge } from "./StabilityBadge";
import { useLiveValue } from "./useLiveValue";

/** The current value of `binding`. The `figure` of a run replaces the badge of a limit that is met. */
export function LiveReading({ step, binding, figure = null }) {
  const { t } = useLocalizer();
  const limit = useRunnerStore((state) => getLimitBand(state.procedure, step.id, binding.channel.id));
  const { value, valueText, isStale } = useLiveValue(binding);
  const hasLimitBadge = !isStale && limit !== null && !(figure && isWithinLimit(value, limit));

  return (
    <ReadingDisplay valueText={valueText} unit={binding.channel.unit} isStale={isStale}>
      {isStale && <Badge icon="time" label={t(value === null ? "runner:sensor.waiting" : "runner:sensor.stale")} />}
      {!isStale && step.kind !== "timed_log" && <StabilityBadge key={binding.deviceChannel.id} binding={binding} />}
      {hasLimitBadge && <LimitBadge value={value} limit={limit} />}
      {figure && <FigureBadge figure={figure} />}
    </ReadingDisplay>
  );
}
