export const storage = {
  id: "storage",
  icon: "server",
  relatedIds: ["backup", "export"],
  en: {
    title: "When storage runs low",
    summary: "Below 50 MB of free storage, Gaugebook warns you before it starts logging.",
    markdown: `
## What takes up space

Photos and the reports that contain them take the most. Readings take very little: an hour of logging one value every second needs about 0.1 MB.

An export or a backup needs room for its file, and checks that before it starts. Gaugebook removes its own copy of that file the next time it starts.

## Make room

1. Delete videos, downloads or apps that you no longer need. The phone’s settings list the largest under “Storage”.
2. If that is not enough, export old reports from the **Archive**, a few at a time, and check that they arrived.
3. Open each of those reports and choose **Delete job** in the menu. This cannot be undone.

> [!WARNING] Do not uninstall Gaugebook or clear its data in the phone’s settings. That erases every job and report.

## If it fills up during a run

**The latest samples are not saved yet** appears. Do not leave the run or close Gaugebook. Free up some storage and switch straight back, because logging pauses while you are in another app.
`,
  },
  de: {
    title: "Wenn der Speicher knapp wird",
    summary: "Sind weniger als 50 MB frei, warnt Gaugebook Sie vor dem Start einer Aufzeichnung.",
    markdown: `
## Was Platz braucht

Am meisten brauchen Fotos und die Protokolle, die sie enthalten. Messwerte brauchen sehr wenig: Eine Stunde mit einem Wert pro Sekunde belegt etwa 0,1 MB.

Export und Sicherung brauchen Platz für ihre Datei und prüfen das vorab. Die eigene Kopie dieser Datei entfernt Gaugebook beim nächsten Start.

## Platz schaffen

1. Löschen Sie Videos, Downloads oder Apps, die Sie nicht mehr brauchen. Die größten stehen in den Einstellungen des Telefons unter „Speicher“.
2. Reicht das nicht, exportieren Sie alte Protokolle in kleinen Gruppen aus dem **Archiv** und prüfen Sie, ob sie angekommen sind.
3. Öffnen Sie jedes dieser Protokolle und wählen Sie im Menü **Auftrag löschen**. Das lässt sich nicht rückgängig machen.

> [!WARNING] Deinstallieren Sie Gaugebook nicht und löschen Sie nicht die App-Daten in den Einstellungen des Telefons. Das löscht alle Aufträge und Protokolle.

## Wenn er während der Messung vollläuft

Dann erscheint **Die letzten Messwerte sind noch nicht gespeichert**. Verlassen Sie die Messung nicht und beenden Sie Gaugebook nicht. Geben Sie Speicher frei und wechseln Sie gleich zurück, denn in einer anderen App pausiert die Aufzeichnung.
`,
  },
};
