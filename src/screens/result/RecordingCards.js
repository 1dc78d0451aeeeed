import { ListCard } from "../../components/ListCard";
import { isSingleManualValue } from "../../domain/isSingleManualValue";
import { sortRecordings } from "../../procedures/sortRecordings";
import { ReadingRow } from "./ReadingRow";
import { RunCard } from "./RunCard";

/** One list of the single readings, and a chart with statistics for each timed run, evaluated runs first. */
export function RecordingCards({ procedure, recordings }) {
  const isReading = (recording) => recording.plannedDurationMs === null || isSingleManualValue(recording);
  const readings = recordings.filter(isReading);
  const runs = sortRecordings(procedure, recordings).filter((recording) => !isReading(recording));

  return (
    <>
      {readings.length > 0 && (
        <ListCard>
          {readings.map((recording) => (
            <ReadingRow key={recording.id} procedure={procedure} recording={recording} />
          ))}
        </ListCard>
      )}
      {runs.map((recording) => (
        <RunCard key={recording.id} procedure={procedure} recording={recording} hasTitle={recordings.length > 1} />
      ))}
    </>
  );
}
