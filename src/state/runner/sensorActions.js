import { startAttempt } from "../../database/attempts";
import { saveCompletedRecording } from "../../database/recordings";
import { getSensorSource } from "../../recording/sensorSource";
import { shouldStartAutomatically, startAtPressure, stopEarly } from "./runChecks";
import { isSensorRunOpen } from "./runnerSelectors";
import { readStepChannels } from "./sensorInput";

const MIN_FREE_BYTE_COUNT = 50_000_000;

/** By unit, the largest reading that is taken for the drift of an open sensor rather than for applied pressure. */
const MAX_ZERO_DRIFTS = { Pa: 2, hPa: 2, bar: 0.1 };

/** The actions that take values from the sensor. */
export function createSensorActions(runner) {
  const { services, sensorStore, getState, setState, saveProgress } = runner;
  const readChannels = () => readStepChannels(getState(), sensorStore.getState().readings);

  async function zeroSensor() {
    const { attempt, step, stepIndex, device } = getState();
    const [{ channel, deviceChannel, value }] = readChannels();
    const zeroOffset = { value, unit: channel.unit, deviceId: device.id, deviceChannelId: deviceChannel.id };
    const saveOffset = () =>
      saveProgress({
        stepAnswers: { ...attempt?.stepAnswers, [step.id]: true },
        zeroOffsets: { ...attempt?.zeroOffsets, [channel.id]: zeroOffset },
        stepIndex: stepIndex + 1,
      });
    if (Math.abs(value) <= MAX_ZERO_DRIFTS[channel.unit]) {
      await saveOffset();
    } else {
      setState({ prompt: { kind: "zeroDrift", value, channel, proceed: saveOffset } });
    }
  }

  function captureReading() {
    const { step, stepIndex, device } = getState();
    const [{ channel, deviceChannel, value }] = readChannels();
    const fields = { stepId: step.id, channelId: channel.id, unit: channel.unit, samples: [{ offsetMs: 0, value }] };
    return saveProgress({ stepIndex: stepIndex + 1 }, (connection, attemptId) =>
      saveCompletedRecording(connection, { attemptId, ...fields, ...getSensorSource(device, deviceChannel) }),
    );
  }

  function startRecorder() {
    const { recorder, jobPoint } = getState();
    return recorder.getState().start({
      deviceChannels: Object.fromEntries(
        readChannels().map(({ channel, deviceChannel }) => [channel.id, deviceChannel]),
      ),
      getAttemptId: async (connection) => (await startAttempt(connection, jobPoint.id)).id,
    });
  }

  function startAtCurrentPressure() {
    return startAtPressure(runner, readChannels()[0].value, startRecorder);
  }

  function startDespiteLowStorage() {
    setState({ isLowStorageAccepted: true });
    return startAtCurrentPressure();
  }

  async function startSensorRun() {
    if (isSensorRunOpen(getState())) {
      return;
    }
    const freeByteCount = await services.fileStorage.getFreeByteCount();
    if (freeByteCount < MIN_FREE_BYTE_COUNT && !getState().isLowStorageAccepted) {
      setState({ prompt: { kind: "lowStorage", freeByteCount, proceed: startDespiteLowStorage } });
    } else {
      await startAtCurrentPressure();
    }
  }

  /** Ends the run with the samples so far, or retries its final write. */
  function stopSensorRun() {
    return getState().recorder.getState().stop();
  }

  async function completeSensorRun() {
    const { recorderStatus, stepIndex } = getState();
    if (recorderStatus !== "finished") {
      return;
    }
    await saveProgress({ stepIndex: stepIndex + 1 });
    if (shouldStartAutomatically(runner)) {
      await startAtCurrentPressure();
    }
  }

  return {
    zeroSensor,
    captureReading,
    startSensorRun,
    completeSensorRun,
    stopSensorRun,
    requestSensorStop: () => stopEarly(runner, stopSensorRun),
    resumeSensorRun: () => getState().recorder.getState().resume(),
  };
}
