import { useDeferredValue, useState } from "react";
import { View } from "react-native";
import { EmptyState } from "../../components/EmptyState";
import { COLUMN_CLASSES } from "../../components/layout/ScreenFrame";
import { ScreenList } from "../../components/layout/ScreenList";
import { StackScreen } from "../../components/layout/StackScreen";
import { CardSegment } from "../../components/ListCard";
import { QueryView } from "../../components/QueryView";
import { SegmentedControl } from "../../components/SegmentedControl";
import { listJobs } from "../../database/jobLists";
import { useLocalizer } from "../../locales/useLocalizer";
import { useCurrentDate } from "../../state/useCurrentDate";
import { usePagedDatabaseQuery } from "../../state/useDatabaseQuery";
import { mergeClasses } from "../../utils/mergeClasses";
import { JobRow } from "./JobRow";
import { useJobNavigation } from "./useJobNavigation";

const STATUS_FILTERS = ["all", "open", "finished"];

export function JobListScreen({ navigation }) {
  const { t } = useLocalizer();
  const { openJob } = useJobNavigation();
  const currentDate = useCurrentDate();
  const [selectedFilter, setSelectedFilter] = useState("all");
  const statusFilter = useDeferredValue(selectedFilter);
  const query = usePagedDatabaseQuery(listJobs, { statusFilter });
  const { fetchNextPage } = query;

  const emptyState = (
    <EmptyState
      illustration="reports"
      title={t(`jobs:list.empty.${statusFilter}`)}
      message={t("jobs:list.empty.message")}
      action={{ label: t("jobs:newJob.title"), icon: "add", onPress: () => navigation.navigate("NewJob") }}
    />
  );

  return (
    <StackScreen title={t("jobs:list.title")} subtitle={t("jobs:list.subtitle")}>
      <View className={mergeClasses(COLUMN_CLASSES, "pb-2 pt-1")}>
        <SegmentedControl
          label={t("jobs:list.filter")}
          options={STATUS_FILTERS.map((value) => ({ value, label: t(`jobs:list.filters.${value}`) }))}
          value={selectedFilter}
          onChange={setSelectedFilter}
        />
      </View>
      <QueryView query={query} className={COLUMN_CLASSES}>
        {(jobs) => (
          <ScreenList
            key={statusFilter}
            data={jobs}
            keyExtractor={(job) => job.id}
            renderItem={({ item: job, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === jobs.length - 1}>
                <JobRow job={job} currentDate={currentDate} onPress={() => openJob(job)} />
              </CardSegment>
            )}
            ListEmptyComponent={emptyState}
            onEndReached={() => fetchNextPage({ cancelRefetch: false })}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
