import { createContext, use, useCallback, useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import { mergeClasses } from "../../utils/mergeClasses";

const OpenDialogContext = createContext(null);

/** Returns `openDialog(Component, props)`, which resolves to the value that the component passes to `onClose`, or null. */
export function useOpenDialog() {
  return use(OpenDialogContext);
}

// With `display: none`, iOS would destroy the native views, and a virtualised list would measure rows of height 0.
function DialogLayer({ isHidden, children }) {
  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      className={mergeClasses("absolute inset-0", isHidden && "pointer-events-none opacity-0")}
    >
      {children}
    </View>
  );
}

/** Shows a stack of dialogs over `children`, and `Overlay` over both. Lower dialogs are hidden but keep their state. */
export function DialogProvider({ Overlay, children }) {
  const [dialogs, setDialogs] = useState([]);
  const nextDialogId = useRef(0);

  const openDialog = useCallback((Component, props) => {
    Keyboard.dismiss();
    const id = nextDialogId.current++;
    return new Promise((resolve) => {
      function onClose(result = null) {
        setDialogs((openDialogs) => openDialogs.filter((dialog) => dialog.id !== id));
        resolve(result);
      }
      setDialogs((openDialogs) => [...openDialogs, { id, element: <Component {...props} onClose={onClose} /> }]);
    });
  }, []);

  return (
    <OpenDialogContext value={openDialog}>
      {/* Without collapsable={false}, toggling aria-hidden would re-parent the native screen stack. */}
      <View aria-hidden={dialogs.length > 0} collapsable={false} className="flex-1">
        {children}
      </View>
      {dialogs.map(({ id, element }, index) => (
        <DialogLayer key={id} isHidden={index < dialogs.length - 1}>
          {element}
        </DialogLayer>
      ))}
      <Overlay hasOpenDialog={dialogs.length > 0} />
    </OpenDialogContext>
  );
}
