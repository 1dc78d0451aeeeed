/** Returns the name of a preset, or the range's first and last day. */
export function describeDateRange({ presetId, startsAt, endsAt }, { t, formatDate }) {
  if (presetId) {
    return t(`archive:dateRange.presets.${presetId}`);
  }
  const firstDay = formatDate(startsAt, "medium");
  const lastDay = formatDate(endsAt, "medium");
  return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
}
