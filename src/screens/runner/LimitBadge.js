import { Badge } from "../../components/Badge";
import { isWithinLimit } from "../../domain/limits";
import { useLocalizer } from "../../locales/useLocalizer";
import { describeFigure, describeLimitBand, describeLimitStatus } from "../../procedures/describeStep";

// A value outside its limit is a warning and not a fail, because it is not the result yet.
function getLimitStyle(isWithin) {
  return isWithin ? { icon: "checkmark-circle", tone: "pass" } : { icon: "alert-circle", tone: "warning" };
}

/** Relates `value` to `limit`, or states the limit while `value` is null. */
export function LimitBadge({ value, limit }) {
  const localizer = useLocalizer();

  if (value === null) {
    return <Badge label={localizer.t("runner:limit", { limit: describeLimitBand(limit, localizer) })} />;
  }
  return <Badge label={describeLimitStatus(value, limit, localizer)} {...getLimitStyle(isWithinLimit(value, limit))} />;
}

/** The value so far of the statistic or formula on which a run will be evaluated. */
export function FigureBadge({ figure }) {
  return (
    <Badge label={describeFigure(figure, useLocalizer())} {...(figure.limit && getLimitStyle(figure.isWithinLimit))} />
  );
}
