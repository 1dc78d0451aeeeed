export const results = {
  id: "results",
  icon: "checkmark-circle",
  relatedIds: ["lost-connection", "signing"],
  en: {
    title: "How results are judged",
    summary: "A point passes only if every limit was measured and met. Each result says why.",
    markdown: `
## The five results

- **Pass**: every limit was measured and met, and every inspection was in order.
- **Fail**: a limit was missed, or an inspection found a defect.
- **Incomplete**: something could not be judged, for example because a run was stopped early.
- **Recorded**: the value is documented, but has no limit.
- **Skipped**: not measured, with your reason. It never counts as a pass.

## Which value counts

Your own target is tested against the mean. A procedure with limits of its own tests the value that matters for it.

- A hot tap is judged on its temperature after 30 s, however cold it started.
- A tightness test is judged on its start pressure and its pressure drop: the first reading minus the lowest later one. With a sensor, each is a mean over 5 s.
- Stabilisation time is charted but not judged. If you cut it short, the point cannot pass.

## Rounding

The value that you see is the one that is tested. 54.95 °C is shown as 55.0 °C and meets “at least 55.0 °C”. A value exactly on the limit passes, unless the limit says “below”.

## Measuring again

**Redo** starts a new attempt. Photos and the note stay, and the report lists the earlier attempts. Skipping a point never erases a fail.

> [!WARNING] Procedures are based on the standard that they name. The rules in force and the maker’s instructions take precedence, and a report is not an official certificate.
`,
  },
  de: {
    title: "So werden Ergebnisse bewertet",
    summary:
      "Eine Messstelle besteht nur, wenn jeder Grenzwert gemessen und eingehalten wurde. Jedes Ergebnis nennt den Grund.",
    markdown: `
## Die fünf Ergebnisse

- **Bestanden** (kurz „i. O.“): Jeder Grenzwert wurde gemessen und eingehalten, jede Sichtprüfung war in Ordnung.
- **Nicht bestanden** („nicht i. O.“): Ein Grenzwert wurde verfehlt oder eine Sichtprüfung ergab einen Mangel.
- **Unvollständig**: Etwas ließ sich nicht bewerten, etwa weil eine Messung vorzeitig gestoppt wurde.
- **Erfasst**: Der Wert ist dokumentiert, hat aber keinen Grenzwert.
- **Ausgelassen**: nicht gemessen, mit Ihrem Grund. Das zählt nie als bestanden.

## Welcher Wert zählt

Ihr eigener Sollwert wird am Mittelwert geprüft. Ein Messverfahren mit eigenen Grenzwerten prüft den Wert, auf den es dort ankommt.

- Bei Warmwasser zählt die Temperatur nach 30 s, egal wie kalt es anfangs war.
- Bei der Dichtheitsprüfung zählen Anfangsdruck und Druckabfall: der erste Messwert minus der niedrigste spätere. Mit Sensor ist jeder ein Mittel über 5 s.
- Die Anpassungszeit steht im Diagramm, wird aber nicht bewertet. Kürzen Sie sie ab, kann die Messstelle nicht bestehen.

## Rundung

Geprüft wird der Wert, den Sie sehen. 54,95 °C erscheint als 55,0 °C und erfüllt „mindestens 55,0 °C“. Ein Wert genau auf der Grenze besteht, außer der Grenzwert lautet „unter“.

## Erneut messen

**Erneut** startet einen neuen Versuch. Fotos und Notiz bleiben, und das Protokoll führt die früheren Versuche auf. Auslassen hebt ein „Nicht bestanden“ nie auf.

> [!WARNING] Die Messverfahren lehnen sich an das genannte Regelwerk an. Geltende Vorschriften und Herstellerangaben gehen vor, und ein Protokoll ist keine amtliche Bescheinigung.
`,
  },
};
