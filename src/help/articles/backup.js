export const backup = {
  id: "backup",
  icon: "save",
  relatedIds: ["storage", "privacy"],
  en: {
    title: "Backup and sending data",
    summary: "Your records exist only on this phone. One file protects them, or carries a building to a colleague.",
    markdown: `
## Back up

1. On **Home**, open **Settings** and tap **Back up now**.
2. Save the file away from this phone, for example on the office computer or in your cloud drive.

The .gaugebook file holds everything, including drafts, photos, signatures and PDFs. **Home** reminds you when finished work is more than 30 days newer than your last backup.

> [!WARNING] The file is not encrypted. Whoever has it can read your customers’ data.

## Restore, or move to a new phone

1. Save the file on the phone, in Files or Downloads.
2. In **Settings**, tap **Import a file** and pick it.
3. Check what is new, updated and unchanged, then tap **Import**.

The phone needs free storage of about twice the file’s size. If the file comes from a newer version of Gaugebook, update the app first.

## Send a building or a job

Choose **Send to another phone** in the menu of a building. Your colleague imports the file, measures, and sends the finished job back the same way, with its signed PDF and any rooms added on site.

## What an import does

- It adds what is new and never deletes anything.
- For a customer, building, room or point on both phones, the newer edit wins.
- A job that is already here stays as it is. To take a newer revision, delete the job here first.
- Importing the same file twice changes nothing.
`,
  },
  de: {
    title: "Sichern und Daten senden",
    summary:
      "Ihre Daten liegen nur auf diesem Telefon. Eine Datei sichert sie (Backup) oder bringt ein Gebäude zu Kollegen.",
    markdown: `
## Sichern

1. Öffnen Sie unter **Start** die **Einstellungen** und tippen Sie auf **Jetzt sichern**.
2. Speichern Sie die Datei außerhalb des Telefons, etwa auf dem Bürorechner oder in Ihrer Cloud.

Die .gaugebook-Datei enthält alles, auch Entwürfe, Fotos, Unterschriften und PDFs. Unter **Start** erscheint eine Erinnerung, wenn abgeschlossene Aufträge mehr als 30 Tage neuer sind als die letzte Sicherung.

> [!WARNING] Die Datei ist nicht verschlüsselt. Wer sie hat, kann die Daten Ihrer Kunden lesen.

## Wiederherstellen oder das Telefon wechseln

1. Speichern Sie die Datei auf dem Telefon, unter Dateien oder Downloads.
2. Tippen Sie in den **Einstellungen** auf **Datei importieren** und wählen Sie sie aus.
3. Prüfen Sie, was neu, aktualisiert und unverändert ist, und tippen Sie auf **Importieren**.

Auf dem Telefon muss etwa die doppelte Dateigröße frei sein. Stammt die Datei aus einer neueren Version von Gaugebook, aktualisieren Sie zuerst die App.

## Gebäude oder Auftrag senden

Wählen Sie im Menü eines Gebäudes **An anderes Telefon senden**. Ihre Kollegen importieren die Datei, messen und senden den abgeschlossenen Auftrag genauso zurück, mit dem unterschriebenen PDF und allen vor Ort ergänzten Räumen.

## Was ein Import tut

- Er ergänzt Neues und löscht nie etwas.
- Gibt es Kunde, Gebäude, Raum oder Messstelle auf beiden Telefonen, gilt die neuere Änderung.
- Ein vorhandener Auftrag bleibt, wie er ist. Um eine neuere Revision zu übernehmen, löschen Sie ihn hier zuerst.
- Dieselbe Datei zweimal zu importieren ändert nichts.
`,
  },
};
