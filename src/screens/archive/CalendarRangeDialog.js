import { useState } from "react";
import { Button } from "../../components/Button";
import { CancelButton } from "../../components/dialogs/CancelButton";
import { Dialog } from "../../components/dialogs/Dialog";
import { DialogButtonRow } from "../../components/dialogs/DialogButtonRow";
import { Calendar } from "../../components/forms/Calendar";
import { createDateRange } from "../../domain/dateRanges";
import { useLocalizer } from "../../locales/useLocalizer";
import { describeDateRange } from "./describeDateRange";

function describeSelection({ startDate, endDate }, localizer) {
  if (!startDate) {
    return localizer.t("archive:dateRange.firstDayHint");
  }
  if (!endDate) {
    return localizer.t("archive:dateRange.lastDayHint", { firstDay: localizer.formatDate(startDate, "medium") });
  }
  return describeDateRange(createDateRange(startDate, endDate), localizer);
}

/** Closes with the date range of the two tapped days, or of the only one. */
export function CalendarRangeDialog({ initialRange, onClose }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [selection, setSelection] = useState(
    initialRange ? { startDate: new Date(initialRange.startsAt), endDate: new Date(initialRange.endsAt) } : {},
  );
  const { startDate, endDate } = selection;

  const footer = (
    <DialogButtonRow>
      <CancelButton className="grow" isCompact={false} onPress={onClose} />
      <Button
        className="grow"
        label={t("archive:dateRange.apply")}
        disabled={!startDate}
        onPress={() => onClose(createDateRange(startDate, endDate ?? startDate))}
      />
    </DialogButtonRow>
  );

  return (
    <Dialog
      title={t("archive:dateRange.custom")}
      message={describeSelection(selection, localizer)}
      footer={footer}
      onDismiss={onClose}
    >
      <Calendar
        localizer={localizer}
        initialMonth={startDate ?? new Date()}
        mode="range"
        allowRangeReset
        startDate={startDate}
        endDate={endDate}
        onChange={setSelection}
      />
    </Dialog>
  );
}
