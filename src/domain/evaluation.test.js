import { summarizeFindings } from "./evaluation";

test.each([
  ["pass", "pass", { result: "pass", isIncomplete: false }],
  ["pass", "fail", { result: "fail", isIncomplete: false }],
  ["pass", "incomplete", { result: "none", isIncomplete: true }],
  ["fail", "incomplete", { result: "fail", isIncomplete: false }],
  ["recorded", "pass", { result: "none", isIncomplete: false }],
])(
  "a criterion with status %s beside an inspection with status %s gives %j",
  (criterionStatus, inspectionStatus, expected) => {
    const findings = [
      { kind: "criterion", status: criterionStatus },
      { kind: "inspection", status: inspectionStatus },
    ];

    expect(summarizeFindings(findings)).toEqual(expected);
  },
);
