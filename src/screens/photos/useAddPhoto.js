import { useNavigation } from "@react-navigation/native";
import { useDialogs } from "../../components/dialogs/useDialogs";
import { listPhotos, MAX_PHOTO_COUNT } from "../../database/photos";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { useAction } from "../../state/useAction";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { useDenialExplanation } from "./useDenialExplanation";
import { useLibraryPhotos } from "./useLibraryPhotos";
import { usePhotoPermissions } from "./usePhotoPermissions";

/**
 * `addPhoto()` opens the camera, offers the library if the camera is denied, and otherwise explains why no photo can
 * be added. `isAvailable` is false if both are denied.
 */
export function useAddPhoto(jobPointId) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { photoService, systemSettings } = useAppContext().services;
  const { showMenu, confirmAction } = useDialogs();
  const { isAvailable, requestAccess } = usePhotoPermissions();
  const addLibraryPhotos = useLibraryPhotos(jobPointId);
  const explainDenial = useDenialExplanation();
  const { data: photos = [] } = useDatabaseQuery(listPhotos, [jobPointId]);

  async function explainLimit() {
    const isConfirmed = await confirmAction({
      icon: "images",
      title: t("photos:limit.title"),
      message: t("photos:limit.message", { maxCount: MAX_PHOTO_COUNT }),
      confirmLabel: t("photos:limit.review"),
    });
    if (isConfirmed) {
      navigation.navigate("PhotoViewer", { jobPointId });
    }
  }

  function offerLibrary() {
    return showMenu({
      icon: "camera",
      tone: "warning",
      title: t("photos:denied.camera.title"),
      message: t("photos:denied.camera.message"),
      actions: [
        { icon: "images", title: t("photos:library"), subtitle: t("photos:libraryHint"), onSelect: addLibraryPhotos },
        {
          icon: "settings",
          title: t("common:actions.openSettings"),
          subtitle: t("photos:denied.camera.settingsHint"),
          onSelect: systemSettings.openAppSettings,
        },
      ],
    });
  }

  async function addPhoto() {
    if (photos.length >= MAX_PHOTO_COUNT) {
      await explainLimit();
    } else if (await requestAccess("camera")) {
      navigation.navigate("PhotoCapture", { jobPointId });
    } else if ((await photoService.getPermission("library")) === "denied") {
      await explainDenial("both");
    } else {
      await offerLibrary();
    }
  }

  const { run, isRunning } = useAction(addPhoto, { errorKey: "photos:saveFailed" });
  return { addPhoto: run, photos, isAvailable, isAdding: isRunning };
}
