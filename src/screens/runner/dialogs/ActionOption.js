import { OptionCard } from "../../../components/OptionCard";
import { useLocalizer } from "../../../locales/useLocalizer";
import { useBusyProps } from "../../../state/useBusyProps";

/** An option that runs the asynchronous `onPress`. `textKey` has the translations `title` and `subtitle`. */
export function ActionOption({ textKey, onPress, ...cardProps }) {
  const { t } = useLocalizer();
  const busyProps = useBusyProps(onPress);

  return (
    <OptionCard
      title={t(`runner:${textKey}.title`)}
      subtitle={t(`runner:${textKey}.subtitle`)}
      {...busyProps}
      {...cardProps}
    />
  );
}
