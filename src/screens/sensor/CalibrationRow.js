import { useDialogs } from "../../components/dialogs/useDialogs";
import { IconTile } from "../../components/IconTile";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { useLocalizer } from "../../locales/useLocalizer";
import { useSensorStore } from "../../state/AppContext";
import { useAction } from "../../state/useAction";
import { CalibrationDialog } from "./CalibrationDialog";

export function CalibrationRow({ calibrationDate }) {
  const { t, formatCalendarDate } = useLocalizer();
  const { openDialog } = useDialogs();
  const saveAction = useAction(useSensorStore((state) => state.setCalibrationDate));

  async function editDate() {
    const choice = await openDialog(CalibrationDialog, { calibrationDate });
    if (choice) {
      await saveAction.run(choice.isoDate);
    }
  }

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="ribbon" />}
        title={t("sensor:calibration.title")}
        subtitle={calibrationDate ? formatCalendarDate(calibrationDate) : t("sensor:calibration.empty")}
        isBusy={saveAction.isRunning}
        onPress={editDate}
      />
    </ListCard>
  );
}
