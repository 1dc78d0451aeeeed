import { useNavigation } from "@react-navigation/native";
import { useWindowDimensions } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { useSensorStore } from "../../state/AppContext";
import { useTheme } from "../../theme/ThemeScope";
import { mergeClasses } from "../../utils/mergeClasses";
import { formatBattery, selectCurrentBattery } from "./batteryLevel";
import { StatusMark } from "./StatusMark";

// Below this window width, at the default text size, a title leaves no space for both the name and the battery level.
const MIN_NAME_WINDOW_WIDTH_PT = 375;

/**
 * The connection status, as a button that opens the Sensor screen. `isCompact` prefers the battery level to the name,
 * and `prefersIcon` replaces the name or status text with an icon.
 */
export function SensorPill({ isCompact = false, prefersIcon = false }) {
  const { t } = useLocalizer();
  const { scheme } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const connectionStatus = useSensorStore((state) => state.connectionStatus);
  const deviceName = useSensorStore((state) => state.device?.name);
  const battery = useSensorStore(selectCurrentBattery);
  const statusText = t(`sensor:status.${connectionStatus}`);
  const title = connectionStatus === "connected" ? deviceName.split(" ")[0] : statusText;
  const hasIconOnly = prefersIcon && battery === null;
  const hasTitle = battery === null ? !hasIconOnly : !isCompact && width / fontScale >= MIN_NAME_WINDOW_WIDTH_PT;

  return (
    <Touchable
      aria-label={joinParts(
        [deviceName, statusText, battery !== null && t("sensor:device.battery", { battery })],
        ", ",
      )}
      className={mergeClasses(
        "min-h-12 shrink flex-row items-center gap-1.5 rounded-full px-3.5",
        isCompact ? "max-w-[136px]" : "max-w-[164px]",
        scheme === "dark" ? "bg-white/10" : "bg-surface",
      )}
      // The compact pill is in the runner, whose step is waiting for the sensor.
      onPress={() => navigation.navigate("Sensor", { returnOnConnect: isCompact })}
    >
      <StatusMark connectionStatus={connectionStatus} battery={battery} />
      {hasIconOnly && <Icon name="bluetooth" size={18} />}
      {hasTitle && (
        <AppText variant="label" numberOfLines={1} className="shrink">
          {title}
        </AppText>
      )}
      {battery !== null && (
        <AppText variant="label" tone={hasTitle ? "secondary" : "primary"} className="shrink-0">
          {formatBattery(battery)}
        </AppText>
      )}
    </Touchable>
  );
}
