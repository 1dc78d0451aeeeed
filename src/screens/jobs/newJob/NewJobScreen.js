import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { FieldError } from "../../../components/forms/FieldFrame";
import { QueryScreen } from "../../../components/layout/QueryScreen";
import { StackScreen } from "../../../components/layout/StackScreen";
import { QueryView } from "../../../components/QueryView";
import { SectionHeader } from "../../../components/SectionHeader";
import { getNewJobDefaults } from "../../../database/newJobDefaults";
import { countItemsByKind } from "../../../domain/structureTree";
import { useLocalizer } from "../../../locales/useLocalizer";
import { useDatabaseQuery } from "../../../state/useDatabaseQuery";
import { NewJobFields } from "./NewJobFields";
import { SelectionTree } from "./SelectionTree";
import { useNewJobForm } from "./useNewJobForm";

function NewJobAction({ form, pointCount }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { buildingId } = form;

  if (buildingId && form.rowsQuery.isSuccess && pointCount === 0) {
    return (
      <Button
        label={t("jobs:newJob.noPoints.action")}
        onPress={() => navigation.navigate("Building", { buildingId })}
      />
    );
  }
  return (
    <>
      {form.hasSelectionError && <FieldError message={t("jobs:newJob.pointsRequired")} />}
      <Button label={t("jobs:newJob.create")} isBusy={form.isCreating} onPress={form.createJob} />
    </>
  );
}

function NewJobForm({ defaultValues }) {
  const { t } = useLocalizer();
  const form = useNewJobForm(defaultValues);
  const pointCount = countItemsByKind(form.rows).point;
  // The checkboxes change before the texts above the list.
  const selectedCount = useDeferredValue(form.selectedPoints.length);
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
  const emptyTextKey = form.buildingId ? "jobs:newJob.noPoints" : "jobs:newJob.noBuilding";
  const renderEmptyState = () => (
    <EmptyState
      className="py-0"
      illustration="buildings"
      title={t(`${emptyTextKey}.title`)}
      message={t(`${emptyTextKey}.message`)}
    />
  );

  return (
    <StackScreen
      title={t("jobs:newJob.title")}
      subtitle={
        pointCount > 0 ? t("jobs:newJob.selection", { selectedCount, count: pointCount }) : t("jobs:newJob.subtitle")
      }
      footer={<NewJobAction form={form} pointCount={pointCount} />}
    >
      <SelectionTree
        rows={form.rows}
        selectedPoints={form.selectedPoints}
        onToggleBranch={form.toggleSelection}
        header={header}
        emptyState={pointCount === 0 ? <QueryView query={form.rowsQuery}>{renderEmptyState}</QueryView> : null}
      />
    </StackScreen>
  );
}

export function NewJobScreen({ route }) {
  const { t } = useLocalizer();
  // Returning from the Building screen changes the route's parameters, which must not reset the form.
  const [initialParams] = useState(route.params ?? {});
  const query = useDatabaseQuery(getNewJobDefaults, [initialParams]);

  return (
    <QueryScreen query={query} title={t("jobs:newJob.title")}>
      {(defaultValues) => <NewJobForm defaultValues={defaultValues} />}
    </QueryScreen>
  );
}
