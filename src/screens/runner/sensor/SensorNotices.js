import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { HintStrip } from "../../../components/HintStrip";
import { useSensorStore } from "../../../state/AppContext";
import { useRecorderStore } from "../RunnerContext";

function BluetoothStrip(stripProps) {
  const navigation = useNavigation();
  const openSensorScreen = () => navigation.navigate("Sensor", { returnOnConnect: true });

  return <HintStrip icon="bluetooth" tone="warning" isAnnounced onPress={openSensorScreen} {...stripProps} />;
}

/** Reports a lost connection outside a run. */
export function ConnectionNotice() {
  const { t } = useTranslation("runner");
  const connectionStatus = useSensorStore((state) => state.connectionStatus);

  return (
    ["reconnecting", "lost"].includes(connectionStatus) && <BluetoothStrip text={t(`sensor.${connectionStatus}`)} />
  );
}

/** Reports that a run receives no readings or cannot store them. */
export function RunNotices({ hasRunDevice }) {
  const { t } = useTranslation("runner");
  const status = useRecorderStore((state) => state.status);
  const deviceName = useRecorderStore((state) => state.device?.name);
  const isFlushFailing = useRecorderStore((state) => state.isFlushFailing);

  return (
    <>
      {["reconnecting", "lost"].includes(status) && (
        <BluetoothStrip
          text={t("sensor.reconnecting")}
          detail={hasRunDevice ? null : t("run.otherDevice", { deviceName })}
        />
      )}
      {(isFlushFailing || status === "saveFailed") && (
        <HintStrip
          isAnnounced
          icon="warning"
          tone="fail"
          text={t("run.unsaved.title")}
          detail={t("run.unsaved.message")}
        />
      )}
    </>
  );
}
