import { useDialogs } from "../../components/dialogs/useDialogs";
import { getCustomer } from "../../database/customers";
import { joinParts } from "../../domain/text";
import { UserFacingError } from "../../domain/UserFacingError";
import { useLocalizer } from "../../locales/useLocalizer";
import { buildReportMail, createReportAttachment } from "../../reports/reportAttachment";
import { useAppContext } from "../../state/AppContext";
import { assertSharingAvailable } from "../../state/assertSharingAvailable";
import { useAction } from "../../state/useAction";

async function listMailContacts(connection, customerId) {
  const contacts = customerId ? (await getCustomer(connection, customerId)).contacts : [];
  return contacts.filter((contact) => contact.email);
}

/** Returns `{ shareReport, mailReport }` for a finished job. */
export function useReportSending(job) {
  const { t } = useLocalizer();
  const { services, database } = useAppContext();
  const { chooseOption } = useDialogs();
  const { sharingService, mailService } = services;
  // Both use one action, because the system presents only one sheet at a time.
  const { run } = useAction((sendReport) => sendReport(), { errorKey: "signing:errors.sendFailed" });

  /** Resolves to the recipients' addresses, or to undefined if the user cancels. */
  async function chooseRecipients() {
    const contacts = await database.read((connection) => listMailContacts(connection, job.customerId));
    const addresses = contacts.map((contact) => contact.email);
    if (contacts.length <= 1) {
      return addresses;
    }
    const contactOptions = contacts.map(({ name, role, email }) => ({
      icon: "person",
      title: name,
      subtitle: joinParts([role, email], "\n"),
      value: [email],
    }));
    const allOption = { icon: "people", title: t("signing:preview.allContacts"), value: addresses };
    return chooseOption({
      icon: "mail",
      title: t("signing:preview.recipientTitle"),
      options: [...contactOptions, allOption],
    });
  }

  async function openShareSheet() {
    await assertSharingAvailable(sharingService, "signing:errors.sharingUnavailable");
    await sharingService.shareFile(await createReportAttachment({ services, database }, job), "application/pdf");
  }

  async function openMailComposer() {
    if (!(await mailService.isAvailable())) {
      throw new UserFacingError("mailService.isAvailable returned false", {
        messageKey: "signing:errors.mailUnavailable",
        articleId: "known-problems",
      });
    }
    const recipients = await chooseRecipients();
    if (recipients) {
      const attachmentPath = await createReportAttachment({ services, database }, job);
      await mailService.composeMail({ recipients, ...buildReportMail(job), attachmentPath });
    }
  }

  return { shareReport: () => run(openShareSheet), mailReport: () => run(openMailComposer) };
}
