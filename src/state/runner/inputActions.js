import { updateSettings } from "../../database/settings";
import { applyKey } from "../../domain/keypadText";
import { yieldToEventLoop } from "../../utils/cancellation";
import { isSensorRunOpen } from "./runnerSelectors";
import { getChannelChoiceKey } from "./sensorInput";

/** The actions that change the input of a step without changing the attempt. */
export function createInputActions({ database, getState, setState }) {
  return {
    chooseInputMode: (chosenInputMode) => setState({ chosenInputMode }),
    setHasParameterDraft: (hasParameterDraft) => setState({ hasParameterDraft }),
    dismissPrompt: () => setState({ prompt: null }),

    /** Shows the choice one frame before its view is rendered. The step's buttons are disabled in between. */
    async requestInputMode(requestedInputMode) {
      setState({ requestedInputMode });
      await yieldToEventLoop();
      setState({ requestedInputMode: null, chosenInputMode: requestedInputMode });
    },

    /** Also fixes the input mode, so that a sensor that connects meanwhile does not close the keypad. */
    pressKey(key, decimalSeparator) {
      const { typeAheadText } = getState();
      if (typeAheadText !== null) {
        setState({ typeAheadText: applyKey(typeAheadText, key, decimalSeparator) });
        return;
      }
      const manualText = applyKey(getState().manualText, key, decimalSeparator);
      setState({ manualText, manualError: null, chosenInputMode: "manual" });
    },

    /** The choice applies at once, and is stored for later points. A run keeps the channel with which it started. */
    async chooseDeviceChannel(channel, deviceChannelId) {
      const state = getState();
      if (isSensorRunOpen(state)) {
        return;
      }
      const deviceChannelIds = {
        ...state.deviceChannelIds,
        [getChannelChoiceKey(state.device, channel)]: deviceChannelId,
      };
      setState({ deviceChannelIds });
      await database.write((connection) => updateSettings(connection, { deviceChannelIds }), { isSilent: true });
    },
  };
}
