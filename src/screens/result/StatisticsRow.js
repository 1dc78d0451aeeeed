import { FigureRow } from "../../components/FigureRow";
import { useLocalizer } from "../../locales/useLocalizer";

const STATISTIC_NAMES = ["min", "mean", "max"];

/** Min, mean and max at the precision of `channel`. `statistics` is null without samples. */
export function StatisticsRow({ statistics, channel }) {
  const { t, formatNumber } = useLocalizer();
  const figures = STATISTIC_NAMES.map((name) => ({
    label: t(`common:statistic.${name}`),
    value: statistics ? formatNumber(statistics[name], channel.decimalCount) : "–",
  }));

  return <FigureRow figures={figures} />;
}
