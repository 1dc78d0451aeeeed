import { useLocalizer } from "../../locales/useLocalizer";
import { useSensorStore } from "../../state/AppContext";
import { ArticleHint } from "./ArticleHint";
import { isBatteryLow, selectCurrentBattery } from "./batteryLevel";
import { CalibrationRow } from "./CalibrationRow";
import { ConnectionFailure } from "./ConnectionFailure";
import { DeviceCard } from "./DeviceCard";

export function ConnectionSection() {
  const { t } = useLocalizer();
  const connectionStatus = useSensorStore((state) => state.connectionStatus);
  const device = useSensorStore((state) => state.device);
  const battery = useSensorStore(selectCurrentBattery);

  if (connectionStatus === "disconnected") {
    return null;
  }
  if (connectionStatus === "failed") {
    return <ConnectionFailure />;
  }
  return (
    <>
      <DeviceCard />
      {["reconnecting", "lost"].includes(connectionStatus) && (
        <ArticleHint
          articleId="lost-connection"
          icon="bluetooth"
          tone="warning"
          text={t(`sensor:interruption.${connectionStatus}`)}
          detail={t("sensor:interruption.advice")}
        />
      )}
      {isBatteryLow(battery) && (
        <ArticleHint
          articleId="lost-connection"
          icon="battery-dead"
          tone="warning"
          text={t("sensor:lowBattery.title")}
          detail={t("sensor:lowBattery.advice")}
        />
      )}
      {device && <CalibrationRow calibrationDate={device.calibrationDate} />}
    </>
  );
}
