import { createContext, use, useCallback, useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import { yieldToEventLoop } from "../../utils/cancellation";
import { DialogBackdrop } from "./DialogBackdrop";
import { DialogLayer } from "./DialogLayer";

const OpenDialogContext = createContext(null);

/** Returns `openDialog(Component, props)`, which resolves to the value that the component passes to `onClose`, or null. */
export function useOpenDialog() {
  return use(OpenDialogContext);
}

/** Shows a stack of dialogs over `children`, and `Overlay` over both. Lower dialogs are hidden but keep their state. */
export function DialogProvider({ Overlay, children }) {
  const [dialogs, setDialogs] = useState([]);
  const nextDialogId = useRef(0);

  const openDialog = useCallback(async (Component, props) => {
    Keyboard.dismiss();
    const id = nextDialogId.current++;
    const result = await new Promise((resolve) => {
      function onClose(value = null) {
        setDialogs((openDialogs) => openDialogs.map((dialog) => (dialog.id === id ? { id, element: null } : dialog)));
        resolve(value);
      }
      setDialogs((openDialogs) => [...openDialogs, { id, element: <Component {...props} onClose={onClose} /> }]);
    });
    // The dialog disappears one frame before its result is rendered. The backdrop stays, as another dialog may follow.
    await yieldToEventLoop();
    setDialogs((openDialogs) => openDialogs.filter((dialog) => dialog.id !== id));
    return result;
  }, []);

  return (
    <OpenDialogContext value={openDialog}>
      {/* Without collapsable={false}, toggling aria-hidden would re-parent the native screen stack. */}
      <View aria-hidden={dialogs.length > 0} collapsable={false} className="flex-1">
        {children}
      </View>
      {dialogs.length > 0 && <DialogBackdrop />}
      {dialogs.map(({ id, element }, index) => (
        <DialogLayer key={id} isHidden={index < dialogs.length - 1}>
          {element}
        </DialogLayer>
      ))}
      <Overlay hasOpenDialog={dialogs.length > 0} />
    </OpenDialogContext>
  );
}
