import { useNavigation } from "@react-navigation/native";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { getFollowUpCount, isJobFinished } from "../../domain/jobStatus";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAction } from "../../state/useAction";
import { useJobActions } from "./useJobActions";

/** Returns `openMenu(screenActions)`, which lists `screenActions` above the actions on the whole job. */
export function useJobMenu(job) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const { requestRevision, requestDeletion, canChooseCustomer, chooseCustomer, startFollowUp } = useJobActions(job);
  const followUpCount = isJobFinished(job) ? getFollowUpCount(job.outcomeCounts) : 0;

  const jobActions = [
    followUpCount > 0 && {
      icon: "repeat",
      title: t("jobs:menu.followUp"),
      subtitle: t("jobs:menu.followUpDetail", { count: followUpCount }),
      onSelect: startFollowUp,
    },
    canChooseCustomer && {
      icon: "person-add",
      title: t(job.customerId ? "jobs:menu.changeCustomer" : "jobs:menu.attachCustomer"),
      subtitle: job.customerName,
      onSelect: chooseCustomer,
    },
    // An import never replaces a job, so one that was sent unfinished could not come back with its results.
    isJobFinished(job) && {
      icon: "paper-plane",
      title: t("jobs:menu.send"),
      onSelect: () => navigation.navigate("SendData", { jobId: job.id }),
    },
    isJobFinished(job) && {
      icon: "lock-open",
      tone: "warning",
      title: t("jobs:menu.reopen"),
      onSelect: requestRevision,
    },
    { icon: "trash", tone: "fail", title: t("jobs:menu.delete"), onSelect: requestDeletion },
  ];

  const menuAction = useAction((screenActions = []) =>
    showMenu({ title: job.title, actions: [...screenActions, ...jobActions].filter(Boolean) }),
  );

  return menuAction.run;
}
