import { UserFacingError } from "../domain/UserFacingError";

/** `reason` is a key of `backup:errors`. */
export function createBackupError(reason, message, options) {
  return new UserFacingError(message, { messageKey: `backup:errors.${reason}`, articleId: "backup", ...options });
}
