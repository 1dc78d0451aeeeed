export const archiveExport = {
  id: "export",
  icon: "archive",
  relatedIds: ["backup", "storage"],
  en: {
    title: "Archive and export",
    summary: "Find any finished job, and hand many reports to the office or a customer in one ZIP.",
    markdown: `
## Export reports

1. Open the **Archive**. Narrow the list by **Customer**, **Building** or **Date**, or search for a name, an address or a report number.
2. Tick the reports, or tap **Select all** for everything that matches.
3. Tap **Export selected** and keep the app open. **Cancel** stops the export at any time.
4. Choose where the ZIP goes. If you closed the share sheet too soon, tap **Share ZIP**.

> For everything that you did for one customer, open the customer and tap **Export all jobs**.

## What is in the ZIP

It holds the signed PDF of each job, and one CSV table for Excel or another spreadsheet. The table has a row for each measured value and each skipped point. An empty cell means that there is no value, never zero.

Where the phone writes decimal commas, the table does too, with semicolons between its columns.

## Large exports

One ZIP holds up to 4 GB, and the phone needs room for it. If an export is refused, export it in parts, such as a month at a time. Large files are too big for most mailboxes: save them to a drive instead.

> [!WARNING] An export is not a backup. Gaugebook cannot read it back in.
`,
  },
  de: {
    title: "Archiv und Export",
    summary:
      "Finden Sie jeden abgeschlossenen Auftrag und geben Sie viele Protokolle in einer ZIP-Datei ans Büro oder an Kunden.",
    markdown: `
## Protokolle exportieren

1. Öffnen Sie das **Archiv**. Filtern Sie nach **Kunde**, **Gebäude** oder **Datum** oder suchen Sie nach Name, Anschrift oder Protokollnummer.
2. Haken Sie die Protokolle an. **Alle auswählen** nimmt alle Treffer.
3. Tippen Sie auf **Auswahl exportieren** und lassen Sie die App offen. **Abbrechen** stoppt den Export jederzeit.
4. Wählen Sie, wohin die Datei geht. Haben Sie die Auswahl zu früh geschlossen, tippen Sie auf **ZIP teilen**.

> Für alle Protokolle eines Kunden öffnen Sie den Kunden und tippen auf **Alle Aufträge exportieren**.

## Was die ZIP-Datei enthält

Sie enthält das unterschriebene PDF jedes Auftrags und eine CSV-Tabelle für Excel oder eine andere Tabellenkalkulation. Die Tabelle hat eine Zeile je Messwert und je ausgelassener Messstelle. Eine leere Zelle bedeutet „kein Wert“, nie null.

Schreibt das Telefon Dezimalkommas, tut es die Tabelle auch und trennt ihre Spalten mit Semikolon.

## Große Exporte

Eine ZIP-Datei fasst bis zu 4 GB, und auf dem Telefon muss Platz für sie sein. Wird ein Export abgelehnt, exportieren Sie in Teilen, etwa monatsweise. Für die meisten Postfächer sind große Dateien zu groß: Speichern Sie sie auf einem Laufwerk.

> [!WARNING] Ein Export ist keine Sicherung. Gaugebook kann ihn nicht wieder einlesen.
`,
  },
};
