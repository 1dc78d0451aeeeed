export const knownProblems = {
  id: "known-problems",
  icon: "construct",
  relatedIds: ["pairing", "lost-connection", "storage"],
  hasCollapsedSections: true,
  en: {
    title: "Known problems and workarounds",
    summary: "Tap a problem to see what helps.",
    markdown: `
## A module is listed but does not connect

Another phone or the maker’s app is usually still connected to it. Close that app, switch the module off and on, and try again. If that does not help, switch the phone’s Bluetooth off and on.

## A live value is grey

The module has sent nothing new for a while, so the value is not logged. Check that the probe is plugged in. On a testo 300, start a measuring program that has this value, and set CO to ppm.

## The chart has a gap after a call

Logging pauses while another app or the lock screen is in front. Turn on “Do not disturb” before a long test.

## A number is refused

Leave out thousands separators: type 1200, not 1,200. A value outside the plausible range is refused too, so check the unit beside it.

## Saving fails

The phone’s storage is usually full. What you entered stays on the screen: free up some space, come back and try again.

> [!WARNING] Never uninstall Gaugebook or clear its data to solve a problem. That erases every job and report on this phone.

## The report cannot be written or shown

Your measurements and signatures are kept. Check the free storage, keep the app open and tap **Retry finishing**. For a finished job, **Regenerate** writes the PDF again with the same content.

## E-mail or sharing does not work

**E-mail** needs a mail account on the phone, and on an iPhone it needs Apple’s Mail app. Use **Share** for any other mail app or messenger. If a company phone blocks sharing, ask whoever manages it. The report stays in the **Archive**.

## The CSV opens in one column

The phone and the computer use different number formats. Open the file with your spreadsheet’s text import, and choose the semicolon or the comma as the separator.
`,
  },
  de: {
    title: "Bekannte Probleme und Lösungen",
    summary: "Tippen Sie auf ein Problem, um zu sehen, was hilft.",
    markdown: `
## Ein Modul erscheint, verbindet sich aber nicht

Meist ist noch ein anderes Telefon oder die App des Herstellers verbunden. Schließen Sie diese App, schalten Sie das Modul aus und ein und versuchen Sie es erneut. Hilft das nicht, schalten Sie Bluetooth am Telefon aus und ein.

## Ein Messwert ist grau

Das Modul hat länger nichts Neues gesendet, daher wird der Wert nicht aufgezeichnet. Prüfen Sie, ob der Fühler steckt. Starten Sie am testo 300 ein Messprogramm mit diesem Wert und stellen Sie CO auf ppm.

## Nach einem Anruf hat das Diagramm eine Lücke

Die Aufzeichnung pausiert, solange eine andere App oder der Sperrbildschirm vorn ist. Schalten Sie vor einer langen Prüfung „Nicht stören“ ein.

## Eine Zahl wird abgelehnt

Lassen Sie Tausenderpunkte weg: 1200 statt 1.200. Auch ein unplausibler Wert wird abgelehnt. Prüfen Sie deshalb die Einheit daneben.

## Das Speichern schlägt fehl

Meist ist der Speicher des Telefons voll. Ihre Eingaben bleiben auf dem Bildschirm: Geben Sie Speicher frei, kehren Sie zurück und versuchen Sie es erneut.

> [!WARNING] Deinstallieren Sie Gaugebook nie und löschen Sie nie die App-Daten, um ein Problem zu lösen. Das löscht alle Aufträge und Protokolle auf diesem Telefon.

## Das Protokoll lässt sich nicht erstellen oder anzeigen

Messwerte und Unterschriften bleiben erhalten. Prüfen Sie den freien Speicher, lassen Sie die App offen und tippen Sie auf **Erneut abschließen**. Bei einem abgeschlossenen Auftrag schreibt **Neu erstellen** das PDF mit demselben Inhalt neu.

## E-Mail oder Teilen funktioniert nicht

**E-Mail** braucht ein Mailkonto auf dem Telefon, auf dem iPhone in Apples App „Mail“. Für andere Mail-Apps und Messenger nutzen Sie **Teilen**. Sperrt ein Firmentelefon das Teilen, fragen Sie, wer es verwaltet. Das Protokoll bleibt im **Archiv**.

## Die CSV öffnet sich in einer einzigen Spalte

Telefon und Computer verwenden verschiedene Zahlenformate. Öffnen Sie die Datei über den Textimport Ihrer Tabellenkalkulation und wählen Sie Semikolon oder Komma als Trennzeichen.
`,
  },
};
