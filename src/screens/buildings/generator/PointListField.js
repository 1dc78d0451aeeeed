import { useController } from "react-hook-form";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { useDialogs } from "../../../components/dialogs/useDialogs";
import { IconButton } from "../../../components/IconButton";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { useLocalizer } from "../../../locales/useLocalizer";
import { getTemplate } from "../../../procedures/templates";
import { QUANTITY_STYLES } from "../../../theme/tokens";
import { describePoint } from "../structureTexts";
import { PointDialog } from "./PointDialog";

function PlannedPointRow({ point, onEdit, onRemove }) {
  const localizer = useLocalizer();

  return (
    <View className="flex-row items-center">
      <ListRow
        leading={<IconTile {...QUANTITY_STYLES[getTemplate(point.templateId).quantity]} size={40} />}
        title={point.name}
        subtitle={describePoint(point, localizer)}
        trailing={null}
        className="min-h-12 flex-1 gap-2.5 p-0"
        onPress={onEdit}
      />
      <IconButton
        icon="close"
        tone="secondary"
        label={localizer.t("buildings:generator.removePoint", { name: point.name })}
        onPress={onRemove}
      />
    </View>
  );
}

export function PointListField({ control }) {
  const { t } = useLocalizer();
  const { openDialog } = useDialogs();
  const {
    field: { value: points, onChange },
  } = useController({ control, name: "points" });

  /** An `index` past the end appends a point. */
  async function editPoint(index) {
    const point = await openDialog(PointDialog, { point: points[index] });
    if (point) {
      onChange([...points.slice(0, index), point, ...points.slice(index + 1)]);
    }
  }

  const removePoint = (index) => onChange(points.filter((_, otherIndex) => otherIndex !== index));

  return (
    <>
      {points.map((point, index) => (
        <PlannedPointRow
          key={index}
          point={point}
          onEdit={() => editPoint(index)}
          onRemove={() => removePoint(index)}
        />
      ))}
      <Button
        variant="tinted"
        isCompact
        icon="add"
        label={t("buildings:item.addPoint")}
        onPress={() => editPoint(points.length)}
      />
    </>
  );
}
