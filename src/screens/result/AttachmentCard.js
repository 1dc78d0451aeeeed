import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { HintStrip } from "../../components/HintStrip";
import { IconTile } from "../../components/IconTile";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { MAX_PHOTO_COUNT } from "../../database/photos";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { useAction } from "../../state/useAction";
import { useCurrentDate } from "../../state/useCurrentDate";
import { PhotoThumbnail } from "../photos/PhotoThumbnail";
import { useAddPhoto } from "../photos/useAddPhoto";
import { useEditNote } from "../photos/useEditNote";
import { describeSources } from "./describeRecordings";

const UNLIMITED_LINE_COUNT = 0;

function PermissionHint() {
  const { t } = useLocalizer();
  const { systemSettings } = useAppContext().services;
  const settingsAction = useAction(systemSettings.openAppSettings, { errorKey: "common:errors.actionFailed" });

  return (
    <HintStrip
      tone="warning"
      icon="lock-closed"
      className="mx-3.5 mb-3.5"
      text={t("common:actions.openSettings")}
      detail={t("photos:denied.both.message")}
      onPress={settingsAction.run}
    />
  );
}

function PhotoSection({ jobPointId, isReadOnly }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { addPhoto, photos, isAvailable, isAdding } = useAddPhoto(jobPointId);
  const canAdd = !isReadOnly && photos.length < MAX_PHOTO_COUNT;
  const countText = t("photos:count", { photoCount: photos.length, maxCount: MAX_PHOTO_COUNT });
  const rowProps = canAdd
    ? { title: t("photos:add"), disabled: !isAvailable, isBusy: isAdding, onPress: addPhoto }
    : { title: t("photos:title") };

  return (
    <>
      <ListRow
        leading={<IconTile icon="camera" />}
        subtitle={isReadOnly ? t("photos:total", { count: photos.length }) : countText}
        {...rowProps}
      />
      {canAdd && !isAvailable && <PermissionHint />}
      {photos.length > 0 && (
        <View className="flex-row flex-wrap px-2.5 pb-2.5">
          {photos.map((photo, index) => (
            <View key={photo.id} className="aspect-square w-1/4 p-1">
              <PhotoThumbnail
                photo={photo}
                index={index}
                className="h-full w-full"
                onPress={() => navigation.navigate("PhotoViewer", { jobPointId, photoId: photo.id, isReadOnly })}
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

function NoteRow({ jobPointId, isReadOnly }) {
  const { t } = useLocalizer();
  const { note, editNote, isOpening } = useEditNote(jobPointId);

  return (
    <ListRow
      leading={<IconTile icon="create" />}
      title={t("photos:note.title")}
      subtitle={note ?? t(isReadOnly ? "photos:note.none" : "photos:note.add")}
      maxLineCount={UNLIMITED_LINE_COUNT}
      {...(isReadOnly ? {} : { isBusy: isOpening, onPress: editNote })}
    />
  );
}

/** The photos and the note of a point, and the sources of its values. */
export function AttachmentCard({ jobPointId, recordings, isReadOnly }) {
  const sources = describeSources(recordings, useLocalizer(), useCurrentDate());

  return (
    <ListCard>
      <PhotoSection jobPointId={jobPointId} isReadOnly={isReadOnly} />
      <NoteRow jobPointId={jobPointId} isReadOnly={isReadOnly} />
      {sources.map(({ icon, ...texts }, index) => (
        <ListRow key={index} leading={<IconTile icon={icon} />} maxLineCount={UNLIMITED_LINE_COUNT} {...texts} />
      ))}
    </ListCard>
  );
}
