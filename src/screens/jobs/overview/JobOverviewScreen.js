import { useDeferredValue, useState } from "react";
import { useDialogs } from "../../../components/dialogs/useDialogs";
import { EmptyState } from "../../../components/EmptyState";
import { QueryScreen } from "../../../components/layout/QueryScreen";
import { StackScreen } from "../../../components/layout/StackScreen";
import { MenuButton } from "../../../components/MenuButton";
import { getJobOverview } from "../../../database/jobLists";
import { getArea } from "../../../domain/jobAreas";
import { isJobFinished } from "../../../domain/jobStatus";
import { joinParts } from "../../../domain/text";
import { useLocalizer } from "../../../locales/useLocalizer";
import { useAction } from "../../../state/useAction";
import { useDatabaseQuery } from "../../../state/useDatabaseQuery";
import { describePointCount } from "../describeJob";
import { QuickJobCard } from "../QuickJobCard";
import { useAddPointHere } from "../useAddPointHere";
import { useJobMenu } from "../useJobMenu";
import { useJobNavigation } from "../useJobNavigation";
import { AreaDialog } from "./AreaDialog";
import { OverviewAction } from "./OverviewAction";
import { OverviewHeader } from "./OverviewHeader";
import { OverviewList } from "./OverviewList";

function JobOverview({ job, jobPoints, resumePoint }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { openDialog } = useDialogs();
  const { openJobPoint } = useJobNavigation();
  const openMenu = useJobMenu(job);
  const addPointHere = useAddPointHere();
  const [selectedFilter, setSelectedFilter] = useState("all");
  const outcomeFilter = useDeferredValue(selectedFilter);

  const areaAction = useAction(async (area) => {
    const jobPoint = await openDialog(AreaDialog, { job, area });
    if (jobPoint) {
      openJobPoint(jobPoint);
    }
  });

  const addPoint = () => addPointHere({ jobId: job.id, locationPath: resumePoint?.locationPath ?? [] });
  const menuActions = isJobFinished(job)
    ? []
    : [{ icon: "add-circle", title: t("jobs:menu.addPoint"), onSelect: addPoint }];
  const emptyAction =
    outcomeFilter === "all"
      ? { label: t("jobs:menu.addPoint"), icon: "add", onPress: addPoint }
      : { label: t("jobs:overview.showAll"), variant: "tinted", onPress: () => setSelectedFilter("all") };

  return (
    <StackScreen
      title={job.title}
      subtitle={joinParts([job.customerName, job.location, describePointCount(job.outcomeCounts, localizer)])}
      headerAction={<MenuButton onPress={() => openMenu(menuActions)} />}
      footer={jobPoints.length > 0 && <OverviewAction job={job} resumePoint={resumePoint} />}
    >
      <OverviewList
        jobPoints={jobPoints}
        outcomeFilter={outcomeFilter}
        currentAreaId={resumePoint && getArea(resumePoint)?.id}
        onOpenArea={areaAction.run}
        onOpenPoint={openJobPoint}
        ListHeaderComponent={
          <OverviewHeader job={job} outcomeFilter={selectedFilter} onFilterChange={setSelectedFilter} />
        }
        ListFooterComponent={job.mode === "quick" ? <QuickJobCard job={job} onAddPoint={addPoint} /> : null}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t(`jobs:overview.empty.${outcomeFilter}.title`)}
            message={t(`jobs:overview.empty.${outcomeFilter}.message`)}
            action={emptyAction}
          />
        }
      />
    </StackScreen>
  );
}

export function JobOverviewScreen({ route }) {
  const { t } = useLocalizer();
  // Comparing thousands of reloaded rows with the previous ones takes longer than rendering the visible ones.
  const query = useDatabaseQuery(getJobOverview, [route.params.jobId], { structuralSharing: false });

  return (
    <QueryScreen query={query} title={t("jobs:overview.title")}>
      {(overview) => <JobOverview {...overview} />}
    </QueryScreen>
  );
}
