import { createFigureTracker } from "../procedures/createFigureTracker";
import { getChannel } from "../procedures/templates";
import { createChannelLog } from "./createChannelLog";
import { createRunClock } from "./createRunClock";
import { convertReading } from "./sensorSource";

/**
 * The in-memory data of a timed run: its clock, a log for each channel, and which channels have lost their sensor.
 * `recordings` are all those of the attempt, with their samples. It has no timers and does no I/O.
 */
export function createRun({ procedure, stepId, recordings, zeroOffsets, initialElapsedMs }) {
  const figureTracker = createFigureTracker({ procedure, stepId, recordings });
  const stepRecordings = recordings.filter((recording) => recording.stepId === stepId);
  const [{ device, plannedDurationMs }] = stepRecordings;
  const logs = stepRecordings.map((recording) =>
    createChannelLog(recording, { onSample: (sample) => figureTracker.addSample(recording.channelId, sample) }),
  );
  const getLastReadingOffsetMs = () => Math.max(...logs.map((log) => log.getLastReadingOffsetMs()));
  const listOpenLogs = () => logs.filter((log) => !log.isComplete());
  // The stored offsets are the lower bound, so a clock that was set back cannot reorder samples.
  const clock = createRunClock(Math.max(initialElapsedMs, getLastReadingOffsetMs()));
  const disconnectedLogs = new Set();
  let timeoutStartMs = 0;

  function addReading({ channelId: deviceChannelId, value: baseValue }) {
    const offsetMs = clock.getElapsedMs();
    for (const log of logs) {
      const { channelId, device } = log.getRecording();
      if (device.channel.id === deviceChannelId) {
        const value = convertReading(baseValue, getChannel(procedure.template, channelId), zeroOffsets[channelId]);
        log.addReading({ offsetMs, value });
        disconnectedLogs.delete(log);
      }
    }
  }

  function markDisconnected(log) {
    log.openGap();
    disconnectedLogs.add(log);
  }

  function markTimedOutChannels(readingTimeoutMs) {
    const elapsedMs = clock.getElapsedMs();
    for (const log of listOpenLogs()) {
      if (elapsedMs - Math.max(log.getLastReadingOffsetMs(), timeoutStartMs) >= readingTimeoutMs) {
        markDisconnected(log);
      }
    }
  }

  function getProgress() {
    return {
      device,
      remainingSec: Math.max(0, Math.ceil((plannedDurationMs - clock.getElapsedMs()) / 1000)),
      sampleCount: logs.reduce((totalCount, log) => totalCount + log.getRecording().samples.length, 0),
      series: Object.fromEntries(logs.map((log) => [log.getRecording().channelId, log.getSeries()])),
      figure: figureTracker.getFigure(),
    };
  }

  return {
    clock,
    deviceId: device.id,
    addReading,
    markTimedOutChannels,
    logInterval: () => listOpenLogs().forEach((log) => log.logInterval(clock.getElapsedMs())),
    getProgress,
    getRecordings: () => logs.map((log) => log.getRecording()),
    getTimeSinceLastReadingMs: () => clock.getElapsedMs() - getLastReadingOffsetMs(),
    isComplete: () => listOpenLogs().length === 0,
    hasDisconnectedChannel: () => disconnectedLogs.size > 0,
    markAllDisconnected: () => listOpenLogs().forEach(markDisconnected),
    openGaps: () => listOpenLogs().forEach((log) => log.openGap()),
    closeGaps: () => logs.forEach((log) => log.closeGap(Math.min(clock.getElapsedMs(), plannedDurationMs))),
    restartReadingTimeout() {
      timeoutStartMs = clock.getElapsedMs();
    },
  };
}
