import { useTranslation } from "react-i18next";
import { OUTCOME_STYLES } from "../theme/tokens";
import { Badge } from "./Badge";

/** Shows an outcome as a word and an icon: "Fail", or with `count`, "2 fail". */
export function OutcomeBadge({ outcome, count, ...badgeProps }) {
  const { t } = useTranslation();
  const label = count === undefined ? t(`outcome.${outcome}`) : t(`outcomeCount.${outcome}`, { count });

  return <Badge label={label} {...OUTCOME_STYLES[outcome]} {...badgeProps} />;
}
