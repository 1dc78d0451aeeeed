import { useDialogs } from "../../components/dialogs/useDialogs";
import { IconTile } from "../../components/IconTile";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { useLocalizer } from "../../locales/useLocalizer";
import { CalibrationDialog } from "./CalibrationDialog";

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
