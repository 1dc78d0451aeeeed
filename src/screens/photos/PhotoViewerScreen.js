import { useState } from "react";
import { View } from "react-native";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { IconButton } from "../../components/IconButton";
import { QueryView } from "../../components/QueryView";
import { deletePhoto, listPhotos } from "../../database/photos";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { useAction } from "../../state/useAction";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { PhotoScreenFrame } from "./PhotoScreenFrame";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { PhotoViewport } from "./PhotoViewport";

function ThumbnailRow({ photos, selectedIndex, onSelect }) {
  return (
    <View className="flex-row flex-wrap justify-center gap-2 px-4 pt-3">
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={photo.id}
          photo={photo}
          index={index}
          className={["h-14 w-14", index === selectedIndex ? "border-2 border-white" : "opacity-60"]}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
}

function DeletePhotoButton({ photoId, onDeleted }) {
  const { t } = useLocalizer();
  const { database } = useAppContext();
  const { confirmDeletion } = useDialogs();

  const deleteAction = useAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t("photos:delete.title"),
      message: t("photos:delete.message"),
    });
    if (isConfirmed) {
      await database.write((connection) => deletePhoto(connection, photoId));
      onDeleted();
    }
  });

  return <IconButton icon="trash-outline" tone="fail" label={t("photos:delete.action")} onPress={deleteAction.run} />;
}

function PhotoViewer({ photos, initialPhotoId, isReadOnly, onEmpty }) {
  const { t, formatDate } = useLocalizer();
  const { fileStorage } = useAppContext().services;
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const photo = photos.find(({ id }) => id === photoId) ?? photos[0];
  const index = photos.indexOf(photo);
  const title = t("photos:viewer.title", { number: index + 1, photoCount: photos.length });
  const selectIndex = (newIndex) => setPhotoId((photos[newIndex] ?? photo).id);

  function handleDeleted() {
    if (photos.length === 1) {
      onEmpty();
    } else {
      selectIndex(index === photos.length - 1 ? index - 1 : index + 1);
    }
  }

  return (
    <PhotoScreenFrame
      title={title}
      subtitle={formatDate(photo.takenAt, "dateTime")}
      trailing={!isReadOnly && <DeletePhotoButton photoId={photo.id} onDeleted={handleDeleted} />}
    >
      <PhotoViewport
        key={photo.id}
        uri={fileStorage.getUri(photo.filePath)}
        label={title}
        onSwipe={(direction) => selectIndex(index + direction)}
      />
      {photos.length > 1 && <ThumbnailRow photos={photos} selectedIndex={index} onSelect={selectIndex} />}
    </PhotoScreenFrame>
  );
}

export function PhotoViewerScreen({ navigation, route }) {
  const { jobPointId, photoId, isReadOnly = false } = route.params;
  const { t } = useLocalizer();
  const query = useDatabaseQuery(listPhotos, [jobPointId]);

  if (query.data?.length > 0) {
    return (
      <PhotoViewer
        photos={query.data}
        initialPhotoId={photoId}
        isReadOnly={isReadOnly}
        onEmpty={() => navigation.goBack()}
      />
    );
  }
  return (
    <PhotoScreenFrame title={t("photos:title")}>
      <QueryView query={query} className="px-4">
        {() => null}
      </QueryView>
    </PhotoScreenFrame>
  );
}
