// The fields of quick jobs whose procedures have required parameters.

export const GAS_TIGHTNESS_POINT = {
  templateId: "gas-tightness",
  location: "Am Mühlbach 3",
  parameters: { pipeSection: "Meter to boiler", pipeVolume: "under100" },
};

export const FLUE_GAS_POINT = {
  templateId: "flue-gas-loss",
  location: "Kirchweg 21",
  parameters: { fuel: "mainsGas", ratedOutput: "upTo25" },
};
