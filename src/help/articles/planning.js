export const planning = {
  id: "planning",
  icon: "business",
  relatedIds: ["backup", "results"],
  en: {
    title: "Planning a building",
    summary: "Set up floors, rooms and points once. On site, Gaugebook leads you from room to room.",
    markdown: `
## Set it up

1. Under **Buildings**, tap **New building**. Enter its name and choose the customer.
2. Tap **Generate** to create floors, flats, rooms and points in one go, or **Add** to create them one by one.
3. Give each point its procedure. A note such as “Behind the inspection hatch” is shown on site.
4. Tap **New job**, select the points and tap **Create job**.

Leave out the levels that you do not need. A boiler can sit directly in the building.

> For flats that are alike, plan one and **Duplicate** it with everything in it.

## Set the route

A job visits the points in the order of the structure. Hold a handle and drag to change it, or tap the handle for **Move up**, **Move down** and **Move to…**.

## On site

- Forgot a room or a tap? **Add here** puts it into the job and into the building.
- Nobody at home? Tap **Skip point**, choose **Whole unit** and give the reason.
- For the second visit, **Create follow-up job** in the finished job’s menu collects the failed and skipped points.

## Changes later

Open points follow your edits to the building. Measured points and signed reports stay as they are, even if you rename or delete something.
`,
  },
  de: {
    title: "Ein Gebäude planen",
    summary: "Legen Sie Etagen, Räume und Messstellen einmal an. Vor Ort führt Gaugebook Sie von Raum zu Raum.",
    markdown: `
## Anlegen

1. Tippen Sie unter **Gebäude** auf **Neues Gebäude**. Geben Sie den Namen ein und wählen Sie den Kunden.
2. **Erzeugen** legt Etagen, Wohnungen, Räume und Messstellen in einem Zug an. Mit **Hinzufügen** geht es einzeln.
3. Geben Sie jeder Messstelle ihr Messverfahren. Eine Notiz wie „Hinter der Revisionsklappe“ erscheint vor Ort.
4. Tippen Sie auf **Neuer Auftrag**, wählen Sie die Messstellen und tippen Sie auf **Auftrag anlegen**.

Lassen Sie Ebenen weg, die Sie nicht brauchen. Ein Kessel darf direkt im Gebäude stehen.

> Bei gleichen Wohnungen planen Sie nur eine. **Duplizieren** kopiert sie mit dem gesamten Inhalt.

## Den Rundgang festlegen

Ein Auftrag folgt der Reihenfolge der Struktur. Halten und ziehen Sie einen Griff, um sie zu ändern, oder tippen Sie auf den Griff für **Nach oben**, **Nach unten** und **Verschieben nach …**.

## Vor Ort

- Raum oder Zapfstelle vergessen? **Ergänzen** nimmt sie in den Auftrag und ins Gebäude auf.
- Niemand zu Hause? Tippen Sie auf **Auslassen**, wählen Sie **Ganze Einheit** und nennen Sie den Grund.
- Für den zweiten Termin sammelt **Folgeauftrag anlegen** im Menü des abgeschlossenen Auftrags die nicht bestandenen und ausgelassenen Messstellen.

## Spätere Änderungen

Offene Messstellen folgen Ihren Änderungen am Gebäude. Gemessene Messstellen und unterschriebene Protokolle bleiben, wie sie sind, auch wenn Sie etwas umbenennen oder löschen.
`,
  },
};
