import * as fc from "fast-check";
import { DEVICE_COMMANDS } from "./commands/deviceCommands";
import { JOB_COMMANDS } from "./commands/jobCommands";
import { PLANNING_COMMANDS } from "./commands/planningCommands";
import { POINT_COMMANDS } from "./commands/pointCommands";
import { REPORT_COMMANDS } from "./commands/reportCommands";
import { RUNNER_COMMANDS } from "./commands/runnerCommands";
import { TRANSFER_COMMANDS } from "./commands/transferCommands";
import { createCommandArbitraries } from "./createCommandArbitraries";
import { createPhone } from "./createPhone";
import { createModel } from "./model";

jest.mock("react-native", () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));
jest.mock("expo-keep-awake", () => ({ activateKeepAwakeAsync: async () => {}, deactivateKeepAwake() {} }));

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 12);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const SEQUENCE_TIMEOUT_MS = 30_000;
const MAX_COMMAND_COUNT = 100;

const COMMANDS = {
  ...PLANNING_COMMANDS,
  ...JOB_COMMANDS,
  ...POINT_COMMANDS,
  ...RUNNER_COMMANDS,
  ...REPORT_COMMANDS,
  ...TRANSFER_COMMANDS,
  ...DEVICE_COMMANDS,
};

// Without these events the invariants would hold trivially.
const REQUIRED_EVENTS = [
  "finishJob",
  "regenerateReport",
  "reopenJob",
  "importBackup",
  "failedWrite",
  "killAtWrite",
  "killDuringRun",
  "disconnectDuringRun",
  "resumedRun",
  "stoppedRun",
  "sensorValue",
  "manualValue",
];

const eventCounts = {};

function countEvent(eventName) {
  eventCounts[eventName] = (eventCounts[eventName] ?? 0) + 1;
}

async function createFirstJob(model, phone) {
  for (const commandName of ["addCustomer", "addBuilding", "addNode", "addPoint", "addPoint", "createPlannedJob"]) {
    await COMMANDS[commandName].run(model, phone, { targetIndex: 1, variantIndex: Object.keys(model.records).length });
  }
}

async function runSequence(commands) {
  jest.useFakeTimers({ now: new Date("2027-01-12T09:41:00Z"), doNotFake: ["nextTick", "setImmediate"] });
  const model = createModel();
  const phone = await createPhone(countEvent);
  try {
    await createFirstJob(model, phone);
    await fc.asyncModelRun(() => ({ model, real: phone }), commands);
  } finally {
    await phone.removeApp();
  }
}

test(
  "the invariants hold after each command of random sequences with faults",
  async () => {
    const sequences = fc.commands(createCommandArbitraries(COMMANDS), { maxCommands: MAX_COMMAND_COUNT, size: "max" });

    await fc.assert(fc.asyncProperty(sequences, runSequence), { seed: SEED, numRuns: SEQUENCE_COUNT, unbiased: true });

    if (process.env.FAULT_SEQUENCE_COUNT) {
      console.table(eventCounts);
    }
    expect(REQUIRED_EVENTS.filter((eventName) => !eventCounts[eventName])).toEqual([]);
  },
  SEQUENCE_COUNT * SEQUENCE_TIMEOUT_MS,
);
