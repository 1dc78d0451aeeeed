import { View } from "react-native";
import { NoMatchState } from "../../components/EmptyState";
import { SearchField } from "../../components/forms/SearchField";
import { IconButton } from "../../components/IconButton";
import { COLUMN_CLASSES } from "../../components/layout/ScreenFrame";
import { ScreenList } from "../../components/layout/ScreenList";
import { TabScreen } from "../../components/layout/TabScreen";
import { QueryView } from "../../components/QueryView";
import { useStableCallback } from "../../components/useStableCallback";
import { useLocalizer } from "../../locales/useLocalizer";
import { RecordEmptyState } from "./RecordEmptyState";
import { RecordRow } from "./RecordRow";
import { useRecordSearch } from "./useRecordSearch";

/** A tab with the searchable list of the records that `query` loads. */
export function RecordListScreen({ title, recordType, query, onOpen, onCreate }) {
  const { t } = useLocalizer();
  const { searchQuery, setSearchQuery, appliedQuery, matches } = useRecordSearch(query.data, recordType);
  const openRecord = useStableCallback(onOpen);
  const { keyPrefix } = recordType;
  const hasRecords = query.data?.length > 0;

  const createButton = (
    <IconButton icon="add" tone="white" className="bg-accentFill" label={t(`${keyPrefix}.create`)} onPress={onCreate} />
  );
  const emptyState = hasRecords ? (
    <NoMatchState query={appliedQuery} onClear={() => setSearchQuery("")} />
  ) : (
    <RecordEmptyState recordType={recordType} onCreate={onCreate} />
  );
  const renderRow = ({ item, index }) => (
    <RecordRow recordType={recordType} record={item} index={index} rowCount={matches.length} onSelect={openRecord} />
  );

  return (
    <TabScreen title={title} headerAction={hasRecords && createButton}>
      {hasRecords && (
        <View className={COLUMN_CLASSES}>
          <SearchField
            className="pb-2"
            label={t(`${keyPrefix}.search`)}
            value={searchQuery}
            onChangeText={setSearchQuery}
          />
        </View>
      )}
      <QueryView query={query} className={COLUMN_CLASSES}>
        {() => (
          <ScreenList
            data={matches}
            keyExtractor={(record) => record.id}
            renderItem={renderRow}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryView>
    </TabScreen>
  );
}
