import { OptionCard } from "../../../components/OptionCard";
import { useLocalizer } from "../../../locales/useLocalizer";
import { useAction } from "../../../state/useAction";

/** An option that runs the asynchronous `onPress`. `textKey` has the translations `title` and `subtitle`. */
export function ActionOption({ textKey, onPress, ...cardProps }) {
  const { t } = useLocalizer();
  const { run, isRunning } = useAction(onPress);

  return (
    <OptionCard
      title={t(`runner:${textKey}.title`)}
      subtitle={t(`runner:${textKey}.subtitle`)}
      isBusy={isRunning}
      onPress={run}
      {...cardProps}
    />
  );
}
