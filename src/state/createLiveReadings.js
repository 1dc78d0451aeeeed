import { getReadingTimeoutMs } from "../domain/readingTimeout";
import { createEventEmitter } from "../utils/createEventEmitter";
import { memoizeByKey } from "../utils/memoizeByKey";
import { createTimer } from "../utils/timers";

/** Maintains `readings` in the sensor store. The entry of a channel keeps its identity until that channel changes. */
export function createLiveReadings({ getState, setState }) {
  const emitter = createEventEmitter();
  const getStaleTimer = memoizeByKey((channelId) => createTimer(() => markStale([channelId])));

  function markStale(channelIds) {
    const readings = { ...getState().readings };
    for (const channelId of channelIds) {
      getStaleTimer(channelId).stop();
      readings[channelId] = { ...readings[channelId], isStale: true };
    }
    setState({ readings });
  }

  function publish(newReadings) {
    const timeoutMs = getReadingTimeoutMs(getState().device.updateIntervalMs);
    const readings = { ...getState().readings };
    for (const { channelId, value } of newReadings) {
      getStaleTimer(channelId).start(timeoutMs);
      readings[channelId] = { value, isStale: false };
    }
    setState({ readings });
    newReadings.forEach((reading) => emitter.emit("reading", reading));
  }

  return {
    publish,
    markAllStale: () => markStale(Object.keys(getState().readings)),
    subscribe: (listener) => emitter.subscribe("reading", listener),
  };
}
