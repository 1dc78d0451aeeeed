import { createProcedure, createSamples } from "../../test/support/procedureAttempts";
import { createFigureTracker } from "./createFigureTracker";

function calculateFigure({ templateId, stepId, samplesByChannelId, recordings }) {
  const tracker = createFigureTracker({ procedure: createProcedure(templateId), stepId, recordings });
  for (const [channelId, samples] of Object.entries(samplesByChannelId)) {
    samples.forEach((sample) => tracker.addSample(channelId, sample));
  }
  return tracker.getFigure();
}

function createConstantSamples(value) {
  return createSamples(0, 5, () => value);
}

test("returns the drop so far", () => {
  const pressure = createSamples(0, 24, (offsetSec) => 160 - offsetSec / 10);

  const figure = calculateFigure({ templateId: "gas-tightness", stepId: "test", samplesByChannelId: { pressure } });

  expect(figure).toMatchObject({ statistic: "drop", value: 2, unit: "hPa", isWithinLimit: false });
});

test("applies a formula to several channels", () => {
  const samplesByChannelId = { carbonMonoxide: createConstantSamples(80), oxygen: createConstantSamples(5) };

  const figure = calculateFigure({ templateId: "carbon-monoxide", stepId: "measurement", samplesByChannelId });

  expect(figure).toMatchObject({ value: 105, isWithinLimit: true });
});

test("returns null while a channel has no sample", () => {
  const samplesByChannelId = { carbonMonoxide: createConstantSamples(80) };

  expect(calculateFigure({ templateId: "carbon-monoxide", stepId: "measurement", samplesByChannelId })).toBeNull();
});

test("reads a formula input from an earlier step", () => {
  const figure = calculateFigure({
    templateId: "annular-gap",
    stepId: "gap",
    samplesByChannelId: { oxygen: createConstantSamples(20.4) },
    recordings: [
      { stepId: "baseline", channelId: "oxygen", source: "manual", samples: [{ offsetMs: 0, value: 20.9 }] },
    ],
  });

  expect(figure).toMatchObject({ value: 0.5, isWithinLimit: false });
});

test("prefers the figure that is outside its limit", () => {
  const pressure = createSamples(0, 6, (offsetSec) => 20 + offsetSec);

  const figure = calculateFigure({
    templateId: "gas-flow-pressure",
    stepId: "fullLoad",
    samplesByChannelId: { pressure },
  });

  expect(figure).toMatchObject({ statistic: "max", value: 26 });
});
