import { ScrollView } from "react-native";
import { useStore } from "zustand";
import { AppText } from "../../src/components/AppText";
import { Button } from "../../src/components/Button";
import { ControlGroup } from "./ControlGroup";
import { getControlGroups } from "./controlGroups";
import { SensorValueControl } from "./SensorValueControl";

export function ControlPanel({ environment }) {
  const { lastEvent, isAppRunning } = useStore(environment.statusStore);

  return (
    <ScrollView contentContainerClassName="gap-3 p-4">
      {lastEvent !== null && <AppText tone="warning">{lastEvent}</AppText>}
      <Button
        variant="tinted"
        isCompact
        label="Load sample data"
        disabled={!isAppRunning}
        onPress={() => environment.loadSampleData("standard")}
      />
      <Button
        variant="tinted"
        isCompact
        label="Restart the app"
        disabled={!isAppRunning}
        onPress={() => environment.restartApp()}
      />
      {getControlGroups(environment).map((group) => (
        <ControlGroup key={group.title} {...group} />
      ))}
      <SensorValueControl fakeSensor={environment.fakeSensor} />
    </ScrollView>
  );
}
