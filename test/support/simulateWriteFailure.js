/** Makes every database write fail, and silences the one warning that the app logs when it reports the failure. */
export function simulateWriteFailure({ simulatedDevice }) {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  simulatedDevice.setState({ isWritingFailing: true });
}
