import { memo, useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { ScreenList } from "../../../components/layout/ScreenList";
import { useStableCallback } from "../../../components/useStableCallback";
import { formatLocationPath } from "../../../domain/text";
import { useLocalizer } from "../../../locales/useLocalizer";
import { COLUMN_WIDTH_PT, GUTTER_PT } from "../../../theme/tokens";
import { mergeClasses } from "../../../utils/mergeClasses";
import { getProgressValues } from "../describeJob";
import { AreaTile } from "./AreaTile";
import { JobPointRow } from "./JobPointRow";
import { groupJobPointsByLevel } from "./overviewLevels";
import { createOverviewRows, TILE_GAP_PT } from "./overviewRows";
import { useScrollToArea } from "./useScrollToArea";

const CARD_PADDING_PT = 14;

const LevelProgressHeader = memo(function LevelProgressHeader({ level }) {
  const { t } = useLocalizer();

  return (
    <View className="flex-row items-center gap-3 px-3.5 pb-1.5 pt-3.5">
      <AppText role="heading" variant="row" numberOfLines={2} className="flex-1">
        {formatLocationPath(level.locationPath) || t("jobs:overview.rootLevel")}
      </AppText>
      <AppText variant="caption">{t("jobs:overview.progress", getProgressValues(level.outcomeCounts))}</AppText>
    </View>
  );
});

const TileRow = memo(function TileRow({ areas, columnCount, currentAreaId, onOpenArea }) {
  return (
    <View className="flex-row" style={{ paddingHorizontal: CARD_PADDING_PT - TILE_GAP_PT / 2 }}>
      {areas.map((area, columnIndex) => (
        // An id as key would remount the tiles each time that the list recycles this row.
        <View key={columnIndex} style={{ width: `${100 / columnCount}%`, padding: TILE_GAP_PT / 2 }}>
          <AreaTile area={area} isCurrent={area.id === currentAreaId} onPress={() => onOpenArea(area)} />
        </View>
      ))}
    </View>
  );
});

/** One card for each floor, with rows for its own points and tiles for its units or rooms. */
export function OverviewList({ jobPoints, outcomeFilter, currentAreaId, onOpenArea, onOpenPoint, ...listProps }) {
  const { t } = useLocalizer();
  const { width, fontScale } = useWindowDimensions();
  const stateLength = t("common:outcomeCount.skipped", { count: 1 }).length;
  const contentWidth = Math.min(width, COLUMN_WIDTH_PT) - 2 * (GUTTER_PT + CARD_PADDING_PT);
  const levels = useMemo(() => groupJobPointsByLevel(jobPoints), [jobPoints]);
  const rows = useMemo(
    () => createOverviewRows(levels, outcomeFilter, { contentWidth, fontScale, stateLength }),
    [levels, outcomeFilter, contentWidth, fontScale, stateLength],
  );
  const openArea = useStableCallback(onOpenArea);
  const scrollProps = useScrollToArea(rows, currentAreaId);

  function renderRow({ item: { type, isLast, level, jobPoint, areas, columnCount } }) {
    return (
      <View
        className={mergeClasses(
          "bg-surface",
          type === "header" && "rounded-t-card",
          isLast && "mb-3 rounded-b-card pb-2.5",
        )}
      >
        {type === "header" && <LevelProgressHeader level={level} />}
        {type === "point" && <JobPointRow jobPoint={jobPoint} onPress={() => onOpenPoint(jobPoint)} />}
        {type === "tiles" && (
          <TileRow areas={areas} columnCount={columnCount} currentAreaId={currentAreaId} onOpenArea={openArea} />
        )}
      </View>
    );
  }

  return (
    <ScreenList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      {...scrollProps}
      {...listProps}
    />
  );
}
