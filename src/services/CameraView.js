import { CameraView as NativeCameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";

export function CameraView({ ref, style, isTorchOn, onReady, onError }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    takePicture: async () => (await cameraRef.current.takePictureAsync()).uri,
  }));

  return (
    <NativeCameraView
      ref={cameraRef}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
