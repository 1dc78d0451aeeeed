import { useNavigation } from "@react-navigation/native";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { getFollowUpCount, isJobFinished } from "../../domain/jobStatus";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAction } from "../../state/useAction";
import { useJobActions } from "./useJobActions";

/** Returns `openMenu(screenOptions)`. `screenOptions` are listed first; the `value` of an option is its action. */
export function useJobMenu(job) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const { confirmReopen, confirmDelete, canChooseCustomer, chooseCustomer, startFollowUp } = useJobActions(job);
  const followUpCount = isJobFinished(job) ? getFollowUpCount(job.outcomeCounts) : 0;

  const jobOptions = [
    followUpCount > 0 && {
      icon: "repeat",
      title: t("jobs:menu.followUp"),
      subtitle: t("jobs:menu.followUpDetail", { count: followUpCount }),
      value: startFollowUp,
    },
    canChooseCustomer && {
      icon: "person-add",
      title: t(job.customerId ? "jobs:menu.changeCustomer" : "jobs:menu.attachCustomer"),
      subtitle: job.customerName,
      value: chooseCustomer,
    },
    // An import never replaces a job, so one that was sent unfinished could not come back with its results.
    isJobFinished(job) && {
      icon: "paper-plane",
      title: t("jobs:menu.send"),
      value: () => navigation.navigate("SendData", { jobId: job.id }),
    },
    isJobFinished(job) && { icon: "lock-open", tone: "warning", title: t("jobs:menu.reopen"), value: confirmReopen },
    { icon: "trash", tone: "fail", title: t("jobs:menu.delete"), value: confirmDelete },
  ];

  const menuAction = useAction(async (screenOptions = []) => {
    const runOption = await chooseOption({
      title: job.title,
      options: [...screenOptions, ...jobOptions].filter(Boolean),
    });
    await runOption?.();
  });

  return menuAction.run;
}
