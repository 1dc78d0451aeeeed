/**
 * @typedef {{ en: string, de: string }} LocalizedText
 * @typedef {import("../domain/limits").Limit} Limit
 * @typedef {"mean" | "min" | "max" | "initialValue" | "drop" | "valueAtOffset"} Statistic
 * @typedef {Object<string, string | number>} Parameters Option id, number or text for each parameter id.
 * @typedef {import("zod").infer<typeof import("./templateSchema").templateSchema>} Template
 */

/**
 * @typedef {object} Channel
 * @property {string} id
 * @property {string} measurand
 * @property {string} unit Unit of the channel's samples and limits.
 * @property {number} decimalCount
 * @property {LocalizedText} label
 * @property {number} [maxResolution] Coarsest acceptable sensor resolution, in `unit`.
 */

/**
 * @typedef {object} Step
 * @property {string} id
 * @property {"instruction" | "live_value" | "manual_value" | "checkbox" | "timed_log"} kind
 * @property {LocalizedText} title
 * @property {LocalizedText} [text]
 * @property {Channel[]} channels
 * @property {Channel | null} zeroChannel Channel whose zero offset is stored when the checkbox is confirmed.
 * @property {number | null} durationSec
 * @property {number | null} sampleIntervalMs
 * @property {boolean} [expectedAnswer] Present on an inspection, absent on a confirmation.
 * @property {boolean} isStabilisation
 * @property {boolean} autoStart The run starts when the preceding stabilisation ends.
 * @property {boolean} isMakeSafe The step also runs after "End as failed".
 */

/**
 * @typedef {object} Source One statistic of one recording.
 * @property {string} name Name of the formula input.
 * @property {string} stepId
 * @property {string} channelId
 * @property {Statistic} statistic
 * @property {number} [offsetSec] Required by `valueAtOffset`.
 */

/**
 * @typedef {object} Criterion
 * @property {Statistic | "reading" | "formula"} statistic "reading" is the value of a single-reading step.
 * @property {Source[]} sources
 * @property {string} [formula]
 * @property {Object<string, number | null>} constants Formula inputs that are not measured.
 * @property {LocalizedText | null} label
 * @property {string} unit
 * @property {number} decimalCount
 * @property {Limit | null} limit Null if the value is only recorded, or if `hasUnknownLimit`.
 * @property {boolean} hasUnknownLimit A parameter that sets the limit is missing; `limitText` describes the limit.
 * @property {boolean} isTarget The limit, if any, is the point's own target.
 * @property {number} [offsetSec]
 * @property {LocalizedText} [limitText]
 * @property {LocalizedText} [invalidText] Explains a formula result of null.
 * @property {LocalizedText} [advice] Applies on a fail.
 * @property {{ limit: Limit, advice: LocalizedText }[]} adviceRanges
 */

/**
 * @typedef {object} Procedure A template with its parameters and the point's target applied.
 * @property {Template} template
 * @property {Step[]} steps
 * @property {string} mainStepId
 * @property {Criterion[]} criteria
 * @property {boolean} hasMissingParameters
 */

/**
 * @typedef {object} Finding The remaining properties depend on `kind` and hold all that its sentence needs.
 * @property {"criterion" | "inspection" | "stabilisation" | "shortRun" | "implausibleValue" | "missingParameters" |
 *   "abandoned"} kind
 * @property {"pass" | "fail" | "incomplete" | "recorded"} status
 * @property {LocalizedText[]} [advice]
 */

/**
 * @typedef {object} Evaluation Stored as JSON, and described without its template or samples.
 * @property {"pass" | "fail" | "none"} result
 * @property {boolean} isIncomplete
 * @property {boolean} isPartial
 * @property {{ value: number, unit: string, decimalCount: number } | null} headline
 * @property {Finding[]} findings
 */
