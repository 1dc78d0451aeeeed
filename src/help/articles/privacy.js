export const privacy = {
  id: "privacy",
  icon: "lock-closed",
  relatedIds: ["backup", "permissions"],
  en: {
    title: "Privacy",
    summary: "Gaugebook collects no data. It has no account, no analytics, no advertising and no server.",
    markdown: `
## What is stored

Customers, buildings, measurements, photos, signatures and reports are stored in the app on this phone. Photos are saved without location data. Everything works offline.

## When data leaves the phone

Gaugebook hands data on only when you share or e-mail a report, an export or a backup, or send something to another phone. You choose the app and the recipient.

- On an iPhone or iPad, the device’s own iCloud or computer backup includes Gaugebook’s data. You can exclude the app in the iCloud settings.
- On Android, Gaugebook’s data is left out of the phone’s cloud backup.

> Gaugebook has no password of its own. Use the phone’s screen lock to protect your customers’ data.

## Erase a customer’s data

1. Open each of their jobs and choose **Delete job** in the menu.
2. Open each of their buildings and choose **Delete building**.
3. Open the customer and tap **Delete customer**.

As long as a job refers to a customer or building, deleting only archives them, so that the report stays complete. Files that you have shared, and earlier backups, are not affected.
`,
  },
  de: {
    title: "Datenschutz",
    summary:
      "Gaugebook sammelt keine Daten. Es gibt kein Konto, keine Nutzungsanalyse, keine Werbung und keinen Server.",
    markdown: `
## Was gespeichert wird

Kunden, Gebäude, Messungen, Fotos, Unterschriften und Protokolle liegen in der App auf diesem Telefon. Fotos werden ohne Standortdaten gespeichert. Alles funktioniert offline.

## Wann Daten das Telefon verlassen

Gaugebook gibt Daten nur weiter, wenn Sie ein Protokoll, einen Export oder eine Sicherung teilen oder etwas an ein anderes Telefon senden. App und Empfänger wählen Sie.

- Auf iPhone und iPad enthält das Backup des Geräts in iCloud oder am Computer auch die Daten von Gaugebook. In den iCloud-Einstellungen können Sie die App ausnehmen.
- Unter Android bleiben die Daten von Gaugebook bei der Cloud-Sicherung des Telefons außen vor.

> Gaugebook hat kein eigenes Passwort. Schützen Sie die Daten Ihrer Kunden mit der Bildschirmsperre des Telefons.

## Daten eines Kunden löschen

1. Öffnen Sie jeden seiner Aufträge und wählen Sie im Menü **Auftrag löschen**.
2. Öffnen Sie jedes seiner Gebäude und wählen Sie **Gebäude löschen**.
3. Öffnen Sie den Kunden und tippen Sie auf **Kunden löschen**.

Solange ein Auftrag auf einen Kunden oder ein Gebäude verweist, werden diese nur archiviert, damit das Protokoll vollständig bleibt. Geteilte Dateien und frühere Sicherungen bleiben unberührt.
`,
  },
};
