import { CameraScreen } from "./CameraScreen";
import { PhotoViewerScreen } from "./PhotoViewerScreen";

export const photosRoutes = { Camera: CameraScreen, PhotoViewer: PhotoViewerScreen };
