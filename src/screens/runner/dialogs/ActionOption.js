import { useTranslation } from "react-i18next";
import { OptionCard } from "../../../components/OptionCard";
import { useAction } from "../../../state/useAction";

/** An option that runs the asynchronous `onPress`. `textKey` has the translations `title` and `subtitle`. */
export function ActionOption({ textKey, onPress, ...cardProps }) {
  const { t } = useTranslation("runner");
  const { run } = useAction(onPress);

  return <OptionCard title={t(`${textKey}.title`)} subtitle={t(`${textKey}.subtitle`)} onPress={run} {...cardProps} />;
}
