const RESOLUTIONS = {
  temperature: 0.01,
  pressure: 1,
  differential_pressure: 0.01,
  flow: 0.0001,
  humidity: 0.01,
  leak_rate: 0.00001,
  flue_temperature: 0.1,
  air_temperature: 0.1,
  oxygen: 0.01,
  carbon_dioxide: 0.01,
  carbon_monoxide: 1,
  undiluted_carbon_monoxide: 1,
  barometric_pressure: 1,
};

function createChannel(measurand) {
  return { id: measurand, measurand, resolution: RESOLUTIONS[measurand] };
}

function createDevice(fields) {
  return { profileId: "simulated", model: null, isSimulated: true, ...fields };
}

/** Has exactly one channel for each measurand, whose id is the measurand. */
export const FAKE_MULTIMETER = createDevice({
  id: "fake-multimeter",
  name: "SimMeter",
  serialNumber: "SIM-0001",
  kind: "multimeter",
  rssi: -52,
  channels: Object.keys(RESOLUTIONS).map(createChannel),
});

export const FAKE_THERMOMETER = createDevice({
  id: "fake-thermometer",
  name: "SimTherm Duo",
  serialNumber: "SIM-0002",
  kind: "thermometer",
  rssi: -70,
  channels: [1, 2].map((probeNumber) => ({ ...createChannel("temperature"), id: `probe${probeNumber}`, probeNumber })),
});

export const FAKE_BAROMETER = createDevice({
  id: "fake-barometer",
  name: "SimBaro",
  serialNumber: "SIM-0003",
  kind: "climateSensor",
  rssi: -83,
  channels: ["humidity", "temperature", "barometric_pressure"].map(createChannel),
});

export const FAKE_DEVICES = [FAKE_MULTIMETER, FAKE_THERMOMETER, FAKE_BAROMETER];
