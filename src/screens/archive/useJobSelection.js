import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { listFinishedJobIds } from "../../database/archive";
import { useAppContext } from "../../state/AppContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";

// This query grows with the archive, so it does not run while the user only browses.
function listMatchingIds(connection, archiveFilters, hasCheckedJobs) {
  return hasCheckedJobs ? listFinishedJobIds(connection, archiveFilters) : [];
}

/**
 * The selection among all jobs that match `archiveFilters`, loaded or not. A checked job that a filter hides does not
 * count, so an export never contains a report of a customer who is filtered out.
 */
export function useJobSelection(archiveFilters) {
  const { database } = useAppContext();
  const [checkedIds, setCheckedIds] = useState(() => new Set());
  const { data: matchingIds = [] } = useDatabaseQuery(listMatchingIds, [archiveFilters, checkedIds.size > 0], {
    placeholderData: keepPreviousData,
  });
  const jobIds = matchingIds.filter((jobId) => checkedIds.has(jobId));

  async function selectAll() {
    setCheckedIds(new Set(await database.read((connection) => listFinishedJobIds(connection, archiveFilters))));
  }

  function toggleJob({ id: jobId }) {
    setCheckedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(jobId)) {
        nextIds.add(jobId);
      }
      return nextIds;
    });
  }

  return {
    jobIds,
    matchCount: matchingIds.length,
    isActive: jobIds.length > 0,
    hasJob: (jobId) => checkedIds.has(jobId),
    toggleJob,
    selectAll,
    deselectAll: () => setCheckedIds(new Set()),
  };
}
