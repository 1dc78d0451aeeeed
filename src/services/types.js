/**
 * The object that an entry point passes to `App`. Every `path` is relative to the document directory.
 *
 * @typedef {object} Services
 * @property {object} sensorService Documented in src/sensors/SensorService.js.
 * @property {() => Promise<object>} openDatabase Opens the app's database as an expo-sqlite `SQLiteDatabase`.
 * @property {() => string} createId Returns a random UUID.
 * @property {FileStorage} fileStorage
 * @property {BackupFiles} backupFiles
 * @property {PrintService} printService
 * @property {SharingService} sharingService
 * @property {MailService} mailService
 * @property {PhotoService} photoService
 * @property {SystemSettings} systemSettings
 * @property {(viewRef: object, outputPath: string) => Promise<void>} captureView Writes a mounted view as a PNG.
 * @property {Function} PdfView Component with the props `uri`, `style` and `onError`.
 * @property {Function} CameraView Component with the props `style`, `isTorchOn`, `onReady`, `onError` and `ref`, whose
 *   `takePicture()` resolves to the URI of a temporary image.
 */

/**
 * Functions that write create missing parent directories and replace an existing file.
 *
 * @typedef {object} FileStorage
 * @property {(path: string) => string} getUri Returns the URI for an image view or the PDF view.
 * @property {(path: string) => Promise<number | null>} getSize Returns the byte count, or null for a missing file.
 * @property {(path: string) => Promise<Uint8Array>} readBytes
 * @property {(path: string) => Promise<string>} readBase64
 * @property {(path: string) => Promise<string>} readText
 * @property {(path: string, content: string | Uint8Array) => Promise<void>} writeFile
 * @property {(sourcePath: string, targetPath: string) => Promise<void>} move
 * @property {(sourcePath: string, targetPath: string) => Promise<void>} copy
 * @property {(path: string) => Promise<void>} remove Removes a file or a directory tree; a missing path is no error.
 * @property {(path: string) => Promise<FileReader>} openReader
 * @property {(path: string) => Promise<FileWriter>} openWriter
 * @property {() => Promise<number>} getFreeByteCount
 */

/**
 * @typedef {object} FileReader
 * @property {(maxByteCount: number) => Promise<Uint8Array>} read Returns the next bytes; none at the end of the file.
 * @property {() => Promise<void>} close
 */

/**
 * @typedef {object} FileWriter
 * @property {(bytes: Uint8Array) => Promise<void>} write
 * @property {() => Promise<void>} close
 */

/**
 * @typedef {object} BackupFiles
 * @property {(path: string) => Promise<object>} createDatabaseFile Returns an empty `SQLiteDatabase`, whose file is
 *   complete after `closeAsync`.
 * @property {(path: string) => Promise<object>} openDatabaseFile Changes to the database may or may not reach the file.
 * @property {() => Promise<{ byteCount: number, copyTo: (path: string) => Promise<void> } | null>} pickFile
 */

/**
 * @typedef {object} PrintService
 * @property {(html: string, outputPath: string, marginsPt: object) => Promise<void>} printToFile Writes an A4 PDF. It
 *   applies `marginsPt` (`{ top, right, bottom, left }`) itself, so `html` has a `<head>` but no `@page` rule.
 */

/**
 * @typedef {object} SharingService
 * @property {() => Promise<boolean>} isAvailable
 * @property {(path: string, mimeType: string) => Promise<void>} shareFile The recipient sees the path's file name.
 */

/**
 * @typedef {object} MailService
 * @property {() => Promise<boolean>} isAvailable
 * @property {(message: { recipients: string[], subject: string, body: string, attachmentPath: string })
 *   => Promise<void>} composeMail
 */

/**
 * @typedef {"granted" | "denied" | "undetermined"} PermissionStatus
 *
 * @typedef {object} PhotoService
 * @property {(source: "camera" | "library") => Promise<PermissionStatus>} getPermission Never prompts.
 * @property {(source: "camera" | "library") => Promise<PermissionStatus>} requestPermission
 * @property {(maxCount: number) => Promise<string[]>} pickImages Returns image URIs; none if the user cancels.
 * @property {(sourceUri: string, outputPath: string, options: { maxSidePx: number, format: "jpeg" | "png" })
 *   => Promise<void>} saveResizedImage Re-encodes upright and without metadata, and never enlarges.
 */

/**
 * @typedef {object} SystemSettings
 * @property {string} appVersion
 * @property {() => { languageTag: string, decimalSeparator: string, timeZone: string }} getLocale
 * @property {() => Promise<void>} openAppSettings
 * @property {() => Promise<void>} openBluetoothSettings
 * @property {() => Promise<void>} openLocationSettings
 * @property {(url: string) => Promise<void>} openUrl Opens a `tel:` or `mailto:` URL.
 */
