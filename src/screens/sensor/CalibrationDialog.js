import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Button } from "../../components/Button";
import { CancelButton } from "../../components/dialogs/CancelButton";
import { Dialog } from "../../components/dialogs/Dialog";
import { Calendar } from "../../components/forms/Calendar";
import { useLocalizer } from "../../locales/useLocalizer";
import { useSensorStore } from "../../state/AppContext";
import { useAction } from "../../state/useAction";

export function CalibrationDialog({ calibrationDate, onClose }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [today] = useState(() => new Date());
  const selectedDate = calibrationDate ? parseISO(calibrationDate) : undefined;
  const setCalibrationDate = useSensorStore((state) => state.setCalibrationDate);
  const saveAction = useAction(async (isoDate) => {
    await setCalibrationDate(isoDate);
    onClose();
  });

  const footer = (
    <>
      {calibrationDate && (
        <Button
          isCompact
          variant="tinted"
          label={t("sensor:calibration.remove")}
          onPress={() => saveAction.run(null)}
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
        onChange={({ date }) => saveAction.run(lightFormat(date, "yyyy-MM-dd"))}
      />
    </Dialog>
  );
}
