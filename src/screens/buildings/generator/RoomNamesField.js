import { useController } from "react-hook-form";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useDialogs } from "../../../components/dialogs/useDialogs";
import { Icon } from "../../../components/Icon";
import { useIsNarrowWindow } from "../../../components/layout/useIsNarrowWindow";
import { Touchable } from "../../../components/Touchable";
import { useLocalizer } from "../../../locales/useLocalizer";
import { mergeClasses } from "../../../utils/mergeClasses";

const COMMON_ROOM_KEYS = ["kitchen", "bathroom", "toilet", "livingRoom", "bedroom"];

function RoomChip({ label, icon, isSelected, ...touchableProps }) {
  const tone = isSelected ? "white" : "primary";
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <Touchable
      aria-label={label}
      className={mergeClasses(
        "min-h-12 grow flex-row items-center gap-1.5 rounded-control pl-3 pr-1",
        isNarrowWindow ? "w-full" : "basis-[46%]",
        isSelected ? "bg-accentFill" : "bg-field",
      )}
      {...touchableProps}
    >
      <Icon name={icon} size={17} tone={tone} />
      <AppText variant="strong" tone={tone} numberOfLines={2} className="shrink text-[14px]">
        {label}
      </AppText>
    </Touchable>
  );
}

/** The rooms are generated in the order in which they are selected. */
export function RoomNamesField({ control }) {
  const { t } = useLocalizer();
  const { editText } = useDialogs();
  const {
    field: { value: roomNames, onChange },
  } = useController({ control, name: "roomNames" });
  const commonNames = COMMON_ROOM_KEYS.map((key) => t(`buildings:generator.room.${key}`));

  function selectRoom(name) {
    onChange([...new Set([...roomNames, name])]);
    return true;
  }

  function renderRoom(name) {
    const isSelected = roomNames.includes(name);
    const toggleRoom = () => (isSelected ? onChange(roomNames.filter((other) => other !== name)) : selectRoom(name));
    return (
      <RoomChip
        key={name}
        role="checkbox"
        aria-checked={isSelected}
        isSelected={isSelected}
        icon={isSelected ? "checkmark" : "add"}
        label={name}
        onPress={toggleRoom}
      />
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {[...new Set([...commonNames, ...roomNames])].map(renderRoom)}
      <RoomChip
        icon="create-outline"
        label={t("buildings:generator.otherRoom")}
        onPress={() =>
          editText({ title: t("buildings:add.room"), label: t("buildings:field.name"), onSave: selectRoom })
        }
      />
    </View>
  );
}
