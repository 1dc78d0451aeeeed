import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { fileStorage } from "./fileStorage";

/** @type {import("./types").MailService} */
export const mailService = {
  isAvailable: isAvailableAsync,

  // The result is discarded, because Android reports "sent" whatever the user did.
  async composeMail({ recipients, subject, body, attachmentPath }) {
    await composeAsync({ recipients, subject, body, attachments: [fileStorage.getUri(attachmentPath)] });
  },
};
