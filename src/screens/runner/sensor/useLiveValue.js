import { useLocalizer } from "../../../locales/useLocalizer";
import { convertReading } from "../../../recording/sensorSource";
import { useSensorStore } from "../../../state/AppContext";

/** Returns `{ value, valueText, isStale }` of a ChannelBinding. The component re-renders with each of its readings. */
export function useLiveValue({ channel, deviceChannel, zeroOffset }) {
  const { formatNumber } = useLocalizer();
  const reading = useSensorStore((state) => state.readings[deviceChannel?.id]);

  if (!reading) {
    return { value: null, valueText: null, isStale: true };
  }
  const value = convertReading(reading.value, channel, zeroOffset);
  return { value, valueText: formatNumber(value, channel.decimalCount), isStale: reading.isStale };
}
