export const firstMeasurement = {
  id: "first-measurement",
  icon: "flash",
  relatedIds: ["pairing", "results", "signing"],
  en: {
    title: "Your first measurement",
    summary: "One point, from the first reading to a signed report. You need no customer and no sensor.",
    markdown: `
## Measure one point

1. On **Home**, tap **Quick measurement**.
2. Choose a procedure. Add a location if you like, then tap **Start measuring**.
3. Follow the steps. Each one says what to do and waits until it is done.
4. Where a value is needed, take it from your **Sensor**, or choose **Type in** and read it from any instrument.
5. Check the result, then tap **Sign off**. To name a customer in the report, tap **Attach customer** there.
6. Sign, enter your name and tap **Finish job**. The report opens, ready to **Share**.

> Enter your company and logo once, under **Settings** › **Letterhead**. They then head every new report.

## Photos and notes

Use **Add photo** and **Note** while you measure, or afterwards on the result. A point holds up to 10 photos and a note of 2,000 characters. Both go into the report.

## If you are interrupted

Every step that you complete is saved at once. After a call or a flat battery, tap **Continue** on **Home** to return to the same step.
`,
  },
  de: {
    title: "Ihre erste Messung",
    summary:
      "Eine Messstelle, vom ersten Messwert bis zum unterschriebenen Protokoll. Das geht ohne Kunden und ohne Sensor.",
    markdown: `
## Eine Messstelle messen

1. Tippen Sie unter **Start** auf **Schnellmessung**.
2. Wählen Sie ein Messverfahren. Geben Sie bei Bedarf den Einsatzort an und tippen Sie auf **Messung starten**.
3. Folgen Sie den Schritten. Jeder sagt, was zu tun ist, und wartet, bis es erledigt ist.
4. Übernehmen Sie Messwerte vom **Sensor** oder wählen Sie **Eintippen** und lesen Sie ein beliebiges Messgerät ab.
5. Prüfen Sie das Ergebnis und tippen Sie auf **Unterschreiben**. Soll ein Kunde im Protokoll stehen, tippen Sie dort auf **Kunden zuordnen**.
6. Unterschreiben Sie, tragen Sie Ihren Namen ein und tippen Sie auf **Auftrag abschließen**. Das Protokoll öffnet sich, bereit zum **Teilen**.

> Tragen Sie Betrieb und Logo einmal unter **Einstellungen** › **Briefkopf** ein. Beides steht dann auf jedem neuen Protokoll.

## Fotos und Notizen

Nutzen Sie **Foto** und **Notiz** während der Messung oder danach im Ergebnis. Eine Messstelle fasst bis zu 10 Fotos und eine Notiz mit 2.000 Zeichen. Beides kommt ins Protokoll.

## Wenn Sie unterbrochen werden

Jeder erledigte Schritt ist sofort gespeichert. Nach einem Anruf oder leerem Akku tippen Sie unter **Start** auf **Fortsetzen** und sind wieder im selben Schritt.
`,
  },
};
