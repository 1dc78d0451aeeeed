import { mergeClasses } from "../utils/mergeClasses";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";
import { SelectionMark } from "./SelectionMark";

/** One choice in a dialog or picker. With a boolean `isSelected` it is a radio button. */
export function OptionCard({ icon, tone, color, isSelected, className, ...rowProps }) {
  const selectionProps =
    isSelected === undefined
      ? {}
      : { role: "radio", "aria-checked": isSelected, trailing: <SelectionMark isSelected={isSelected} /> };

  return (
    <ListRow
      leading={icon && <IconTile icon={icon} tone={tone} color={color} size={46} />}
      maxLineCount={4}
      className={mergeClasses("rounded-card bg-surface py-3", className)}
      {...selectionProps}
      {...rowProps}
    />
  );
}
