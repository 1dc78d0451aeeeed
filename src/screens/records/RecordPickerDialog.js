import { FlashList } from "@shopify/flash-list";
import { Button } from "../../components/Button";
import { CancelButton } from "../../components/dialogs/CancelButton";
import { Dialog } from "../../components/dialogs/Dialog";
import { DialogButtonRow } from "../../components/dialogs/DialogButtonRow";
import { NoMatchState } from "../../components/EmptyState";
import { SearchField } from "../../components/forms/SearchField";
import { QueryView } from "../../components/QueryView";
import { SelectionMark } from "../../components/SelectionMark";
import { useLocalizer } from "../../locales/useLocalizer";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { RecordEmptyState } from "./RecordEmptyState";
import { RecordRow } from "./RecordRow";
import { useRecordSearch } from "./useRecordSearch";

/**
 * Closes with one of the records that `listRecords(connection)` returns. The optional `createRecord(initialName)`
 * resolves to a new record, or to null if the user cancels.
 */
export function RecordPickerDialog({ title, recordType, listRecords, selectedId, createRecord, onClose }) {
  const { t } = useLocalizer();
  const query = useDatabaseQuery(listRecords);
  const { searchQuery, setSearchQuery, appliedQuery, matches } = useRecordSearch(query.data, recordType);
  const { keyPrefix } = recordType;
  const isEmpty = query.data?.length === 0;

  async function selectNewRecord() {
    const record = await createRecord(searchQuery.trim());
    if (record) {
      onClose(record);
    }
  }

  const footer = (
    <DialogButtonRow>
      <CancelButton className="grow" onPress={onClose} />
      {createRecord && <Button className="grow" isCompact label={t(`${keyPrefix}.create`)} onPress={selectNewRecord} />}
    </DialogButtonRow>
  );
  const emptyState = isEmpty ? (
    <RecordEmptyState recordType={recordType} />
  ) : (
    <NoMatchState query={appliedQuery} onClear={() => setSearchQuery("")} />
  );
  const renderRow = ({ item, index }) => (
    <RecordRow
      recordType={recordType}
      record={item}
      index={index}
      rowCount={matches.length}
      trailing={item.id === selectedId ? <SelectionMark isSelected /> : undefined}
      onSelect={onClose}
    />
  );

  return (
    <Dialog hasList title={title} footer={footer} onDismiss={onClose}>
      {!isEmpty && <SearchField label={t(`${keyPrefix}.search`)} value={searchQuery} onChangeText={setSearchQuery} />}
      <QueryView query={query}>
        {() => (
          <FlashList
            data={matches}
            keyExtractor={(record) => String(record.id)}
            renderItem={renderRow}
            ListEmptyComponent={emptyState}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
          />
        )}
      </QueryView>
    </Dialog>
  );
}
