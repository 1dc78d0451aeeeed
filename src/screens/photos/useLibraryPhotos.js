import { listPhotos, MAX_PHOTO_COUNT } from "../../database/photos";
import { savePhoto } from "../../recording/savePhoto";
import { useAppContext, useMessageStore } from "../../state/AppContext";
import { useDenialExplanation } from "./useDenialExplanation";
import { usePhotoPermissions } from "./usePhotoPermissions";

/** Returns `addLibraryPhotos()`, which stores the photos that the user picks. It rejects if one cannot be stored. */
export function useLibraryPhotos(jobPointId) {
  const { services, database } = useAppContext();
  const showSuccess = useMessageStore((state) => state.showSuccess);
  const { requestAccess } = usePhotoPermissions();
  const explainDenial = useDenialExplanation();

  return async function addLibraryPhotos() {
    if (!(await requestAccess("library"))) {
      const isCameraDenied = (await services.photoService.getPermission("camera")) === "denied";
      await explainDenial(isCameraDenied ? "both" : "library");
      return;
    }
    const photos = await database.read((connection) => listPhotos(connection, jobPointId));
    const sourceUris = await services.photoService.pickImages(MAX_PHOTO_COUNT - photos.length);
    // One at a time, because each decoded image takes up to 200 MB.
    for (const sourceUri of sourceUris) {
      await savePhoto({ services, database }, jobPointId, sourceUri);
    }
    if (sourceUris.length > 0) {
      showSuccess("photos:added", { count: sourceUris.length });
    }
  };
}
