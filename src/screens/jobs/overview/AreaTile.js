import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { useLocalizer } from "../../../locales/useLocalizer";
import { OUTCOME_STYLES, TONE_CLASSES } from "../../../theme/tokens";
import { mergeClasses } from "../../../utils/mergeClasses";
import { getProgressValues } from "../describeJob";

const CURRENT_STYLE = { icon: "play-circle", tone: "accent" };

function describeAreaState({ outcome, outcomeCounts }, { t }) {
  const progress = getProgressValues(outcomeCounts);
  if (outcome === "pending" && progress.doneCount > 0) {
    return t("jobs:overview.progress", progress);
  }
  if (outcomeCounts.skipped === progress.count) {
    return t("common:outcome.skipped");
  }
  return t(`common:outcomeCount.${outcome}`, { count: outcomeCounts[outcome] });
}

/** A unit or room with its state. `isCurrent` marks the one in which the job continues. */
export function AreaTile({ area, isCurrent, onPress }) {
  const localizer = useLocalizer();
  const { icon, tone } = isCurrent && area.outcome === "pending" ? CURRENT_STYLE : OUTCOME_STYLES[area.outcome];
  const stateText = describeAreaState(area, localizer);

  return (
    <Touchable
      aria-label={`${area.name}, ${stateText}`}
      className={mergeClasses(
        "min-h-[76px] grow items-center justify-center rounded-control border-2 py-1.5",
        TONE_CLASSES[tone].tint,
        isCurrent ? "border-accent" : "border-transparent",
      )}
      onPress={onPress}
    >
      <Icon name={icon} tone={tone} />
      <AppText variant="row" numberOfLines={2} className="w-full text-center text-[14px] leading-[19px]">
        {area.name}
      </AppText>
      <AppText variant="small" tone={tone} numberOfLines={2} className="w-full text-center tracking-[-0.2px]">
        {stateText}
      </AppText>
    </Touchable>
  );
}
