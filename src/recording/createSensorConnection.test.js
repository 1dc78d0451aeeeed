import { createFakeSensor } from "../../dev/FakeSensor";
import { FAKE_MULTIMETER, FAKE_THERMOMETER } from "../../dev/fakeSensorDevices";
import { createTestDatabase } from "../../test/support/createTestDatabase";
import { createSensorStore } from "../state/createSensorStore";

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
let fakeSensor, database, getState;

async function restartStore() {
  getState().dispose();
  ({ getState } = createSensorStore({ sensorService: fakeSensor, database }));
  await getState().reconnectLastDevice();
}

function collectReadings() {
  const readings = [];
  getState().subscribeToReadings((reading) => reading.channelId === "probe1" && readings.push(reading));
  return readings;
}

beforeEach(async () => {
  jest.useFakeTimers();
  fakeSensor = createFakeSensor();
  fakeSensor.setValue("temperature", 62);
  database = await createTestDatabase();
  ({ getState } = createSensorStore({ sensorService: fakeSensor, database }));
  await getState().connect(FAKE_THERMOMETER.id);
  await advanceTime(0);
});

describe("connect", () => {
  test("provides the readings of each channel", () => {
    expect(getState().readings).toEqual({
      probe1: { value: 62, isStale: false },
      probe2: { value: 47, isStale: false },
    });
  });

  test("discards the readings of the previous device", async () => {
    await getState().connect(FAKE_MULTIMETER.id);

    expect(getState().readings).toEqual({});
  });

  test("connects once on a double tap", async () => {
    jest.spyOn(fakeSensor, "connect");

    await Promise.all([getState().connect(FAKE_MULTIMETER.id), getState().connect(FAKE_MULTIMETER.id)]);

    expect(fakeSensor.connect).toHaveBeenCalledTimes(1);
  });

  test("ends with the later of two devices", async () => {
    await Promise.all([getState().connect(FAKE_MULTIMETER.id), getState().connect(FAKE_THERMOMETER.id)]);

    expect(getState().device.name).toBe("SimTherm Duo");
  });

  test("succeeds when the device cannot be stored", async () => {
    jest.spyOn(database, "write").mockRejectedValue(new Error("database or disk is full"));

    await getState().connect(FAKE_MULTIMETER.id);

    expect(getState().connectionStatus).toBe("connected");
  });
});

describe.each([
  ["a disconnect", 0, () => fakeSensor.simulateDisconnect()],
  ["silence", 5000, () => fakeSensor.simulateSilence()],
  ["Bluetooth switched off", 0, () => fakeSensor.setBluetoothState("off")],
])("after %s", (description, detectionMs, interruptSensor) => {
  beforeEach(async () => {
    interruptSensor();
    await advanceTime(detectionMs);
  });

  test("the last value is stale", () => {
    expect(getState().readings.probe1).toEqual({ value: 62, isStale: true });
  });

  test.each([
    [0, "reconnecting"],
    [29_999, "reconnecting"],
    [30_000, "lost"],
  ])("the status at %d ms is %s", async (elapsedMs, expected) => {
    await advanceTime(elapsedMs);

    expect(getState().connectionStatus).toBe(expected);
  });

  test("no reading is repeated", async () => {
    const readings = collectReadings();

    await advanceTime(60_000);

    expect(readings).toEqual([]);
  });

  test("the device reconnects once it answers", async () => {
    await advanceTime(20_000);

    fakeSensor.restoreDevice();
    fakeSensor.setBluetoothState("on");
    await advanceTime(2000);

    expect(getState().connectionStatus).toBe("connected");
  });
});

describe("reconnectLastDevice", () => {
  test("retries a lost device for another 30 s", async () => {
    fakeSensor.simulateDisconnect();
    await advanceTime(30_000);

    await getState().reconnectLastDevice();
    await advanceTime(25_000);
    fakeSensor.restoreDevice();
    await advanceTime(2000);

    expect(getState().connectionStatus).toBe("connected");
  });

  test("keeps the interval that a run requested", async () => {
    await getState().requestInterval(250);
    fakeSensor.simulateDisconnect();

    fakeSensor.restoreDevice();
    await advanceTime(2000);

    expect(getState()).toMatchObject({ connectionStatus: "connected", device: { updateIntervalMs: 250 } });
  });

  test("restores the device with its calibration date after a restart", async () => {
    await getState().setCalibrationDate("2026-03-03");

    await restartStore();

    expect(getState().device).toMatchObject({ name: "SimTherm Duo", calibrationDate: "2026-03-03" });
  });

  test("does not restore a device that the user disconnected", async () => {
    await getState().disconnect();

    await restartStore();

    expect(getState().connectionStatus).toBe("disconnected");
  });

  test("ends without a failure when the stored device is switched off", async () => {
    fakeSensor.simulateDisconnect();

    await restartStore();
    await advanceTime(30_000);

    expect(getState().connectionStatus).toBe("disconnected");
  });

  test("does not interrupt a scan", async () => {
    fakeSensor.simulateDisconnect();
    await getState().startScan();
    jest.spyOn(fakeSensor, "connect");

    await advanceTime(14_000);

    expect(fakeSensor.connect).not.toHaveBeenCalled();
  });

  test("ends a scan that finds the stored device while it is connecting", async () => {
    fakeSensor.simulateDisconnect();
    await restartStore();
    await getState().startScan();

    fakeSensor.restoreDevice();
    await advanceTime(2000);

    expect(getState().connectionStatus).toBe("connected");
  });

  test("follows a scan that found the lost device", async () => {
    fakeSensor.simulateDisconnect();
    await advanceTime(30_000);
    fakeSensor.restoreDevice();

    await getState().startScan();
    await advanceTime(16_000);

    expect(getState().connectionStatus).toBe("connected");
  });
});

describe("in the background", () => {
  beforeEach(() => getState().enterBackground());

  test("the last value is stale", () => {
    expect(getState().readings.probe1.isStale).toBe(true);
  });

  test("silence does not end the connection", async () => {
    fakeSensor.simulateSilence();

    await advanceTime(60_000);

    expect(getState().connectionStatus).toBe("connected");
  });

  test.each([
    [499, 0],
    [1000, 1],
  ])("%d ms after the return, %d readings have been passed on", async (elapsedMs, expectedCount) => {
    const readings = collectReadings();
    await advanceTime(9999);

    getState().enterForeground();
    await advanceTime(1 + elapsedMs);

    expect(readings).toHaveLength(expectedCount);
  });

  test("a device that was lost meanwhile reconnects on return", async () => {
    fakeSensor.simulateDisconnect();
    await advanceTime(60_000);
    fakeSensor.restoreDevice();

    getState().enterForeground();
    await advanceTime(2000);

    expect(getState().connectionStatus).toBe("connected");
  });

  test("a device that fell silent meanwhile times out after the return", async () => {
    fakeSensor.simulateSilence();

    getState().enterForeground();
    await advanceTime(5000);

    expect(getState().connectionStatus).toBe("reconnecting");
  });
});

test("dispose leaves no timer running", async () => {
  fakeSensor.simulateDisconnect();
  await getState().startScan();

  getState().dispose();
  await advanceTime(0);

  expect(jest.getTimerCount()).toBe(0);
});
