import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { DialogBackdrop } from "../../../components/dialogs/DialogBackdrop";
import { DialogLayer } from "../../../components/dialogs/DialogLayer";
import { ThemeScope } from "../../../theme/ThemeScope";
import { useRunnerStore } from "../RunnerContext";
import { useConditionHaptic } from "../useConditionHaptic";
import { InterruptionDialog } from "./InterruptionDialog";
import { PromptDialog } from "./PromptDialog";

function isInterrupted({ recorderStatus }) {
  return recorderStatus === "lost" || recorderStatus === "interrupted";
}

function needsDecision(state) {
  return state.prompt !== null || isInterrupted(state);
}

/**
 * Shows the dialog that the runner's state requires over `children`, in the colour `scheme` of the app's other dialogs.
 * It waits while another screen is on top, whose back button it would otherwise intercept.
 */
export function RunnerDialogHost({ scheme, children }) {
  const isFocused = useIsFocused();
  const hasDialog = useRunnerStore(needsDecision) && isFocused;
  const prompt = useRunnerStore((state) => state.prompt);
  useConditionHaptic(needsDecision, "warning");

  return (
    <>
      <View aria-hidden={hasDialog} collapsable={false} className="flex-1">
        {children}
      </View>
      {hasDialog && (
        <ThemeScope scheme={scheme} className="absolute inset-0">
          <DialogBackdrop />
          <DialogLayer>{prompt ? <PromptDialog prompt={prompt} /> : <InterruptionDialog />}</DialogLayer>
        </ThemeScope>
      )}
    </>
  );
}
