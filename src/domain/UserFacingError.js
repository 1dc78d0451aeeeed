/**
 * An expected refusal that the user can act on. `message` is technical; the screen shows the translation of
 * `messageKey` with `values`, and links to the support article `articleId` if there is one.
 */
export class UserFacingError extends Error {
  constructor(message, { messageKey, values = {}, articleId = null, cause }) {
    super(message, { cause });
    this.name = "UserFacingError";
    this.messageKey = messageKey;
    this.values = values;
    this.articleId = articleId;
  }
}
