import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

/** Delays leaving the screen while `isBusy`, because unmounting the camera discards a picture that is being taken. */
export function useDeferredRemoval(navigation, isBusy) {
  const [deferredAction, setDeferredAction] = useState(null);
  usePreventRemove(isBusy, ({ data }) => setDeferredAction(data.action));

  useEffect(() => {
    if (deferredAction && !isBusy) {
      navigation.dispatch(deferredAction);
    }
  }, [navigation, deferredAction, isBusy]);
}
