import { useController, useWatch } from "react-hook-form";
import { Card } from "../../../components/Card";
import { FieldFrame } from "../../../components/forms/FieldFrame";
import { FormTextField } from "../../../components/forms/FormTextField";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { getFloorName } from "../../../domain/structureNames";
import { useLocalizer } from "../../../locales/useLocalizer";
import { CountField } from "./CountField";
import { LevelHeader } from "./LevelHeader";
import { parseCount } from "./planForm";
import { PointListField } from "./PointListField";
import { RoomNamesField } from "./RoomNamesField";

const NUMBERING_OPTIONS = [
  { value: "consecutive", label: "1, 2, 3 …" },
  { value: "byFloor", label: "101, 102, 201 …" },
];

function SegmentedField({ control, name, label, options }) {
  const { field } = useController({ control, name });

  return (
    <FieldFrame label={label}>
      <SegmentedControl label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

/** One card for each level in `kinds`, from floors down to points. */
export function PlanFields({ control, kinds }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [floorCount, unitCount, roomNames] = useWatch({ control, name: ["floorCount", "unitCount", "roomNames"] });
  const hasFloors = parseCount(floorCount) > 0;
  const hasUnits = parseCount(unitCount) > 0;
  const unitParentKind = hasFloors ? "floor" : null;
  const roomParentKind = hasUnits ? "unit" : unitParentKind;
  const pointParentKind = roomNames.length > 0 ? "room" : roomParentKind;
  const firstFloorOptions = [0, 1].map((number) => ({ value: number, label: getFloorName(number, localizer) }));

  return (
    <>
      {kinds.includes("floor") && (
        <Card>
          <CountField control={control} name="floorCount" kind="floor" />
          {hasFloors && (
            <SegmentedField
              control={control}
              name="firstFloorNumber"
              label={t("buildings:generator.firstFloor")}
              options={firstFloorOptions}
            />
          )}
        </Card>
      )}
      {kinds.includes("unit") && (
        <Card>
          <CountField control={control} name="unitCount" kind="unit" parentKind={unitParentKind} />
          {hasUnits && <FormTextField control={control} name="unitName" label={t("buildings:generator.unitName")} />}
          {hasUnits && hasFloors && (
            <SegmentedField
              control={control}
              name="unitNumbering"
              label={t("buildings:generator.unitNumbering")}
              options={NUMBERING_OPTIONS}
            />
          )}
        </Card>
      )}
      <Card>
        <LevelHeader kind="room" parentKind={roomParentKind} />
        <RoomNamesField control={control} />
      </Card>
      <Card>
        <LevelHeader kind="point" parentKind={pointParentKind} />
        <PointListField control={control} />
      </Card>
    </>
  );
}
