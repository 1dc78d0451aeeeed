import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { FormDialog } from "../../components/dialogs/FormDialog";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { FormTextField } from "../../components/forms/FormTextField";
import { SelectField } from "../../components/forms/SelectField";
import { SegmentedControl } from "../../components/SegmentedControl";
import { addPointToJob } from "../../database/jobPointAddition";
import { formatLocationPath } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { getTemplate } from "../../procedures/templates";
import { useMessageStore } from "../../state/AppContext";
import { useDatabaseMutation } from "../../state/useAction";
import { createRequiredTextSchema } from "../../utils/formSchemas";
import { PointFields } from "../buildings/PointFields";
import { createPointSchema, getPointFormValues, getPointValues } from "../buildings/pointForm";

/** Selects `locationPath` or one of its ancestors; `depth` is the length of the selected path. */
function LocationField({ locationPath, depth, onChange }) {
  const { t } = useLocalizer();
  const { chooseOption } = useDialogs();
  const label = t("jobs:addPoint.location");
  const formatLocation = (length) => formatLocationPath(locationPath.slice(0, length)) || t("jobs:addPoint.topLevel");

  async function chooseLocation() {
    const options = Array.from({ length: locationPath.length + 1 }, (_, length) => ({
      value: length,
      title: formatLocation(length),
      isSelected: length === depth,
    }));
    onChange((await chooseOption({ title: label, options: options.reverse() })) ?? depth);
  }

  return <SelectField label={label} value={formatLocation(depth)} onPress={chooseLocation} />;
}

/**
 * Adds a point, or a room with its first point, at or above `locationPath`. It closes with true once it has.
 * `templateId` preselects the procedure.
 */
export function AddPointDialog({ jobId, locationPath, templateId, onClose }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const showSuccess = useMessageStore((state) => state.showSuccess);
  const [kind, setKind] = useState("point");
  const [depth, setDepth] = useState(locationPath.length);
  const availablePath = kind === "room" ? locationPath.filter((node) => node.kind !== "room") : locationPath;
  const selectedPath = availablePath.slice(0, depth);
  const roomShape = kind === "room" ? { roomName: createRequiredTextSchema(localizer) } : {};
  const defaultPoint = templateId ? { templateId, name: localizer.localizeText(getTemplate(templateId).title) } : {};
  const form = useForm({
    defaultValues: { ...getPointFormValues(defaultPoint, localizer), roomName: "" },
    resolver: zodResolver(createPointSchema(localizer).extend(roomShape)),
  });
  const { isDirty } = form.formState;
  const addMutation = useDatabaseMutation(addPointToJob);

  const submitPoint = form.handleSubmit(async ({ roomName, ...values }) => {
    if (await addMutation.run(jobId, { ...getPointValues(values), roomName, locationPath: selectedPath })) {
      showSuccess("jobs:addPoint.done", { name: values.name });
      onClose(true);
    }
  });

  return (
    <FormDialog
      title={t("jobs:addPoint.title")}
      submitLabel={t("common:actions.add")}
      isDirty={isDirty}
      isBusy={addMutation.isRunning}
      onSubmit={submitPoint}
      onClose={onClose}
    >
      <SegmentedControl
        label={t("jobs:addPoint.kind")}
        options={["point", "room"].map((value) => ({ value, label: t(`jobs:addPoint.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {availablePath.length > 0 && (
        <LocationField locationPath={availablePath} depth={selectedPath.length} onChange={setDepth} />
      )}
      {kind === "room" && <FormTextField control={form.control} name="roomName" label={t("jobs:addPoint.roomName")} />}
      <PointFields form={form} />
    </FormDialog>
  );
}
