const JOB_ID_PREFIX_LENGTH = 6;
const DATE_FIELDS = [{ year: "numeric" }, { month: "2-digit" }, { day: "2-digit" }];

/** Returns the finish date in `timeZone` and the start of the job id, such as "20270112-4F7A1C". */
export function createReportNumber({ jobId, finishedAt, timeZone }) {
  const formatField = (field) => new Intl.DateTimeFormat("en-US", { ...field, timeZone }).format(new Date(finishedAt));
  return `${DATE_FIELDS.map(formatField).join("")}-${jobId.slice(0, JOB_ID_PREFIX_LENGTH).toUpperCase()}`;
}
