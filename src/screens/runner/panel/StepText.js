import { AppText } from "../../../components/AppText";
import { useLocalizer } from "../../../locales/useLocalizer";
import { mergeClasses } from "../../../utils/mergeClasses";
import { useRunnerStore } from "../RunnerContext";

/** The detailed instruction of the current step, if it has one. */
export function StepText({ className, ...textProps }) {
  const { localizeText } = useLocalizer();
  const text = useRunnerStore((state) => state.step.text);

  if (!text) {
    return null;
  }
  return (
    <AppText tone="secondary" className={mergeClasses("px-1", className)} {...textProps}>
      {localizeText(text)}
    </AppText>
  );
}
