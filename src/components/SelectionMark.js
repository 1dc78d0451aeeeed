import { Icon } from "./Icon";

const ICONS = { true: "checkmark-circle", false: "ellipse-outline", mixed: "remove-circle" };

/** The mark of a checkbox or radio row. `isSelected` is true, false or "mixed", like `aria-checked`. */
export function SelectionMark({ isSelected }) {
  return <Icon name={ICONS[isSelected]} size={26} tone={isSelected ? "accent" : "neutralMark"} />;
}
