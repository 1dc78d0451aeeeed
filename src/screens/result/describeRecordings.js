import { describeDevice } from "../../domain/describeDevice";
import { joinParts } from "../../domain/text";
import { groupItems } from "../../utils/collections";
import { formatRecentDate } from "../jobs/describeJob";

const SOURCE_ICONS = { sensor: "bluetooth", simulated: "flask", manual: "keypad" };

function describeEnd({ plannedDurationMs }, lastSample, { t, formatDuration }) {
  if (!lastSample) {
    return t("pointResult:coverage.empty");
  }
  if (lastSample.offsetMs >= plannedDurationMs) {
    return null;
  }
  return t("pointResult:coverage.endedEarly", {
    elapsed: formatDuration(Math.floor(lastSample.offsetMs / 1000)),
    planned: formatDuration(plannedDurationMs / 1000),
  });
}

/** States what a timed run lacks: its end, or the time in its gaps. Returns "" for a complete run. */
export function describeCoverage(recording, lastSample, localizer) {
  const { gaps } = recording;
  const gapDurationMs = gaps.reduce((totalMs, gap) => totalMs + gap.endMs - gap.startMs, 0);
  const gapValues = { count: gaps.length, duration: localizer.formatDuration(gapDurationMs / 1000) };
  return joinParts(
    [
      describeEnd(recording, lastSample, localizer),
      gaps.length > 0 && localizer.t("pointResult:coverage.gaps", gapValues),
    ],
    "\n",
  );
}

function describeSource(recordings, localizer, currentDate) {
  const { t } = localizer;
  const [{ source, device, startedAt }] = recordings;
  const count = recordings.reduce((totalCount, { statistics }) => totalCount + (statistics?.sampleCount ?? 0), 0);
  const usageText = joinParts([
    t(`pointResult:source.${source}Count`, { count }),
    formatRecentDate(startedAt, localizer, currentDate),
  ]);
  if (!device) {
    return { icon: SOURCE_ICONS[source], title: t("pointResult:source.manual"), subtitle: usageText };
  }
  const { name, channel, ...identity } = device;
  return {
    icon: SOURCE_ICONS[source],
    title: describeDevice({ name, channel }, localizer),
    subtitle: joinParts([usageText, describeDevice(identity, localizer)], "\n"),
  };
}

/** Returns `{ icon, title, subtitle }` for each probe that supplied `recordings`, and for the manual values. */
export function describeSources(recordings, localizer, currentDate) {
  const groups = groupItems(recordings, ({ device }) => device && `${device.id}/${device.channel?.probeNumber}`);
  return Array.from(groups.values(), (group) => describeSource(group, localizer, currentDate));
}
