import { Image } from "expo-image";
import { useImperativeHandle } from "react";

const SCENE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1800" height="2400" viewBox="0 0 300 400">
  <rect width="300" height="400" fill="#c9ced6"/>
  <path d="M0 80h300M0 160h300M0 240h300M0 320h300M75 0v400M150 0v400M225 0v400" stroke="#b4bac4" stroke-width="2"/>
  <path d="M0 280h210a30 30 0 0 0 30-30V0" fill="none" stroke="#b4693a" stroke-width="26"/>
  <rect x="98" y="205" width="24" height="66" fill="#c9a23f"/>
  <rect x="84" y="260" width="52" height="40" rx="6" fill="#d9b550"/>
  <circle cx="110" cy="160" r="58" fill="#fff" stroke="#3b414c" stroke-width="9"/>
  <path d="M77 188a43 43 0 1 1 66 0" fill="none" stroke="#3b414c" stroke-width="7" stroke-dasharray="2 14"/>
  <path d="M110 160l24-27" stroke="#d3302a" stroke-width="4" stroke-linecap="round"/>
  <circle cx="110" cy="160" r="6" fill="#3b414c"/>
</svg>`;
const SCENE_URI = `data:image/svg+xml;base64,${btoa(SCENE_SVG)}`;

/** Shows and captures a drawn scene, so that the preview needs no webcam. */
export function FakeCameraView({ ref, style, onReady }) {
  useImperativeHandle(ref, () => ({ takePicture: async () => SCENE_URI }));

  return <Image source={{ uri: SCENE_URI }} style={style} contentFit="cover" onLoad={onReady} />;
}
