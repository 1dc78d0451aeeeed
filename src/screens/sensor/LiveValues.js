import { useDeferredValue, useState } from "react";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { useIsNarrowWindow } from "../../components/layout/useIsNarrowWindow";
import { Reading } from "../../components/Reading";
import { TextButton } from "../../components/TextButton";
import { describeDeviceChannel } from "../../domain/describeDevice";
import { convertFromBaseUnit } from "../../domain/units";
import { useLocalizer } from "../../locales/useLocalizer";
import { useSensorStore } from "../../state/AppContext";
import { getLiveValueFormat } from "./sensorAppearance";

const COLLAPSED_CHANNEL_COUNT = 4;

/** The only component of the Sensor screen that subscribes to readings. */
function LiveValue({ channel }) {
  const localizer = useLocalizer();
  const isNarrowWindow = useIsNarrowWindow();
  const reading = useSensorStore((state) => state.readings[channel.id]);
  const { unit, decimalCount } = getLiveValueFormat(channel.measurand);
  const valueText = reading ? localizer.formatNumber(convertFromBaseUnit(reading.value, unit), decimalCount) : "–";

  return (
    <View className={isNarrowWindow ? "w-full" : "w-1/2 justify-between pr-2"}>
      <AppText variant="caption">{describeDeviceChannel(channel, localizer)}</AppText>
      <Reading valueText={valueText} unit={unit} maxFontSize={44} isStale={reading?.isStale ?? true} />
    </View>
  );
}

export function LiveValues({ channels }) {
  const { t } = useLocalizer();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChannels = useDeferredValue(isExpanded) ? channels : channels.slice(0, COLLAPSED_CHANNEL_COUNT);

  return (
    <View>
      <View className="flex-row flex-wrap gap-y-3 py-1">
        {visibleChannels.map((channel) => (
          <LiveValue key={channel.id} channel={channel} />
        ))}
      </View>
      {channels.length > COLLAPSED_CHANNEL_COUNT && (
        <TextButton
          aria-expanded={isExpanded}
          className="-mb-2 items-start"
          label={
            isExpanded ? t("sensor:actions.showFewer") : t("sensor:actions.showAll", { channelCount: channels.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
