import { createStore } from "zustand/vanilla";
import { UserFacingError } from "../domain/UserFacingError";

/** The one message that is shown above every screen and dialog. */
export function createMessageStore() {
  return createStore((set) => ({
    message: null,
    showSuccess: (messageKey, values) => set({ message: { tone: "pass", messageKey, values } }),
    dismissMessage: () => set({ message: null }),

    /** Shows a UserFacingError's own message, and `fallbackKey` for any other error. */
    showError(error, fallbackKey = "common:errors.saveFailed") {
      if (error instanceof UserFacingError) {
        const { messageKey, values, articleId } = error;
        set({ message: { tone: "fail", messageKey, values, articleId } });
      } else {
        console.warn(error);
        set({ message: { tone: "fail", messageKey: fallbackKey, articleId: "known-problems" } });
      }
    },
  }));
}
