import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Badge } from "../../../components/Badge";
import { createStabilityDetector } from "../../../domain/stability";
import { useLocalizer } from "../../../locales/useLocalizer";
import { convertReading } from "../../../recording/sensorSource";
import { useSensorStore } from "../../../state/AppContext";
import { playHaptic } from "../../../utils/haptics";

export function StabilityBadge({ binding: { channel, deviceChannel, zeroOffset } }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const subscribeToReadings = useSensorStore((state) => state.subscribeToReadings);
  const [isStable, setIsStable] = useState(false);

  useEffect(() => {
    const addSample = createStabilityDetector(channel.decimalCount);
    return subscribeToReadings(({ channelId, value }) => {
      if (channelId === deviceChannel.id) {
        setIsStable(addSample({ offsetMs: performance.now(), value: convertReading(value, channel, zeroOffset) }));
      }
    });
  }, [subscribeToReadings, channel, deviceChannel.id, zeroOffset]);

  useEffect(() => {
    if (isStable && navigation.isFocused()) {
      playHaptic("success");
    }
  }, [isStable, navigation]);

  return isStable ? (
    <Badge icon="lock-closed" tone="accent" label={t("runner:sensor.stable")} />
  ) : (
    <Badge icon="pulse" label={t("runner:sensor.settling")} />
  );
}
