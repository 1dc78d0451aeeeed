import { useTranslation } from "react-i18next";
import { useSensorStore } from "../../state/AppContext";
import { ArticleHint } from "./ArticleHint";
import { isBatteryLow, selectCurrentBattery } from "./batteryLevel";
import { CalibrationRow } from "./CalibrationRow";
import { ConnectionFailure } from "./ConnectionFailure";
import { DeviceCard } from "./DeviceCard";

export function ConnectionSection() {
  const { t } = useTranslation("sensor");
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
          text={t(`interruption.${connectionStatus}`)}
          detail={t("interruption.advice")}
        />
      )}
      {isBatteryLow(battery) && (
        <ArticleHint
          articleId="lost-connection"
          icon="battery-dead"
          tone="warning"
          text={t("lowBattery.title")}
          detail={t("lowBattery.advice")}
        />
      )}
      {device && <CalibrationRow calibrationDate={device.calibrationDate} />}
    </>
  );
}
