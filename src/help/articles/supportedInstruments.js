export const supportedInstruments = {
  id: "supported-instruments",
  icon: "speedometer",
  relatedIds: ["pairing", "known-problems"],
  en: {
    title: "Supported instruments",
    summary: "Some instruments send their values over Bluetooth. Every other one works by typing them in.",
    markdown: `
## Over Bluetooth

- ETI ThermaQ Blue, BlueTherm One and Thermapen Blue: temperature, on one or two probes.
- testo 300: flue gas and air temperature, O₂, CO₂, CO and draught.
- TE Connectivity M5600 and U5600: pressure for tests in bar, and temperature. They are too coarse for tests in hPa.
- RuuviTag: humidity, temperature and air pressure.
- Sensors with the standard Bluetooth services “Environmental Sensing” or “Health Thermometer”.

> [!WARNING] These connections follow published protocols and are not certified by the makers. Before your first job, compare the live value with the instrument’s display or a reference.

## Any other instrument

Choose **Type in** at a measuring step and enter what your instrument shows. In a timed run, Gaugebook counts down and asks for each reading when it is due. The report marks these values as **Manual**.

This is also how to use AFRISO CAPBs, Wöhler, Sauermann, Fieldpiece and testo Smart Probes.

## Why a step refuses a sensor

A step takes only a sensor that measures the right quantity, finely and often enough. An air pressure sensor, for example, never feeds a pipe test. The step names the reason and offers **Type in instead**.
`,
  },
  de: {
    title: "Unterstützte Messgeräte",
    summary: "Manche Messgeräte senden ihre Werte über Bluetooth. Bei allen anderen tippen Sie die Werte ein.",
    markdown: `
## Über Bluetooth

- ETI ThermaQ Blue, BlueTherm One und Thermapen Blue: Temperatur, mit einem oder zwei Fühlern.
- testo 300: Abgas- und Lufttemperatur, O₂, CO₂, CO und Zug.
- TE Connectivity M5600 und U5600: Druck für Prüfungen in bar sowie Temperatur. Für Prüfungen in hPa sind sie zu grob.
- RuuviTag: Luftfeuchte, Temperatur und Luftdruck.
- Sensoren mit den Bluetooth-Standarddiensten „Environmental Sensing“ oder „Health Thermometer“.

> [!WARNING] Diese Verbindungen folgen veröffentlichten Schnittstellen und sind nicht von den Herstellern zertifiziert. Vergleichen Sie vor dem ersten Auftrag den angezeigten Wert mit dem Display des Geräts oder einer Referenz.

## Jedes andere Messgerät

Wählen Sie im Messschritt **Eintippen** und geben Sie ein, was Ihr Gerät anzeigt. Bei einer Messung über Zeit zählt Gaugebook herunter und fragt jeden Wert ab, sobald er fällig ist. Das Protokoll kennzeichnet diese Werte als **Manuell**.

So nutzen Sie auch AFRISO CAPBs, Wöhler, Sauermann, Fieldpiece und testo Smart Probes.

## Warum ein Schritt einen Sensor ablehnt

Ein Schritt nimmt nur einen Sensor an, der die richtige Größe fein und oft genug misst. Ein Luftdrucksensor taugt zum Beispiel nie für eine Leitungsprüfung. Der Schritt nennt den Grund und bietet **Stattdessen eintippen** an.
`,
  },
};
