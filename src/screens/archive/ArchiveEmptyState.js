import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../components/EmptyState";
import { useLocalizer } from "../../locales/useLocalizer";

export function ArchiveEmptyState({ isFiltered, onClearFilters }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();

  if (isFiltered) {
    return (
      <EmptyState
        illustration="search"
        title={t("archive:noMatch.title")}
        message={t("archive:noMatch.message")}
        action={{ label: t("archive:noMatch.action"), variant: "tinted", onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      illustration="reports"
      title={t("archive:empty.title")}
      message={t("archive:empty.message")}
      action={{
        label: t("archive:empty.action"),
        icon: "flash",
        onPress: () => navigation.navigate("QuickMeasurement"),
      }}
    />
  );
}
