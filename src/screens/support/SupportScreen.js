import { memo, useDeferredValue, useState } from "react";
import { View } from "react-native";
import { SearchField } from "../../components/forms/SearchField";
import { COLUMN_CLASSES } from "../../components/layout/ScreenFrame";
import { ScreenScrollView } from "../../components/layout/ScreenScrollView";
import { TabScreen } from "../../components/layout/TabScreen";
import { useLocalizer } from "../../locales/useLocalizer";
import { SearchResults } from "./SearchResults";
import { TopicList } from "./TopicList";

const HelpContent = memo(function HelpContent({ query, onQueryChange }) {
  return query.trim() === "" ? <TopicList /> : <SearchResults query={query} onClear={() => onQueryChange("")} />;
});

export function SupportScreen() {
  const { t } = useLocalizer();
  const [query, setQuery] = useState("");
  const appliedQuery = useDeferredValue(query);

  return (
    <TabScreen title={t("common:tabs.Support")}>
      <View className={COLUMN_CLASSES}>
        <SearchField className="mb-2" label={t("support:search")} value={query} onChangeText={setQuery} />
      </View>
      <ScreenScrollView keyboardDismissMode="on-drag">
        <HelpContent query={appliedQuery} onQueryChange={setQuery} />
      </ScreenScrollView>
    </TabScreen>
  );
}
