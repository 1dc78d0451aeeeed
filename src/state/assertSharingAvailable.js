import { UserFacingError } from "../domain/UserFacingError";

/** Throws a UserFacingError with `messageKey` if the device has no share sheet. */
export async function assertSharingAvailable(sharingService, messageKey) {
  if (!(await sharingService.isAvailable())) {
    throw new UserFacingError("sharingService.isAvailable returned false", { messageKey, articleId: "known-problems" });
  }
}
