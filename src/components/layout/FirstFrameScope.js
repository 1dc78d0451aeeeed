import { createContext, use, useDeferredValue } from "react";

const FirstFrameContext = createContext(false);

/** Wraps a screen that is pushed, so that its transition can start before its content has been rendered. */
export function FirstFrameScope({ children }) {
  return <FirstFrameContext value={useDeferredValue(false, true)}>{children}</FirstFrameContext>;
}

/** Returns whether the screen is in its first frame, which shows only its header. */
export function useIsFirstFrame() {
  return use(FirstFrameContext);
}
