import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/Touchable";
import { joinParts } from "../../domain/text";
import { useSensorStore } from "../../state/AppContext";
import { useTheme } from "../../theme/ThemeScope";
import { mergeClasses } from "../../utils/mergeClasses";
import { formatBattery, selectCurrentBattery } from "./sensorAppearance";
import { StatusMark } from "./StatusMark";

/** The connection status, as a button that opens the Sensor screen. `isCompact` omits the name beside a battery level. */
export function SensorPill({ isCompact = false }) {
  const { t } = useTranslation("sensor");
  const { scheme } = useTheme();
  const navigation = useNavigation();
  const connectionStatus = useSensorStore((state) => state.connectionStatus);
  const deviceName = useSensorStore((state) => state.device?.name);
  const battery = useSensorStore(selectCurrentBattery);
  const statusText = t(`status.${connectionStatus}`);
  const title = connectionStatus === "connected" ? deviceName.split(" ")[0] : statusText;
  const hasTitle = !isCompact || battery === null;

  return (
    <Touchable
      aria-label={joinParts([deviceName, statusText, battery !== null && t("device.battery", { battery })], ", ")}
      className={mergeClasses(
        "min-h-12 shrink flex-row items-center gap-1.5 rounded-full px-3.5",
        isCompact ? "max-w-[136px]" : "max-w-[164px]",
        scheme === "dark" ? "bg-white/10" : "bg-surface",
      )}
      // The compact pill is in the runner, whose step is waiting for the sensor.
      onPress={() => navigation.navigate("Sensor", { returnOnConnect: isCompact })}
    >
      <StatusMark connectionStatus={connectionStatus} battery={battery} />
      {hasTitle && (
        <AppText variant="label" numberOfLines={1} className="shrink">
          {title}
        </AppText>
      )}
      {battery !== null && (
        <AppText variant="label" tone={hasTitle ? "secondary" : "primary"}>
          {formatBattery(battery)}
        </AppText>
      )}
    </Touchable>
  );
}
