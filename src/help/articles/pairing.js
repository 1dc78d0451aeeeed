export const pairing = {
  id: "pairing",
  icon: "bluetooth",
  relatedIds: ["supported-instruments", "permissions", "lost-connection"],
  en: {
    title: "Pairing a module",
    summary: "Pairing happens inside Gaugebook. You need no PIN, and nothing in the phone’s Bluetooth list.",
    markdown: `
## Connect

1. Switch the module on and hold it close to the phone.
2. On **Home**, tap the sensor button at the top right. It reads **No sensor** at first.
3. Allow Bluetooth access if the phone asks.
4. Tap your module under **Nearby**. Its live values appear.

Next time, Gaugebook connects to the same module by itself, until you tap **Disconnect**. One module is connected at a time.

> Tap **Last calibration** and choose the date. Reports print it with everything that this module measures from then on.

## If it is not listed

The search takes 15 s. Check these points, then tap **Search again**.

- Is the module still on? Many switch themselves off.
- Close the maker’s own app, also on other phones. Most modules talk to one app at a time.
- If the module is connected in the phone’s Bluetooth settings, remove it there.
- Up to Android 11, the phone’s “Location” switch must be on.
- Is it one of the supported instruments? Others are not listed, but you can type their values in.
`,
  },
  de: {
    title: "Ein Modul koppeln",
    summary:
      "Das Koppeln (Pairing) geschieht in Gaugebook. Sie brauchen keine PIN und keinen Eintrag in der Bluetooth-Liste des Telefons.",
    markdown: `
## Verbinden

1. Schalten Sie das Modul ein und halten Sie es nahe ans Telefon.
2. Tippen Sie unter **Start** oben rechts auf die Sensor-Schaltfläche. Dort steht zunächst **Kein Sensor**.
3. Erlauben Sie den Bluetooth-Zugriff, wenn das Telefon fragt.
4. Tippen Sie unter **In der Nähe** auf Ihr Modul. Seine aktuellen Werte erscheinen.

Künftig verbindet sich Gaugebook von selbst mit diesem Modul, bis Sie auf **Trennen** tippen. Es ist immer nur ein Modul verbunden.

> Tippen Sie auf **Letzte Kalibrierung** und wählen Sie das Datum. Es steht dann bei jeder weiteren Messung dieses Moduls im Protokoll.

## Wenn es nicht erscheint

Die Suche dauert 15 s. Prüfen Sie diese Punkte und tippen Sie dann auf **Erneut suchen**.

- Ist das Modul noch an? Viele schalten sich selbst ab.
- Schließen Sie die App des Herstellers, auch auf anderen Telefonen. Die meisten Module bedienen nur eine App.
- Ist das Modul in den Bluetooth-Einstellungen des Telefons verbunden, entfernen Sie es dort.
- Bis Android 11 muss am Telefon „Standort“ eingeschaltet sein.
- Gehört es zu den unterstützten Messgeräten? Andere erscheinen nicht, ihre Werte können Sie aber eintippen.
`,
  },
};
