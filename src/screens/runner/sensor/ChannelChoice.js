import { SegmentedControl } from "../../../components/SegmentedControl";
import { describeDeviceChannel } from "../../../domain/describeDevice";
import { useLocalizer } from "../../../locales/useLocalizer";
import { useAction } from "../../../state/useAction";
import { useRunnerActions } from "../RunnerContext";

/** The choice among the device channels that match one channel of the step. */
export function ChannelChoice({ binding: { channel, candidates, deviceChannel } }) {
  const localizer = useLocalizer();
  const { run: chooseDeviceChannel } = useAction(useRunnerActions().chooseDeviceChannel);

  return (
    <SegmentedControl
      label={localizer.t("runner:problem.channelChoice.title")}
      options={candidates.map((candidate) => ({
        value: candidate.id,
        label: describeDeviceChannel(candidate, localizer),
      }))}
      value={deviceChannel?.id}
      onChange={(deviceChannelId) => chooseDeviceChannel(channel, deviceChannelId)}
    />
  );
}
