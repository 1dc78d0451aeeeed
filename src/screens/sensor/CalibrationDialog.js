import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Button } from "../../components/Button";
import { CancelButton } from "../../components/dialogs/CancelButton";
import { Dialog } from "../../components/dialogs/Dialog";
import { Calendar } from "../../components/forms/Calendar";
import { useLocalizer } from "../../locales/useLocalizer";

/** Closes with `{ isoDate }`, which is null if the user removes the date. */
export function CalibrationDialog({ calibrationDate, onClose }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [today] = useState(() => new Date());
  const selectedDate = calibrationDate ? parseISO(calibrationDate) : undefined;

  const footer = (
    <>
      {calibrationDate && (
        <Button
          isCompact
          variant="tinted"
          label={t("sensor:calibration.remove")}
          onPress={() => onClose({ isoDate: null })}
        />
      )}
      <CancelButton onPress={onClose} />
    </>
  );

  return (
    <Dialog
      title={t("sensor:calibration.title")}
      message={t("sensor:calibration.message")}
      footer={footer}
      onDismiss={onClose}
    >
      <Calendar
        mode="single"
        localizer={localizer}
        initialMonth={selectedDate ?? today}
        date={selectedDate}
        maxDate={today}
        onChange={({ date }) => onClose({ isoDate: lightFormat(date, "yyyy-MM-dd") })}
      />
    </Dialog>
  );
}
