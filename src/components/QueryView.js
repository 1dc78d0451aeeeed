import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "./EmptyState";
import { ListCard } from "./ListCard";

const SKELETON_WIDTHS = ["62%", "44%", "54%"];

function LoadingState() {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("loading")} aria-busy>
      <ListCard>
        {SKELETON_WIDTHS.map((width) => (
          <View key={width} className="flex-row items-center gap-3 p-3.5">
            <View className="h-11 w-11 rounded-xl bg-field" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 rounded-full bg-field" style={{ width }} />
              <View className="h-2.5 w-1/3 rounded-full bg-field" />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

function ErrorState({ onRetry }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration="error"
      title={t("errors.loadTitle")}
      message={t("errors.loadMessage")}
      action={{ label: t("actions.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}

/** A screen that is closing keeps its last data, even if its record has just been deleted. */
export function hasQueryData(query) {
  return query.data !== undefined && !(query.isError && query.isEnabled);
}

/** Renders `children(data)` for a loaded query, and otherwise its loading or error state. */
export function QueryView({ query, className, children }) {
  if (hasQueryData(query)) {
    return children(query.data);
  }
  return <View className={className}>{query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState />}</View>;
}
