import { useIsFocused } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { EmptyState } from "../../components/EmptyState";
import { EntranceView } from "../../components/EntranceView";
import { HintStrip } from "../../components/HintStrip";
import { IconButton } from "../../components/IconButton";
import { getJobPoint } from "../../database/jobPoints";
import { listPhotos, MAX_PHOTO_COUNT } from "../../database/photos";
import { useLocalizer } from "../../locales/useLocalizer";
import { savePhoto } from "../../recording/savePhoto";
import { useAppContext } from "../../state/AppContext";
import { useAction } from "../../state/useAction";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { mergeClasses } from "../../utils/mergeClasses";
import { CameraControls } from "./CameraControls";
import { PhotoScreenFrame } from "./PhotoScreenFrame";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { useDeferredRemoval } from "./useDeferredRemoval";
import { useLibraryPhotos } from "./useLibraryPhotos";

function TorchButton({ isOn, onChange }) {
  const { t } = useLocalizer();

  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon={isOn ? "flashlight" : "flashlight-outline"}
      tone={isOn ? "black" : "primary"}
      className={isOn && "bg-warning"}
      label={t("photos:camera.torch")}
      onPress={() => onChange(!isOn)}
    />
  );
}

function LatestPhoto({ photos, onOpen }) {
  const photo = photos.at(-1);

  return (
    <View className="absolute bottom-3 left-3">
      <EntranceView key={photo.id} fromScale={1.6}>
        <PhotoThumbnail
          photo={photo}
          index={photos.length - 1}
          className="border-2 border-white"
          onPress={() => onOpen(photo.id)}
        />
      </EntranceView>
    </View>
  );
}

/** Every photo belongs to the `jobPointId` with which the screen was opened, whatever the runner does meanwhile. */
export function PhotoCaptureScreen({ navigation, route }) {
  const { jobPointId } = route.params;
  const { t } = useLocalizer();
  const { services, database } = useAppContext();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const cameraRef = useRef(null);
  const [cameraStatus, setCameraStatus] = useState("starting");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { data: jobPoint } = useDatabaseQuery(getJobPoint, [jobPointId]);
  const { data: photos = [] } = useDatabaseQuery(listPhotos, [jobPointId]);
  const addLibraryPhotos = useLibraryPhotos(jobPointId);
  const saveAction = useAction((addPhotos) => addPhotos(), { errorKey: "photos:saveFailed" });
  const markReady = useCallback(() => setCameraStatus("ready"), []);
  useDeferredRemoval(navigation, saveAction.isRunning);

  const isLandscape = width > height;
  const isLimitReached = photos.length >= MAX_PHOTO_COUNT;
  const addCameraPhoto = async () =>
    savePhoto({ services, database }, jobPointId, await cameraRef.current.takePicture());

  function openViewer(photoId) {
    if (!saveAction.isRunning) {
      setCameraStatus("starting");
      navigation.navigate("PhotoViewer", { jobPointId, photoId });
    }
  }

  return (
    <PhotoScreenFrame
      title={jobPoint?.name ?? t("photos:add")}
      subtitle={t("photos:camera.count", { photoCount: photos.length, maxCount: MAX_PHOTO_COUNT })}
      trailing={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
    >
      <View className={mergeClasses("flex-1 gap-2.5 px-2.5", isLandscape && "flex-row")}>
        <View className="flex-1 justify-center overflow-hidden rounded-panel bg-surface">
          {cameraStatus === "failed" && (
            <EmptyState
              illustration="error"
              title={t("photos:camera.failedTitle")}
              message={t("photos:camera.failedMessage")}
              action={{
                label: t("common:actions.retry"),
                variant: "tinted",
                onPress: () => setCameraStatus("starting"),
              }}
            />
          )}
          {cameraStatus !== "failed" && isFocused && (
            <services.CameraView
              ref={cameraRef}
              style={StyleSheet.absoluteFill}
              isTorchOn={isTorchOn}
              onReady={markReady}
              onError={() => setCameraStatus("failed")}
            />
          )}
          {isLimitReached && (
            <HintStrip
              tone="warning"
              className="absolute inset-x-3 top-3"
              text={t("photos:limit.message", { maxCount: MAX_PHOTO_COUNT })}
            />
          )}
          {photos.length > 0 && <LatestPhoto photos={photos} onOpen={openViewer} />}
        </View>
        <CameraControls
          isVertical={isLandscape}
          isLimitReached={isLimitReached}
          canCapture={cameraStatus === "ready"}
          isSaving={saveAction.isRunning}
          onCapture={() => saveAction.run(addCameraPhoto)}
          onOpenLibrary={() => saveAction.run(addLibraryPhotos)}
          onDone={() => navigation.goBack()}
        />
      </View>
    </PhotoScreenFrame>
  );
}
