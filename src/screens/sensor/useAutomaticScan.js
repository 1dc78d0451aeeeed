import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { isBluetoothUnavailable } from "../../domain/SensorError";
import { useAppContext } from "../../state/AppContext";
import { subscribeToAppState } from "../../state/subscribeToAppState";

/** Scans when the screen appears, when the app returns from the system settings, and when Bluetooth comes on. */
export function useAutomaticScan() {
  const { sensorStore } = useAppContext().stores;

  useFocusEffect(
    useCallback(() => {
      const { startScan, stopScan } = sensorStore.getState();

      function scanUnlessReconnecting({ canPrompt }) {
        // A scan would postpone the retries, and so lengthen the gap in a running measurement.
        if (sensorStore.getState().connectionStatus !== "reconnecting") {
          startScan({ canPrompt });
        }
      }

      // Android's permission dialog itself moves the app to the background, so prompting on return would never end.
      const resumeScan = () => scanUnlessReconnecting({ canPrompt: false });
      const unsubscribeFromAppState = subscribeToAppState({ onBackground: stopScan, onForeground: resumeScan });
      const unsubscribeFromStore = sensorStore.subscribe((state, previousState) => {
        if (state.bluetoothState === "on" && isBluetoothUnavailable(previousState.bluetoothState)) {
          resumeScan();
        }
      });
      scanUnlessReconnecting({ canPrompt: true });

      return () => {
        unsubscribeFromAppState();
        unsubscribeFromStore();
        stopScan();
      };
    }, [sensorStore]),
  );
}
