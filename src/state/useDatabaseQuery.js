import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useId } from "react";
import { useAppContext } from "./AppContext";

const PAGE_SIZE = 40;

function isOutdated(query) {
  return query.isStaleByTime(Infinity);
}

function useQueryScope(parameters) {
  // Each hook instance has its own key, so a new screen never starts from another screen's outdated rows.
  const scopeId = useId();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  // useIsFocused would re-render the whole covered screen before the first frame of the next one.
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries({ queryKey: [scopeId], predicate: isOutdated }, { cancelRefetch: false });
    }, [queryClient, scopeId]),
  );

  return { queryKey: [scopeId, ...parameters], enabled: () => navigation.isFocused() };
}

/**
 * Reads `operation(connection, ...parameters)`, again after every write. A screen that is covered by another one
 * reloads only when it is shown again. `options` are those of React Query.
 */
export function useDatabaseQuery(operation, parameters = [], options = {}) {
  const { database } = useAppContext();

  return useQuery({
    ...useQueryScope(parameters),
    queryFn: () => database.read((connection) => operation(connection, ...parameters)),
    ...options,
  });
}

function flattenPages({ pages }) {
  return pages.flat();
}

/**
 * Reads a list in pages from `operation(connection, { ...filters, afterRow, limit })`, where `afterRow` is the last
 * row of the previous page or null. `data` holds all rows loaded so far.
 */
export function usePagedDatabaseQuery(operation, filters = {}) {
  const { database } = useAppContext();

  return useInfiniteQuery({
    ...useQueryScope([filters]),
    queryFn: ({ pageParam }) =>
      database.read((connection) => operation(connection, { ...filters, afterRow: pageParam, limit: PAGE_SIZE })),
    initialPageParam: null,
    getNextPageParam: (rows) => (rows.length === PAGE_SIZE ? rows.at(-1) : undefined),
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}
