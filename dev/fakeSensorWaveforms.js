const SINE_PERIOD_SEC = 20;

/** The centre and amplitude of each measurand's sine, in its base unit. */
const SINE_PARAMETERS = {
  temperature: [57.5, 1.5],
  flow: [0.6, 0.03],
  leak_rate: [0.0004, 0.0001],
  pressure: [210_000, 5000],
  barometric_pressure: [101_300, 20],
  differential_pressure: [-12, 1.5],
  humidity: [46, 2],
  flue_temperature: [140, 2],
  air_temperature: [20, 0.3],
  carbon_monoxide: [80, 5],
  undiluted_carbon_monoxide: [112, 8],
  oxygen: [6, 0.2],
  carbon_dioxide: [8.4, -0.1],
};

const TEST_PRESSURE_PA = 16_000;
const LEAK_DROP_PA = 800;

/** For each waveform, the measurands that do not follow the sine: the value before a run, and during one. */
const WAVEFORMS = {
  sine: {},
  // 21.1 °C at the start and 58.5 °C at 30 s.
  warmingTap: {
    temperature: { idleValue: 21, getValue: (elapsedSec) => 20 + 38.5 / (1 + Math.exp((10 - elapsedSec) / 2.8)) },
  },
  // A pipe is open to the air before a run, so that the sensor can be zeroed.
  tightPipe: { pressure: { idleValue: 0, getValue: () => TEST_PRESSURE_PA } },
  // 160.0 to 154.9 hPa in 10 min. It stays above 150 hPa, so that the test can start after any stabilisation time.
  leakingPipe: {
    pressure: {
      idleValue: 0,
      getValue: (elapsedSec) => TEST_PRESSURE_PA - LEAK_DROP_PA * (1 - Math.exp(-elapsedSec / 600)),
    },
  },
};

/** Returns the value of `measurand` in its base unit, `elapsedSec` after the waveform's last restart. */
export function getWaveformValue({ waveform, measurand, elapsedSec, hasRunStarted }) {
  const signal = WAVEFORMS[waveform][measurand];
  if (signal) {
    return hasRunStarted ? signal.getValue(elapsedSec) : signal.idleValue;
  }
  const [center, amplitude] = SINE_PARAMETERS[measurand];
  return center + amplitude * Math.sin((2 * Math.PI * elapsedSec) / SINE_PERIOD_SEC);
}
