import { useDeferredValue, useRef, useState } from "react";
import { View } from "react-native";
import { SearchField } from "../../components/forms/SearchField";
import { COLUMN_CLASSES } from "../../components/layout/ScreenFrame";
import { TabScreen } from "../../components/layout/TabScreen";
import { useIsShortWindow } from "../../components/layout/useIsShortWindow";
import { QueryView } from "../../components/QueryView";
import { listFinishedJobs } from "../../database/archive";
import { useLocalizer } from "../../locales/useLocalizer";
import { usePagedDatabaseQuery } from "../../state/useDatabaseQuery";
import { ArchiveEmptyState } from "./ArchiveEmptyState";
import { ArchiveList } from "./ArchiveList";
import { ExportPanel } from "./ExportPanel";
import { FilterBar } from "./FilterBar";
import { SelectAllButton } from "./SelectAllButton";
import { SelectionPanel } from "./SelectionPanel";
import { useExport } from "./useExport";
import { useJobSelection } from "./useJobSelection";

const NO_FILTERS = { query: "", customer: null, building: null, dateRange: null };

/** A new selection replaces a completed export, but not a running one. */
function useFooter(selection) {
  const { t } = useLocalizer();
  const { exportJobs, isRunning, completedExport } = useExport(
    () => ({ jobIds: selection.jobIds, title: t("archive:export.fileTitle") }),
    { onExported: selection.deselectAll },
  );

  if (selection.isActive && !isRunning) {
    return <SelectionPanel selection={selection} onExport={exportJobs} />;
  }
  return isRunning || completedExport ? <ExportPanel /> : null;
}

export function ArchiveScreen() {
  const { t } = useLocalizer();
  const listRef = useRef(null);
  const [filters, setFilters] = useState(NO_FILTERS);
  const { customer, building, dateRange } = filters;
  const query = useDeferredValue(filters.query);
  const archiveFilters = { query, customerId: customer?.id, buildingId: building?.id, dateRange };
  const jobsQuery = usePagedDatabaseQuery(listFinishedJobs, archiveFilters);
  const { fetchNextPage } = jobsQuery;
  const selection = useJobSelection(archiveFilters);
  const footer = useFooter(selection);
  const hasJobs = jobsQuery.data?.length > 0;
  // Placeholder data is the result of the previous filters.
  const isFiltered = Object.values(archiveFilters).some(Boolean) || jobsQuery.isPlaceholderData;
  // In a short window the filters and a footer together would leave no row visible.
  const areFiltersHidden = useIsShortWindow() && footer !== null;

  function changeFilters(changes) {
    setFilters((previousFilters) => ({ ...previousFilters, ...changes }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <TabScreen
      title={t("common:tabs.Archive")}
      headerAction={hasJobs && <SelectAllButton selection={selection} />}
      footer={footer}
    >
      {(hasJobs || isFiltered) && !areFiltersHidden && (
        <View className={COLUMN_CLASSES}>
          <SearchField
            className="mb-2"
            label={t("archive:search")}
            value={filters.query}
            onChangeText={(text) => changeFilters({ query: text })}
          />
          <FilterBar filters={filters} onChange={changeFilters} />
        </View>
      )}
      <QueryView query={jobsQuery} className={COLUMN_CLASSES}>
        {(jobs) => (
          <ArchiveList
            ref={listRef}
            jobs={jobs}
            selection={selection}
            onEndReached={() => fetchNextPage({ cancelRefetch: false })}
            ListEmptyComponent={
              <ArchiveEmptyState isFiltered={isFiltered} onClearFilters={() => changeFilters(NO_FILTERS)} />
            }
          />
        )}
      </QueryView>
    </TabScreen>
  );
}
