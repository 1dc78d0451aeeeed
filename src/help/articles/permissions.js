export const permissions = {
  id: "permissions",
  icon: "key",
  relatedIds: ["pairing", "privacy"],
  en: {
    title: "Permissions",
    summary: "Gaugebook asks for a permission only when you first need it. You can measure and sign without any.",
    markdown: `
## What they are for

- Bluetooth, called “Nearby devices” on Android 12 and later: to find your module and read its values.
- Location, only up to Android 11: these versions find Bluetooth modules only if it is allowed and switched on. Gaugebook never reads your position.
- Camera: to take photos of a measuring point.
- Photos: to choose pictures and your logo from the library.

## Allow one later

1. Tap **Open Settings** where Gaugebook offers it, or find Gaugebook under “Apps” in the phone’s settings.
2. On Android, tap “Permissions”. On an iPhone, the switches are on the first page.
3. Allow what you need and return to Gaugebook.

## Working without them

Without Bluetooth, choose **Type in** and enter the values. Without the camera, use **Choose from library**. If both the camera and photos are denied, no photo can be added.
`,
  },
  de: {
    title: "Berechtigungen",
    summary:
      "Gaugebook fragt erst nach einer Berechtigung, wenn Sie sie brauchen. Messen und unterschreiben können Sie auch ohne.",
    markdown: `
## Wofür sie gebraucht werden

- Bluetooth, ab Android 12 „Geräte in der Nähe“: um Ihr Modul zu finden und seine Werte zu lesen.
- Standort, nur bis Android 11: Diese Versionen finden Bluetooth-Module nur, wenn er erlaubt und eingeschaltet ist. Gaugebook liest Ihre Position nie.
- Kamera: um eine Messstelle zu fotografieren.
- Fotos: um Bilder und Ihr Logo aus der Galerie zu wählen.

## Nachträglich erlauben

1. Tippen Sie auf **Einstellungen öffnen**, wo Gaugebook es anbietet, oder suchen Sie Gaugebook in den Einstellungen des Telefons unter „Apps“.
2. Tippen Sie unter Android auf „Berechtigungen“. Auf dem iPhone stehen die Schalter gleich auf der ersten Seite.
3. Erlauben Sie, was Sie brauchen, und kehren Sie zu Gaugebook zurück.

## Ohne Berechtigung arbeiten

Ohne Bluetooth wählen Sie **Eintippen** und geben die Werte ein. Ohne Kamera nutzen Sie **Aus Galerie wählen**. Sind Kamera und Fotos gesperrt, lässt sich kein Foto hinzufügen.
`,
  },
};
