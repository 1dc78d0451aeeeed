import { useDeferredValue, useState } from "react";
import { ScrollView, View } from "react-native";
import { CancelButton } from "../../components/dialogs/CancelButton";
import { Dialog } from "../../components/dialogs/Dialog";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { NoMatchState } from "../../components/EmptyState";
import { SearchField } from "../../components/forms/SearchField";
import { SectionHeader } from "../../components/SectionHeader";
import { useLocalizer } from "../../locales/useLocalizer";
import { searchTemplates } from "../../procedures/searchTemplates";
import { ProcedureDetailsDialog } from "./ProcedureDetailsDialog";
import { ProcedureOption } from "./ProcedureOption";
import { TradeFilter } from "./TradeFilter";

function ProcedureList({ query, trade, selectedTemplateId, recentTemplateIds, onClearQuery, onSelect, onShowDetails }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const groups = searchTemplates({ query, recentTemplateIds }, localizer).filter(({ id }) => !trade || id === trade);

  return (
    <ScrollView
      key={trade}
      className="flex-1"
      contentContainerClassName="gap-4"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      {groups.length === 0 && <NoMatchState query={query} onClear={onClearQuery} />}
      {groups.map((group) => (
        <View key={group.id} className="gap-2">
          <SectionHeader className="px-1" title={t(`procedures:groups.${group.id}`)} />
          {group.templates.map((template) => (
            <ProcedureOption
              key={template.id}
              template={template}
              isSelected={template.id === selectedTemplateId}
              onSelect={() => onSelect(template)}
              onShowDetails={() => onShowDetails(template)}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

/** Closes with the chosen template. */
export function ProcedurePickerDialog({ onClose, ...listProps }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { openDialog } = useDialogs();
  const [query, setQuery] = useState("");
  const [trade, setTrade] = useState(null);
  const appliedQuery = useDeferredValue(query);
  const appliedTrade = useDeferredValue(trade);

  // A search covers all trades, so that a filter cannot hide its match.
  function changeQuery(text) {
    setQuery(text);
    setTrade(null);
  }

  async function showDetails(template) {
    if (await openDialog(ProcedureDetailsDialog, { template, isSelectable: true })) {
      onClose(template);
    }
  }

  return (
    <Dialog
      hasList
      title={t("procedures:picker.title")}
      footer={<CancelButton onPress={onClose} />}
      onDismiss={onClose}
    >
      <SearchField label={t("procedures:picker.search")} value={query} onChangeText={changeQuery} />
      {query === "" && <TradeFilter value={trade} onChange={setTrade} />}
      <ProcedureList
        {...listProps}
        query={appliedQuery}
        trade={appliedTrade}
        onClearQuery={() => setQuery("")}
        onSelect={onClose}
        onShowDetails={showDetails}
      />
    </Dialog>
  );
}
