import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { CancelButton } from "../../components/dialogs/CancelButton";
import { Dialog } from "../../components/dialogs/Dialog";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { OptionCard } from "../../components/OptionCard";
import { Touchable } from "../../components/Touchable";
import { DATE_RANGE_PRESETS } from "../../domain/dateRanges";
import { useLocalizer } from "../../locales/useLocalizer";
import { mergeClasses } from "../../utils/mergeClasses";
import { CalendarRangeDialog } from "./CalendarRangeDialog";
import { describeDateRange } from "./describeDateRange";

function PresetButton({ label, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className={mergeClasses(
        "min-h-14 grow basis-2/5 justify-center rounded-control px-2",
        isSelected ? "bg-accentFill" : "bg-surface",
      )}
      onPress={onPress}
    >
      <AppText variant="row" tone={isSelected ? "white" : "primary"} className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}

/** Closes with a date range, which has a `presetId` unless it was chosen on the calendar. */
export function DateRangeDialog({ dateRange, onClose }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { openDialog } = useDialogs();
  const calendarRange = dateRange?.presetId ? null : dateRange;

  async function chooseOnCalendar() {
    const chosenRange = await openDialog(CalendarRangeDialog, { initialRange: calendarRange });
    if (chosenRange) {
      onClose(chosenRange);
    }
  }

  return (
    <Dialog
      icon="calendar"
      title={t("archive:dateRange.title")}
      message={t("archive:dateRange.message")}
      footer={<CancelButton onPress={onClose} />}
      onDismiss={onClose}
    >
      <View role="radiogroup" aria-label={t("archive:dateRange.title")} className="flex-row flex-wrap gap-2.5">
        {Object.entries(DATE_RANGE_PRESETS).map(([presetId, createRange]) => (
          <PresetButton
            key={presetId}
            label={describeDateRange({ presetId }, localizer)}
            isSelected={presetId === dateRange?.presetId}
            onPress={() => onClose({ presetId, ...createRange(new Date()) })}
          />
        ))}
      </View>
      <OptionCard
        icon="calendar-number"
        title={t("archive:dateRange.custom")}
        subtitle={calendarRange ? describeDateRange(calendarRange, localizer) : t("archive:dateRange.customDetail")}
        onPress={chooseOnCalendar}
      />
    </Dialog>
  );
}
