import { DEFAULT_FREE_BYTE_COUNT } from "../createSimulatedDevice";

/** Returns the panel's single-choice controls. The first option of each is the initial state. */
export function getControlGroups({ fakeSensor, simulatedDevice }) {
  const setCondition = (name) => (value) => simulatedDevice.setState({ [name]: value });
  const permissionOptions = { Granted: "granted", Denied: "denied" };
  const failureOptions = { Working: false, Failing: true };

  return [
    {
      title: "Sensor link",
      options: {
        Working: "restoreDevice",
        "Switched off": "simulateDisconnect",
        Silent: "simulateSilence",
        Incompatible: "simulateIncompatibility",
      },
      applyValue: (functionName) => fakeSensor[functionName](),
    },
    {
      title: "Waveform (choose before zeroing)",
      options: { Sine: "sine", "Warming tap": "warmingTap", "Tight pipe": "tightPipe", "Leaking pipe": "leakingPipe" },
      applyValue: fakeSensor.setWaveform,
    },
    {
      title: "Bluetooth",
      options: { On: "on", Off: "off", Denied: "unauthorized", "Location off": "locationOff", None: "unsupported" },
      applyValue: fakeSensor.setBluetoothState,
    },
    { title: "Advertising", options: { On: true, Off: false }, applyValue: fakeSensor.setAdvertising },
    { title: "Sensor battery", options: { Charged: 82, Low: 9 }, applyValue: fakeSensor.setBattery },
    {
      title: "Free storage",
      options: { Ample: DEFAULT_FREE_BYTE_COUNT, "20 MB": 20e6, None: 0 },
      applyValue: setCondition("freeByteCount"),
    },
    { title: "Camera", options: failureOptions, applyValue: setCondition("isCameraFailing") },
    { title: "Camera permission", options: permissionOptions, applyValue: setCondition("cameraPermission") },
    { title: "Library permission", options: permissionOptions, applyValue: setCondition("libraryPermission") },
    {
      title: "Sharing and e-mail",
      options: { Available: true, Unavailable: false },
      applyValue: setCondition("isSharingAvailable"),
    },
    {
      title: "File access",
      options: { Working: false, Stalled: true },
      applyValue: setCondition("isFileAccessStalled"),
    },
    { title: "Printing", options: failureOptions, applyValue: setCondition("isPrintingFailing") },
    { title: "Database writes", options: failureOptions, applyValue: setCondition("isWritingFailing") },
    { title: "Database reads", options: failureOptions, applyValue: setCondition("isReadingFailing") },
  ];
}
