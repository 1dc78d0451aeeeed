import { ScrollView } from "react-native";
import { useStore } from "zustand";
import { AppText } from "../../src/components/AppText";
import { Button } from "../../src/components/Button";
import { ControlGroup } from "./ControlGroup";
import { getControlGroups } from "./controlGroups";
import { SensorValueControl } from "./SensorValueControl";

export function ControlPanel({ environment }) {
  const lastEvent = useStore(environment.statusStore, (status) => status.lastEvent);

  return (
    <ScrollView contentContainerClassName="gap-3 p-4">
      {lastEvent !== null && <AppText tone="warning">{lastEvent}</AppText>}
      <Button
        variant="tinted"
        isCompact
        label="Load sample data"
        onPress={() => environment.loadSampleData("standard")}
      />
      <Button variant="tinted" isCompact label="Restart the app" onPress={() => environment.restartApp()} />
      {getControlGroups(environment).map((group) => (
        <ControlGroup key={group.title} {...group} />
      ))}
      <SensorValueControl fakeSensor={environment.fakeSensor} />
    </ScrollView>
  );
}
