import { useState } from "react";
import { View } from "react-native";
import { SearchField } from "../../components/forms/SearchField";
import { COLUMN_CLASSES } from "../../components/layout/ScreenFrame";
import { ScreenScrollView } from "../../components/layout/ScreenScrollView";
import { TabScreen } from "../../components/layout/TabScreen";
import { useLocalizer } from "../../locales/useLocalizer";
import { SearchResults } from "./SearchResults";
import { TopicList } from "./TopicList";

export function SupportScreen() {
  const { t } = useLocalizer();
  const [query, setQuery] = useState("");

  return (
    <TabScreen title={t("common:tabs.Support")}>
      <View className={COLUMN_CLASSES}>
        <SearchField className="mb-2" label={t("support:search")} value={query} onChangeText={setQuery} />
      </View>
      <ScreenScrollView keyboardDismissMode="on-drag">
        {query.trim() === "" ? <TopicList /> : <SearchResults query={query} onClear={() => setQuery("")} />}
      </ScreenScrollView>
    </TabScreen>
  );
}
