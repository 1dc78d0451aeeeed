export const signing = {
  id: "signing",
  icon: "create",
  relatedIds: ["export", "results"],
  en: {
    title: "Signing and reopening",
    summary: "A signature closes the job and produces its report. From then on, the report does not change.",
    markdown: `
## Finish a job

1. Measure or skip every point, then tap **Sign off**.
2. Go through the results with the customer. **Review** shows every point.
3. Sign, let the customer sign, or both. Each signature needs a **Printed name**.
4. Tap **Finish job** and keep the app open while the report is written.
5. Send it with **E-mail**, which fills in the customer’s contact, or with **Share**.

## The report number

It is the date of finishing plus a code of the job, such as 20270112-4F7A1C. Several phones can therefore write reports without agreeing on numbers.

## Correct a finished job

Open its report and choose **Reopen** in the menu. All measurements stay. Make your changes and sign again: the new report carries the next revision number.

> [!WARNING] Reopening deletes the PDF and the signatures. Share the old report first if you need to keep it.

## What needs no new signature

**Regenerate** writes the PDF again with the same content. **Attach customer** files a finished quick measurement under a customer, and leaves the signed PDF as it is.
`,
  },
  de: {
    title: "Unterschreiben und wieder öffnen",
    summary: "Die Unterschrift schließt den Auftrag ab und erzeugt das Protokoll. Danach ändert es sich nicht mehr.",
    markdown: `
## Einen Auftrag abschließen

1. Messen Sie jede Messstelle oder lassen Sie sie aus. Tippen Sie dann auf **Unterschreiben**.
2. Gehen Sie die Ergebnisse mit dem Kunden durch. **Übersicht** zeigt alle Messstellen.
3. Es unterschreiben Sie, der Kunde oder beide. Zu jeder Unterschrift gehört der **Name in Druckschrift**.
4. Tippen Sie auf **Auftrag abschließen** und lassen Sie die App offen, während das Protokoll entsteht.
5. Versenden Sie es mit **Teilen** oder per **E-Mail**. Der Ansprechpartner des Kunden ist dort schon eingetragen.

## Die Protokollnummer

Sie besteht aus dem Tag des Abschlusses und einem Kürzel des Auftrags, etwa 20270112-4F7A1C. So können mehrere Telefone Protokolle schreiben, ohne Nummern abzustimmen.

## Nachträglich korrigieren

Öffnen Sie das Protokoll und wählen Sie im Menü **Wieder öffnen**. Alle Messungen bleiben. Ändern Sie, was nötig ist, und unterschreiben Sie erneut: Das neue Protokoll trägt die nächste Revisionsnummer.

> [!WARNING] Dabei werden das PDF und die Unterschriften gelöscht. Teilen Sie das alte Protokoll vorher, wenn Sie es aufbewahren müssen.

## Was keine neue Unterschrift braucht

**Neu erstellen** schreibt das PDF mit demselben Inhalt neu. **Kunden zuordnen** legt eine abgeschlossene Schnellmessung bei einem Kunden ab und lässt das unterschriebene PDF, wie es ist.
`,
  },
};
