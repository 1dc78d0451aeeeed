import { useNavigation } from "@react-navigation/native";
import { HintStrip } from "../../../components/HintStrip";
import { useLocalizer } from "../../../locales/useLocalizer";
import { useSensorStore } from "../../../state/AppContext";
import { useRecorderStore } from "../RunnerContext";

function BluetoothStrip(stripProps) {
  const navigation = useNavigation();
  const openSensorScreen = () => navigation.navigate("Sensor", { returnOnConnect: true });

  return <HintStrip icon="bluetooth" tone="warning" isAnnounced onPress={openSensorScreen} {...stripProps} />;
}

/** Reports a lost connection outside a run. */
export function ConnectionNotice() {
  const { t } = useLocalizer();
  const connectionStatus = useSensorStore((state) => state.connectionStatus);

  return (
    ["reconnecting", "lost"].includes(connectionStatus) && (
      <BluetoothStrip text={t(`runner:sensor.${connectionStatus}`)} />
    )
  );
}

/** Reports that a run receives no readings or cannot store them. */
export function RunNotices({ hasRunDevice }) {
  const { t } = useLocalizer();
  const status = useRecorderStore((state) => state.status);
  const deviceName = useRecorderStore((state) => state.device?.name);
  const isFlushFailing = useRecorderStore((state) => state.isFlushFailing);

  return (
    <>
      {["reconnecting", "lost"].includes(status) && (
        <BluetoothStrip
          text={t("runner:sensor.reconnecting")}
          detail={hasRunDevice ? null : t("runner:run.otherDevice", { deviceName })}
        />
      )}
      {(isFlushFailing || status === "saveFailed") && (
        <HintStrip
          isAnnounced
          icon="warning"
          tone="fail"
          text={t("runner:run.unsaved.title")}
          detail={t("runner:run.unsaved.message")}
        />
      )}
    </>
  );
}
