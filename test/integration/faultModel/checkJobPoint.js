function checkAttempt(attempt, row, recordings) {
  expect(row?.stepAnswers ?? {}).toMatchObject(attempt.stepAnswers);
  for (const [stepId, sampleCount] of Object.entries(attempt.sampleCounts)) {
    const recording = recordings.find((candidate) => candidate.stepId === stepId);
    expect(recording?.sampleCount ?? 0).toBeGreaterThanOrEqual(sampleCount);
  }
  expect(recordings.filter(({ min, max }) => min !== attempt.value || max !== attempt.value)).toEqual([]);

  const canPass = attempt.isCompleted && !attempt.isFailing && !attempt.isStoppedEarly;
  const allowedResults = ["none", canPass && "pass", attempt.isFailing && "fail"];
  expect(allowedResults).toContain(row?.evaluation?.result ?? "none");
}

/** Only an attempt that the user completed with a pass supersedes a fail. */
function getExpectedResult({ status }, attemptRows) {
  const results = attemptRows.map((row) => row.evaluation?.result);
  if (status === "done") {
    return results.at(-1);
  }
  return status === "skipped" && results.lastIndexOf("fail") > results.lastIndexOf("pass") ? "fail" : "none";
}

/** Compares a job point of the model with `storedRows`, the results of the queries in checkInvariants. */
export async function checkJobPoint(point, storedRows, fileStorage) {
  const { status, skipReason, note } = point;
  const belongsToPoint = ({ jobPointId }) => jobPointId === point.id;
  const attemptRows = storedRows.attempts.filter(belongsToPoint);
  const photoRows = storedRows.photos.filter(belongsToPoint);
  const result = getExpectedResult(point, attemptRows);

  expect(storedRows.jobPoints.find(({ id }) => id === point.id)).toMatchObject({ status, skipReason, note, result });
  expect(await Promise.all(photoRows.map(({ filePath }) => fileStorage.readText(filePath)))).toEqual(point.photos);
  for (const [attemptNumber, attempt] of Object.entries(point.attempts)) {
    const row = attemptRows[attemptNumber - 1];
    const recordings = storedRows.recordings.filter(({ attemptId }) => attemptId === row?.id);
    checkAttempt(attempt, row, recordings);
  }
}
