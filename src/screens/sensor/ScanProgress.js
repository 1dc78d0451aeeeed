import { useEffect, useState } from "react";
import { ProgressBar } from "../../components/ProgressBar";
import { SectionHeader } from "../../components/SectionHeader";
import { useLocalizer } from "../../locales/useLocalizer";
import { useSensorStore } from "../../state/AppContext";
import { SCAN_DURATION_MS } from "../../state/createSensorScan";

const TICK_INTERVAL_MS = 500;

export function ScanProgress() {
  const { t } = useLocalizer();
  const scanStartedAt = useSensorStore((state) => state.scanStartedAt);
  const [currentTime, setCurrentTime] = useState(Date.now);
  const elapsedMs = Math.min(Math.max(currentTime - (scanStartedAt ?? currentTime), 0), SCAN_DURATION_MS);
  const remainingSec = Math.ceil((SCAN_DURATION_MS - elapsedMs) / 1000);

  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <>
      <SectionHeader
        title={t("sensor:scan.title")}
        detail={scanStartedAt ? t("sensor:scan.countdown", { remainingSec }) : t("sensor:scan.starting")}
      />
      <ProgressBar fraction={elapsedMs / SCAN_DURATION_MS} label={t("sensor:scan.progress")} />
    </>
  );
}
