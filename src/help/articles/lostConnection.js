export const lostConnection = {
  id: "lost-connection",
  icon: "unlink",
  relatedIds: ["pairing", "results"],
  en: {
    title: "When the connection is lost",
    summary: "The samples so far are kept. A gap stays a gap: Gaugebook never fills it with old values.",
    markdown: `
## What happens

Logging pauses and **Sensor lost – reconnecting** appears. The countdown keeps running. Move closer and check that the module is on: logging carries on as soon as it answers.

After 30 s without an answer, you choose:

- **Resume** tries to connect again and goes on logging.
- **Keep partial data** ends the run. The report marks it as partial.

## What a gap means for the result

- A run is partial if it ended early, or if gaps cover more than a tenth of it.
- A pressure drop needs a reading at the start and one after the full time. Gaps in between are printed, and the test can still pass.
- A value at a set time, such as a tap after 30 s, needs a reading from that moment.
- A procedure’s mean, lowest or highest value cannot pass on a partial run. Your own target is still tested, and marked as partial.

## Avoid gaps

Keep the phone in the same room as the module. Steel doors, boiler casings and concrete weaken the signal. Check the module’s battery and its automatic switch-off before a long test.

> [!WARNING] Logging also pauses when you take a call, lock the screen or switch apps. Leave Gaugebook open: it keeps the screen on during a run.
`,
  },
  de: {
    title: "Wenn die Verbindung abbricht",
    summary:
      "Die bisherigen Messwerte bleiben erhalten. Eine Lücke bleibt eine Lücke: Gaugebook füllt sie nie mit alten Werten.",
    markdown: `
## Was passiert

Die Aufzeichnung pausiert und **Sensor getrennt – neuer Verbindungsversuch** erscheint. Die Zeit läuft weiter. Gehen Sie näher heran und prüfen Sie, ob das Modul an ist: Sobald es antwortet, geht es weiter.

Nach 30 s ohne Antwort haben Sie die Wahl:

- **Fortsetzen** verbindet neu und zeichnet weiter auf.
- **Teildaten behalten** beendet die Messung. Das Protokoll vermerkt sie als Teilmessung.

## Was eine Lücke für das Ergebnis bedeutet

- Eine Teilmessung endete vorzeitig oder besteht zu mehr als einem Zehntel aus Lücken.
- Ein Druckabfall braucht einen Messwert vom Beginn und einen nach der vollen Zeit. Lücken dazwischen stehen im Protokoll, die Prüfung kann trotzdem bestehen.
- Ein Wert zu einem festen Zeitpunkt, etwa die Zapftemperatur nach 30 s, braucht einen Messwert aus diesem Moment.
- Mittel-, Tiefst- und Höchstwert eines Messverfahrens können bei einer Teilmessung nicht bestehen. Ihr eigener Sollwert wird trotzdem geprüft, mit Vermerk.

## Lücken vermeiden

Lassen Sie das Telefon im selben Raum wie das Modul. Stahltüren, Kesselverkleidungen und Beton schwächen das Signal. Prüfen Sie vor einer langen Messung Batterie und Abschaltautomatik des Moduls.

> [!WARNING] Die Aufzeichnung pausiert auch, wenn Sie telefonieren, den Bildschirm sperren oder die App wechseln. Lassen Sie Gaugebook offen: Der Bildschirm bleibt während der Messung an.
`,
  },
};
