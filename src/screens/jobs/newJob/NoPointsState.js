import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../../components/EmptyState";
import { useLocalizer } from "../../../locales/useLocalizer";

/** Stands in for the tree while no building is chosen (`buildingId` is null) or the building has no points. */
export function NoPointsState({ buildingId }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const textKey = buildingId ? "jobs:newJob.noPoints" : "jobs:newJob.noBuilding";
  const planAction = {
    label: t("jobs:newJob.noPoints.action"),
    variant: "tinted",
    onPress: () => navigation.navigate("Building", { buildingId }),
  };

  return (
    <EmptyState
      className="py-0"
      illustration="buildings"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={buildingId ? planAction : null}
    />
  );
}
