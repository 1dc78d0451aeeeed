import { useNavigation } from "@react-navigation/native";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { createFollowUpJob } from "../../database/jobCreation";
import { attachCustomer, deleteJob, reopenJob } from "../../database/jobs";
import { isJobFinished } from "../../domain/jobStatus";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { useCustomerPicker } from "../customers/useCustomerPicker";

/** Returns the actions on a whole job, each with its dialog, write and navigation. They reject if the write fails. */
export function useJobActions(job) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { database, stores } = useAppContext();
  const { confirmAction, confirmDeletion } = useDialogs();
  const pickCustomer = useCustomerPicker();
  const { showSuccess } = stores.messageStore.getState();

  function replaceJobScreens(newRoutes) {
    const state = navigation.getState();
    const routes = [...state.routes.filter((route) => route.params?.jobId !== job.id), ...newRoutes];
    navigation.reset({ index: routes.length - 1, routes });
  }

  async function requestRevision() {
    const isConfirmed = await confirmAction({
      icon: "lock-open",
      tone: "warning",
      title: t("jobs:reopen.title"),
      message: t("jobs:reopen.message", { revision: job.revision + 1 }),
      confirmLabel: t("jobs:reopen.confirm"),
    });
    if (isConfirmed) {
      await database.write((connection) => reopenJob(connection, job.id));
      navigation.popTo("JobOverview", { jobId: job.id });
    }
  }

  async function requestDeletion() {
    const isConfirmed = await confirmDeletion({
      title: t("jobs:delete.title"),
      message: t(isJobFinished(job) ? "jobs:delete.finishedMessage" : "jobs:delete.message", { title: job.title }),
    });
    if (isConfirmed) {
      await database.write((connection) => deleteJob(connection, job.id));
      replaceJobScreens([]);
    }
  }

  async function chooseCustomer() {
    const customer = await pickCustomer({ canCreate: true, selectedId: job.customerId });
    if (customer) {
      await database.write((connection) => attachCustomer(connection, job.id, customer.id));
      showSuccess(isJobFinished(job) ? "jobs:attach.filed" : "jobs:attach.done", { name: customer.name });
    }
  }

  async function startFollowUp() {
    const jobId = await database.write((connection) => createFollowUpJob(connection, job.id));
    replaceJobScreens([{ name: "JobOverview", params: { jobId } }]);
    showSuccess("jobs:followUp.done");
  }

  // A PDF that names one customer must not appear in the archive or export of another.
  const canChooseCustomer = job.mode === "quick" && !job.signedHeader?.customer;

  return { requestRevision, requestDeletion, canChooseCustomer, chooseCustomer, startFollowUp };
}
