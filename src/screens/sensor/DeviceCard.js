import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { RadialGlow } from "../../components/RadialGlow";
import { Spinner } from "../../components/Spinner";
import { useAnnouncement } from "../../components/useAnnouncement";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { useSensorStore } from "../../state/AppContext";
import { ThemeScope, useTheme } from "../../theme/ThemeScope";
import { formatBattery, selectCurrentBattery } from "./batteryLevel";
import { LiveValues } from "./LiveValues";
import { getDeviceColor } from "./sensorAppearance";
import { StatusMark } from "./StatusMark";

function DeviceHeader({ connectionStatus }) {
  const { t } = useLocalizer();
  const { name, model, serialNumber } = useSensorStore((state) => state.device ?? state.targetDevice);
  const battery = useSensorStore(selectCurrentBattery);
  const details = joinParts([model !== name && model, serialNumber && t("sensor:device.serial", { serialNumber })]);
  const statusText = t(`sensor:status.${connectionStatus}`);
  useAnnouncement(statusText);

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-1 gap-y-2">
      <View className="shrink">
        <AppText role="heading" variant="heading" numberOfLines={2} className="text-[19px] leading-[25px]">
          {name}
        </AppText>
        {details ? <AppText variant="caption">{details}</AppText> : null}
      </View>
      <View className="min-h-10 flex-row items-center gap-1.5 rounded-full bg-white/10 px-3">
        <StatusMark connectionStatus={connectionStatus} battery={battery} />
        <AppText variant="label">{joinParts([statusText, formatBattery(battery)])}</AppText>
      </View>
    </View>
  );
}

function ConnectingHint() {
  const { t } = useLocalizer();

  return (
    <View className="min-h-16 flex-row items-center gap-3">
      <Spinner />
      <AppText tone="secondary" className="flex-1">
        {t("sensor:connecting")}
      </AppText>
    </View>
  );
}

function ReconnectButton() {
  const { t } = useLocalizer();
  const stopScan = useSensorStore((state) => state.stopScan);
  const reconnectLastDevice = useSensorStore((state) => state.reconnectLastDevice);

  function reconnectNow() {
    stopScan();
    reconnectLastDevice();
  }

  return <Button isCompact icon="refresh" label={t("sensor:actions.reconnect")} onPress={reconnectNow} />;
}

/** The device that is connected, connecting or lost, on the runner's dark surface. */
export function DeviceCard() {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const connectionStatus = useSensorStore((state) => state.connectionStatus);
  const device = useSensorStore((state) => state.device);
  const disconnect = useSensorStore((state) => state.disconnect);

  return (
    <ThemeScope scheme="dark">
      <View className="gap-3 overflow-hidden rounded-card border border-white/10 bg-background p-4">
        <RadialGlow color={device ? getDeviceColor(device) : colors.accentFill} opacity={0.3} radius={100} />
        <DeviceHeader connectionStatus={connectionStatus} />
        {device ? <LiveValues key={device.id} channels={device.channels} /> : <ConnectingHint />}
        {connectionStatus === "lost" && <ReconnectButton />}
        <Button
          isCompact
          variant="neutral"
          label={t(device ? "sensor:actions.disconnect" : "common:actions.cancel")}
          onPress={disconnect}
        />
      </View>
    </ThemeScope>
  );
}
