import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { ScreenScrollView } from "../../components/layout/ScreenScrollView";
import { StackScreen } from "../../components/layout/StackScreen";
import { isBluetoothUnavailable } from "../../domain/SensorError";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext, useSensorStore } from "../../state/AppContext";
import { playHaptic } from "../../utils/haptics";
import { BluetoothProblem } from "./BluetoothProblem";
import { ConnectionSection } from "./ConnectionSection";
import { NearbySection } from "./NearbySection";
import { useAutomaticScan } from "./useAutomaticScan";

function useConnectionFeedback({ returnOnConnect }) {
  const navigation = useNavigation();
  const { sensorStore } = useAppContext().stores;

  useFocusEffect(
    useCallback(
      () =>
        sensorStore.subscribe((state, previousState) => {
          if (state.connectionStatus !== "connected" || previousState.connectionStatus === "connected") {
            return;
          }
          playHaptic("success");
          if (returnOnConnect) {
            navigation.goBack();
          }
        }),
      [sensorStore, navigation, returnOnConnect],
    ),
  );
}

export function SensorScreen({ route }) {
  const { t } = useLocalizer();
  const bluetoothState = useSensorStore((state) => state.bluetoothState);
  const isUnavailable = isBluetoothUnavailable(bluetoothState);
  useAutomaticScan();
  useConnectionFeedback({ returnOnConnect: route.params?.returnOnConnect });

  return (
    <StackScreen title={t("sensor:title")} subtitle={t(`sensor:bluetooth.${bluetoothState}.status`)}>
      <ScreenScrollView>
        {isUnavailable && <BluetoothProblem bluetoothState={bluetoothState} />}
        <ConnectionSection />
        {!isUnavailable && <NearbySection />}
      </ScreenScrollView>
    </StackScreen>
  );
}
