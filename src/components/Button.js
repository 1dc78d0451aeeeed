import { mergeClasses } from "../utils/mergeClasses";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { className: "bg-accentFill", tone: "white" },
  tinted: { className: "bg-accentTint", tone: "accent" },
  danger: { className: "bg-failFill", tone: "white" },
  neutral: { className: "bg-primary/10", tone: "primary" },
  inverse: { className: "bg-primary", tone: "background" },
};

export function Button({
  label,
  variant = "primary",
  icon,
  trailingIcon,
  isCompact = false,
  isBusy = false,
  className,
  ...touchableProps
}) {
  const { className: variantClassName, tone } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      className={mergeClasses(
        "flex-row items-center justify-center gap-2 rounded-control px-4 py-1.5",
        isCompact ? "min-h-12" : "min-h-14",
        variantClassName,
        className,
      )}
      {...touchableProps}
    >
      {isBusy && <Spinner tone={tone} />}
      {!isBusy && icon && <Icon name={icon} size={19} tone={tone} />}
      <AppText variant="row" tone={tone} className="shrink text-center text-[17px] leading-[21px]">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={19} tone={tone} />}
    </Touchable>
  );
}
