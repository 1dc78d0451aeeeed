import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { useSensorStore } from "../../state/AppContext";
import { useBusyProps } from "../../state/useBusyProps";
import { mergeClasses } from "../../utils/mergeClasses";
import { formatBattery, isBatteryLow } from "./batteryLevel";
import { DEVICE_KIND_STYLES } from "./sensorAppearance";

const BAR_HEIGHT_CLASSES = ["h-[5px]", "h-[8px]", "h-[11px]", "h-[14px]"];

function SignalBars({ signalLevel }) {
  return (
    <View className="flex-row items-end gap-[1.5px]">
      {BAR_HEIGHT_CLASSES.map((heightClass, index) => (
        <View
          key={heightClass}
          className={mergeClasses(
            "w-[3px] rounded-[1px]",
            heightClass,
            index < signalLevel ? "bg-primary" : "bg-primary/20",
          )}
        />
      ))}
    </View>
  );
}

/** With `isNameAmbiguous`, the serial number tells the device from another one of its kind. */
export function NearbyDeviceRow({ device, isNameAmbiguous }) {
  const { t } = useLocalizer();
  const connect = useSensorStore((state) => state.connect);
  const connectProps = useBusyProps(() => connect(device.id), { isDeferred: true });
  const { name, kind, serialNumber, signalLevel, battery } = device;
  const details = [
    t(`sensor:kind.${kind}`),
    isNameAmbiguous && serialNumber && t("sensor:device.serial", { serialNumber }),
  ];
  const levels = [
    t("sensor:device.signal", { signalLevel }),
    battery !== null && t("sensor:device.battery", { battery }),
  ];

  const indicators = (
    <View className="flex-row items-center gap-1.5">
      <SignalBars signalLevel={signalLevel} />
      {battery !== null && (
        <AppText variant="caption" tone={isBatteryLow(battery) ? "warning" : "secondary"}>
          {formatBattery(battery)}
        </AppText>
      )}
    </View>
  );

  return (
    <ListRow
      aria-label={joinParts([name, ...details, ...levels], ", ")}
      leading={<IconTile {...DEVICE_KIND_STYLES[kind]} />}
      title={name}
      subtitle={joinParts(details, "\n")}
      maxLineCount={3}
      trailing={indicators}
      {...connectProps}
    />
  );
}
