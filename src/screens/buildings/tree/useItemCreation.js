import { useNavigation } from "@react-navigation/native";
import { useDialogs } from "../../../components/dialogs/useDialogs";
import { addNode } from "../../../database/structureEdits";
import { suggestNodeName } from "../../../domain/structureNames";
import { getChildKinds } from "../../../domain/structureTree";
import { useLocalizer } from "../../../locales/useLocalizer";
import { useDatabaseMutation } from "../../../state/useAction";
import { getKindStyle } from "../itemStyles";

function getCreationOptions(kinds, { t }) {
  const generatorOption = {
    value: "generator",
    icon: "sparkles",
    title: t("buildings:generator.title"),
    subtitle: t("buildings:generator.detail"),
  };
  const kindOptions = kinds.map((kind) => ({
    value: kind,
    ...getKindStyle(kind),
    title: t(kind === "point" ? "buildings:point.title" : `common:nodeKind.${kind}`),
    subtitle: t(`buildings:example.${kind}`),
  }));
  return [generatorOption, ...kindOptions];
}

/** Returns the functions that add to a `parent`, which is a node's row or the root row. */
export function useItemCreation(tree) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const { chooseOption, editText } = useDialogs();
  const addMutation = useDatabaseMutation(addNode);

  function openNodeDialog({ id: parentId, buildingId }, kind) {
    return editText({
      title: t(`buildings:add.${kind}`),
      label: t("buildings:field.name"),
      placeholder: t(`buildings:example.${kind}`),
      initialText: suggestNodeName(tree.rows, { kind, parentId }, localizer),
      onSave: (name) => addMutation.run({ buildingId, parentId, kind, name }),
    });
  }

  function openGenerator(parent) {
    navigation.navigate("StructureGenerator", { buildingId: parent.buildingId, parentId: parent.id });
  }

  async function addItem(parent) {
    const kinds = getChildKinds(parent.kind);
    const title = t("buildings:add.title", { name: parent.name });
    const choice =
      kinds.length === 1 ? kinds[0] : await chooseOption({ title, options: getCreationOptions(kinds, localizer) });
    if (!choice) {
      return;
    }
    tree.expandNode(parent);
    if (choice === "generator") {
      openGenerator(parent);
    } else if (choice === "point") {
      navigation.navigate("PointEditor", { buildingId: parent.buildingId, nodeId: parent.id });
    } else {
      await openNodeDialog(parent, choice);
    }
  }

  return { addItem, openGenerator };
}
