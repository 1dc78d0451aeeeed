import { addMonths } from "date-fns/addMonths";
import { useDeferredValue, useState } from "react";
import { View } from "react-native";
import DateTimePicker from "react-native-ui-datepicker";
import fontFamilies from "../../theme/fontFamilies.json";
import { useTheme } from "../../theme/ThemeScope";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";

const DAY_SIZE_PT = 48;
const WEEKDAYS_HEIGHT_PT = 28;
const MAX_WEEK_COUNT = 6;

function createCalendarStyles(colors) {
  return {
    weekday_label: { fontFamily: fontFamilies.semibold, fontSize: 13, color: colors.secondary },
    day: { borderRadius: 14, minHeight: DAY_SIZE_PT },
    day_label: { fontFamily: fontFamilies.semibold, fontSize: 15, color: colors.primary },
    today_label: { fontFamily: fontFamilies.extrabold, color: colors.accent },
    selected: { backgroundColor: colors.accentFill },
    selected_label: { color: colors.white },
    range_fill: { backgroundColor: colors.accentTint },
    range_middle: { backgroundColor: "transparent" },
    range_middle_label: { color: colors.accent },
    disabled: { opacity: 0.35 },
  };
}

/**
 * A month view for the content of a Dialog, whose padding it overlaps so that seven 48 pt days fit a 360 pt screen.
 * It takes the props of react-native-ui-datepicker, whose own header has English-only accessibility labels.
 */
export function Calendar({ localizer, initialMonth, ...pickerProps }) {
  const { t, language, formatDate } = localizer;
  const { colors } = useTheme();
  const [month, setMonth] = useState(initialMonth);
  const pickerMonth = useDeferredValue(month);

  const renderStepButton = (labelKey, icon, monthCount) => (
    <IconButton
      icon={icon}
      label={t(`common:calendar.${labelKey}`)}
      onPress={() => setMonth(addMonths(month, monthCount))}
    />
  );

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-1">
        {renderStepButton("previousYear", "play-back-outline", -12)}
        {renderStepButton("previousMonth", "chevron-back", -1)}
        <AppText variant="row" className="flex-1 text-center">
          {formatDate(month, "monthYear")}
        </AppText>
        {renderStepButton("nextMonth", "chevron-forward", 1)}
        {renderStepButton("nextYear", "play-forward-outline", 12)}
      </View>
      <View className="-mx-3.5">
        <DateTimePicker
          hideHeader
          locale={language}
          firstDayOfWeek={1}
          month={pickerMonth.getMonth()}
          year={pickerMonth.getFullYear()}
          weekdaysHeight={WEEKDAYS_HEIGHT_PT}
          containerHeight={WEEKDAYS_HEIGHT_PT + MAX_WEEK_COUNT * DAY_SIZE_PT}
          styles={createCalendarStyles(colors)}
          {...pickerProps}
        />
      </View>
    </View>
  );
}
