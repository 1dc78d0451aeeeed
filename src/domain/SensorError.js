const BLUETOOTH_REASONS = ["off", "unauthorized", "unsupported", "locationOff"];

/** A failure of the SensorService. `reason` is one of BLUETOOTH_REASONS, "incompatible" or "failed". */
export class SensorError extends Error {
  constructor(message, { reason, cause }) {
    super(message, { cause });
    this.name = "SensorError";
    this.reason = reason;
  }
}

/** Tells whether `reason` is a state of the phone that rules out every device. */
export function isBluetoothUnavailable(reason) {
  return BLUETOOTH_REASONS.includes(reason);
}
