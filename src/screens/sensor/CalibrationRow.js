import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Button } from "../../components/Button";
import { CancelButton } from "../../components/dialogs/CancelButton";
import { Dialog } from "../../components/dialogs/Dialog";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { Calendar } from "../../components/forms/Calendar";
import { IconTile } from "../../components/IconTile";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { useLocalizer } from "../../locales/useLocalizer";
import { useSensorStore } from "../../state/AppContext";
import { useAction } from "../../state/useAction";

function CalibrationDialog({ calibrationDate, onClose }) {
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

export function CalibrationRow({ calibrationDate }) {
  const { t, formatCalendarDate } = useLocalizer();
  const { openDialog } = useDialogs();

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="ribbon" />}
        title={t("sensor:calibration.title")}
        subtitle={calibrationDate ? formatCalendarDate(calibrationDate) : t("sensor:calibration.empty")}
        onPress={() => openDialog(CalibrationDialog, { calibrationDate })}
      />
    </ListCard>
  );
}
