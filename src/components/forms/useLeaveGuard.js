import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useDialogs } from "../dialogs/useDialogs";

/**
 * While `isActive`, the back button, Android's back gesture and iOS swipe-back ask before leaving the screen.
 * `confirmLeave` resolves to true to leave; the default asks whether to discard changes. Returns `allowLeaving()`,
 * to be called before navigating away after a save.
 */
export function useLeaveGuard(isActive, confirmLeave) {
  const navigation = useNavigation();
  const { confirmDiscard } = useDialogs();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isActive, async ({ data }) => {
    if (isLeavingAllowed.current || (await (confirmLeave ?? confirmDiscard)())) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
