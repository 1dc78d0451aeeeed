import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { FigureRow } from "../../../components/FigureRow";
import { FieldError } from "../../../components/forms/FieldFrame";
import { getSizeError } from "../../../domain/structureLimits";
import { countPlannedItems, createPlannedDrafts } from "../../../domain/structurePlan";
import { countItemsByKind } from "../../../domain/structureTree";
import { joinParts } from "../../../domain/text";
import { useLocalizer } from "../../../locales/useLocalizer";

const PLANNED_KINDS = ["floor", "unit", "room", "point"];

function describeNameRange(drafts, sharedPrefix, { t }) {
  if (drafts.length < 2) {
    return drafts[0]?.name;
  }
  const lastName = drafts.at(-1).name.slice(sharedPrefix.length).trim();
  return t("buildings:generator.nameRange", { firstName: drafts[0].name, lastName });
}

/** Returns a text such as "1st floor to 6th floor · Flat 1 to 48". */
function describeNumbering(plan, target, localizer) {
  const drafts = createPlannedDrafts(plan, target, localizer);
  const floors = drafts.filter((draft) => draft.kind === "floor");
  const units = [...drafts, ...floors.flatMap((floor) => floor.children)].filter((draft) => draft.kind === "unit");
  return joinParts([
    describeNameRange(floors, "", localizer),
    describeNameRange(units, plan.unitName ?? "", localizer),
  ]);
}

function PlanPreview({ plan, counts, target }) {
  const localizer = useLocalizer();
  const numberingText = describeNumbering(plan, target, localizer);
  const figures = PLANNED_KINDS.filter((kind) => target.kinds.includes(kind)).map((kind) => ({
    label: localizer.t(`buildings:generator.level.${kind}`),
    value: counts[kind],
  }));

  return (
    <>
      <View className="-mx-3">
        <FigureRow figures={figures} isValueFirst />
      </View>
      {numberingText ? (
        <AppText variant="caption" numberOfLines={2} className="-mt-1 text-center">
          {numberingText}
        </AppText>
      ) : null}
    </>
  );
}

/** Previews what the form would add to `target`, which is `{ rows, parentId, kinds }`, above the submit button. */
export function PlanFooter({ form, schema, target, isSaving, onSubmit }) {
  const { t } = useLocalizer();
  const { data: plan } = schema.safeParse(useWatch({ control: form.control }));
  const buttonProps = { icon: "sparkles", label: t("buildings:generator.submit"), isBusy: isSaving, onPress: onSubmit };
  if (!plan) {
    return <Button {...buttonProps} />;
  }

  const counts = countPlannedItems(plan);
  const sizeError = getSizeError(countItemsByKind(target.rows), counts);
  const isEmpty = Object.values(counts).every((count) => count === 0);
  return (
    <>
      {sizeError ? (
        <FieldError message={t(sizeError.messageKey, sizeError.values)} />
      ) : (
        <PlanPreview plan={plan} counts={counts} target={target} />
      )}
      <Button {...buttonProps} disabled={isEmpty || sizeError !== null} />
    </>
  );
}
