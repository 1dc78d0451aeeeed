import * as fc from "fast-check";
import { UserFacingError } from "../../../src/domain/UserFacingError";
import { checkInvariants } from "./checkInvariants";

/**
 * @typedef {object} CommandDefinition
 * @property {(model: object, phone: object, input: { targetIndex: number, variantIndex: number }) => Promise<void>} run
 *   Changes the model only after the app has confirmed the action.
 * @property {(model: object) => boolean} [isEnabled]
 * @property {boolean} [keepsRunnerOpen] The user can do this without leaving the runner.
 * @property {number} [weight] Relative frequency; 1 by default.
 */

// Most actions make a few writes, but a timed run, a report or an import makes up to hundreds.
const writeIndexArbitrary = fc.oneof(fc.nat(6), fc.nat(40), fc.nat(200));
const faultArbitrary = fc.record({ writeIndex: writeIndexArbitrary, isKill: fc.boolean() }, { noNullPrototype: true });

const inputArbitrary = fc.record({
  targetIndex: fc.nat(59),
  variantIndex: fc.nat(839),
  fault: fc.oneof({ arbitrary: fc.constant(null), weight: 2 }, faultArbitrary),
});

/** An action may fail only through the injected fault, or with a refusal that the user is shown. */
async function runWithFault(phone, fault, action) {
  const { failWriteAt, getFaultCount, isKilled } = phone.faults;
  const previousFaultCount = getFaultCount();
  const hasFaultOccurred = () => getFaultCount() > previousFaultCount;
  if (fault) {
    failWriteAt(fault.writeIndex, fault);
  }
  try {
    await action();
  } catch (error) {
    if (error.matcherResult || !(hasFaultOccurred() || error instanceof UserFacingError)) {
      throw error;
    }
  }
  await jest.advanceTimersByTimeAsync(1);
  failWriteAt(null);
  if (hasFaultOccurred()) {
    phone.countEvent(isKilled() ? "killAtWrite" : "failedWrite");
  }
  if (isKilled()) {
    await phone.restartApp();
  }
}

function createCommand(commandName, { run, isEnabled = () => true, keepsRunnerOpen }, input) {
  return {
    check: isEnabled,
    toString: () => `\n${commandName} ${JSON.stringify(input)}`,
    async run(model, phone) {
      await runWithFault(phone, input.fault, async () => {
        if (!keepsRunnerOpen) {
          await phone.closeRunner();
        }
        await run(model, phone, input);
        phone.countEvent(commandName);
      });
      await checkInvariants(model, phone);
      phone.countEvent("checkedCommand");
    },
  };
}

/** @param {Object<string, CommandDefinition>} definitions */
export function createCommandArbitraries(definitions) {
  return Object.entries(definitions).flatMap(([commandName, definition]) =>
    Array(definition.weight ?? 1).fill(inputArbitrary.map((input) => createCommand(commandName, definition, input))),
  );
}
