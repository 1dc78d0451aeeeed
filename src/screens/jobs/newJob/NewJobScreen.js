import { View } from "react-native";
import { Button } from "../../../components/Button";
import { FieldError } from "../../../components/forms/FieldFrame";
import { QueryScreen, StackScreen } from "../../../components/layout/StackScreen";
import { QueryView } from "../../../components/QueryView";
import { SectionHeader } from "../../../components/SectionHeader";
import { getNewJobDefaults } from "../../../database/newJobDefaults";
import { countItemsByKind } from "../../../domain/structureTree";
import { useLocalizer } from "../../../locales/useLocalizer";
import { useDatabaseQuery } from "../../../state/useDatabaseQuery";
import { NewJobFields } from "./NewJobFields";
import { NoPointsState } from "./NoPointsState";
import { SelectionTree } from "./SelectionTree";
import { useNewJobForm } from "./useNewJobForm";

function NewJobForm({ defaultValues }) {
  const { t } = useLocalizer();
  const form = useNewJobForm(defaultValues);
  const pointCount = countItemsByKind(form.rows).point;
  const selectedCount = form.selectedPoints.length;
  const selectionAction =
    selectedCount === pointCount
      ? { label: t("jobs:newJob.deselectAll"), onPress: form.deselectAll }
      : { label: t("jobs:newJob.selectAll"), onPress: form.selectAll };

  const header = (
    <View className="gap-3 pb-3">
      <NewJobFields control={form.control} />
      {pointCount > 0 && <SectionHeader title={t("jobs:newJob.points")} action={selectionAction} />}
    </View>
  );
  const footer = (
    <>
      {form.hasSelectionError && <FieldError message={t("jobs:newJob.pointsRequired")} />}
      <Button label={t("jobs:newJob.create")} isBusy={form.isCreating} onPress={form.createJob} />
    </>
  );

  return (
    <StackScreen
      title={t("jobs:newJob.title")}
      subtitle={
        pointCount > 0 ? t("jobs:newJob.selection", { selectedCount, count: pointCount }) : t("jobs:newJob.subtitle")
      }
      footer={footer}
    >
      <SelectionTree
        rows={form.rows}
        selectedPoints={form.selectedPoints}
        onToggleBranch={form.toggleSelection}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryView query={form.rowsQuery}>{() => <NoPointsState buildingId={form.buildingId} />}</QueryView>
        }
      />
    </StackScreen>
  );
}

export function NewJobScreen({ route }) {
  const { t } = useLocalizer();
  const query = useDatabaseQuery(getNewJobDefaults, [route.params ?? {}]);

  return (
    <QueryScreen query={query} title={t("jobs:newJob.title")}>
      {(defaultValues) => <NewJobForm defaultValues={defaultValues} />}
    </QueryScreen>
  );
}
