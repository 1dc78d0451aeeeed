import { UserFacingError } from "../../domain/UserFacingError";
import { getMaxSensorIntervalMs } from "../../procedures/stepLimits";
import { matchChannel } from "../../recording/matchChannels";
import { convertReading } from "../../recording/sensorSource";

/**
 * @typedef {object} ChannelBinding Connects a channel of a step to a channel of the device.
 * @property {object} channel The step's channel.
 * @property {object[]} candidates The device channels that match it.
 * @property {object | null} deviceChannel Null until the user has chosen among several candidates.
 * @property {number | null} zeroOffset In the channel's unit. Null if `deviceChannel` has yet to be zeroed.
 */

export function getChannelChoiceKey(device, channel) {
  return `${device.id}/${channel.measurand}/${channel.id}`;
}

/** Returns the index of the step that zeroes `channel`, or -1. */
export function findZeroStepIndex(procedure, channel) {
  return procedure.steps.findIndex((step) => step.zeroChannel?.id === channel.id);
}

function getZeroOffset({ procedure, attempt, device }, step, { channel, deviceChannel }) {
  if (step.zeroChannel || findZeroStepIndex(procedure, channel) === -1) {
    return 0;
  }
  const offset = attempt?.zeroOffsets[channel.id];
  // Channel ids repeat across devices, and the user can change the device between steps.
  return offset?.deviceId === device.id && offset.deviceChannelId === deviceChannel?.id ? offset.value : null;
}

/** An interrupted run keeps its device channel, whatever has been chosen at other points since. */
function getChosenChannelId({ recordings, device, deviceChannelIds }, step, channel) {
  const recording = recordings.find(({ stepId, channelId }) => stepId === step.id && channelId === channel.id);
  return recording?.device?.channel.id ?? deviceChannelIds[getChannelChoiceKey(device, channel)];
}

function bindChannel(state, step, channel) {
  const { procedure, device } = state;
  const { candidates } = matchChannel(channel, device, { maxIntervalMs: getMaxSensorIntervalMs(procedure, step.id) });
  const chosenId = candidates.length === 1 ? candidates[0].id : getChosenChannelId(state, step, channel);
  const binding = { channel, candidates, deviceChannel: candidates.find(({ id }) => id === chosenId) ?? null };
  return { ...binding, zeroOffset: getZeroOffset(state, step, binding) };
}

const BINDING_PROBLEMS = [
  ["mismatch", ({ candidates }) => candidates.length === 0],
  ["channelChoice", ({ deviceChannel }) => deviceChannel === null],
  ["notZeroed", ({ zeroOffset }) => zeroOffset === null],
];

/**
 * Binds the channels of `step` to the device of the runner's `state`. `problem` is null if the device can supply the
 * step, and otherwise `{ kind, channel }` with the kind "noDevice", "mismatch", "channelChoice" or "notZeroed".
 *
 * @returns {{ bindings: ChannelBinding[], problem: object | null }}
 */
export function resolveSensorInput(state, step) {
  if (!state.device) {
    return { bindings: [], problem: { kind: "noDevice" } };
  }
  const channels = step.zeroChannel ? [step.zeroChannel] : step.channels;
  const bindings = channels.map((channel) => bindChannel(state, step, channel));
  for (const [kind, hasProblem] of BINDING_PROBLEMS) {
    const binding = bindings.find(hasProblem);
    if (binding) {
      return { bindings, problem: { kind, channel: binding.channel } };
    }
  }
  return { bindings, problem: null };
}

export function hasFreshReadings({ bindings, problem }, readings) {
  return !problem && bindings.every(({ deviceChannel }) => readings[deviceChannel.id]?.isStale === false);
}

/** Returns the bindings of the current step, each with its zeroed `value`. Throws rather than return a stale one. */
export function readStepChannels(state, readings) {
  const sensorInput = resolveSensorInput(state, state.step);
  if (!hasFreshReadings(sensorInput, readings)) {
    throw new UserFacingError(`No fresh reading for stepId ${state.step.id}`, {
      messageKey: "runner:sensor.noReading",
      articleId: "lost-connection",
    });
  }
  return sensorInput.bindings.map((binding) => ({
    ...binding,
    value: convertReading(readings[binding.deviceChannel.id].value, binding.channel, binding.zeroOffset),
  }));
}
