/**
 * The contract of the `device` object that an entry point passes to `<App>`.
 *
 * - A user's cancellation resolves `null`. Only a fault rejects.
 * - `subscribe…` functions return the function that unsubscribes.
 * - No function requests a permission except `permissions.request`.
 * - A `uri` is absolute and valid for the current launch only. A `path` is relative to the
 *   app's private directory (`media/1f2e.jpg`), and is the only form that may be persisted.
 *
 * @typedef {object} Device
 * @property {Network} network
 * @property {Lifecycle} lifecycle
 * @property {Keychain} keychain
 * @property {Settings} settings
 * @property {Sqlite} sqlite
 * @property {Files} files
 * @property {Images} images
 * @property {ImagePicker} imagePicker
 * @property {DocumentScanner} documentScanner
 * @property {RoomScanner} roomScanner
 * @property {Recorder} recorder
 * @property {Player} player
 * @property {Pdf} pdf
 * @property {Share} share
 * @property {Clipboard} clipboard
 * @property {Links} links
 * @property {Notifications} notifications
 * @property {Permissions} permissions
 * @property {import('react').ComponentType<CameraViewProps>} CameraView
 * @property {import('react').ComponentType<WebViewProps>} WebView
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker
 */

/** @typedef {() => void} Unsubscribe */

/**
 * @typedef {object} Network
 * @property {typeof fetch} fetch Rejects with a TypeError without a connection.
 * @property {(url: string, options: SocketOptions) => {close: () => void}} openSocket
 * @property {(listener: (isOnline: boolean) => void) => Unsubscribe} subscribe
 *   Reports the current state soon after subscribing, then each change.
 *
 * @typedef {object} SocketOptions
 * @property {string} token Sent as `Authorization: Bearer`.
 * @property {() => void} onOpen
 * @property {(text: string) => void} onMessage
 * @property {() => void} onClose Called once, after a failure too, but not after `close()`.
 */

/**
 * @typedef {object} Lifecycle
 * @property {(listener: (isForeground: boolean) => void) => Unsubscribe} subscribe
 *   Reports each move to the background and back.
 */

/**
 * @typedef {object} Keychain Holds the session token.
 * @property {() => Promise<string | null>} getToken
 * @property {(token: string) => Promise<void>} setToken
 * @property {() => Promise<void>} clearToken
 *
 * @typedef {object} Settings Holds small, unencrypted strings.
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * The oldest supported phone has SQLite 3.9: no `ON CONFLICT DO UPDATE`, `RETURNING`, JSON or
 * window functions, and at most 999 parameters per statement. Android binds the parameters of
 * a SELECT as text, so compare them with typed columns only.
 *
 * @typedef {object} Sqlite
 * @property {(name: string) => Promise<Database>} openDatabase Creates the file if missing.
 * @property {(name: string) => Promise<void>} deleteDatabase Requires it to be closed.
 *
 * @typedef {string | number | null} SqlValue
 *
 * @typedef {object} Database Calls run in the order in which they were made.
 * @property {(sql: string, params?: SqlValue[]) => Promise<object[]>} query Returns the rows.
 * @property {(statements: {sql: string, params?: SqlValue[]}[]) => Promise<void>} executeBatch
 *   Commits every statement or none. Each `sql` is one statement.
 * @property {() => Promise<void>} close
 */

/**
 * The camera, picker, scanner, recorder, resizer and PDF renderer write to a cache that the
 * system may purge. Pass a file to `files.save` at once to keep it.
 *
 * @typedef {{uri: string, mimeType: string}} LocalFile
 *
 * @typedef {object} Files
 * @property {(path: string) => string} getUri The URI for `<Image>`, the player or a LocalFile.
 *   Call it once the file exists.
 * @property {(path: string) => Promise<boolean>} exists
 * @property {(uri: string, path: string) => Promise<void>} save Moves the file at `uri` to
 *   `path`, creating directories and replacing an existing file.
 * @property {(path: string) => Promise<void>} remove Removes a file or a whole directory.
 *   A missing `path` is not an error.
 * @property {(request: {url: string, headers: object, path: string}) =>
 *   Promise<{statusCode: number}>} download Writes `path` only for a complete 200 response.
 *   Rejects on a network failure.
 * @property {(file: LocalFile) => Promise<number>} getSize In bytes.
 * @property {(file: LocalFile) => Promise<string>} readDataUri
 * @property {(file: LocalFile, fileName: string) => Promise<object>} createFormPart
 *   Returns the value for `formData.append(field, part)`.
 */

/**
 * @typedef {object} Images
 * @property {(uri: string, options: ResizeOptions) =>
 *   Promise<LocalFile & {width: number, height: number}>} resize
 *   Writes an upright copy without metadata. Never enlarges.
 *
 * @typedef {object} ResizeOptions
 * @property {number} maxSize The limit of the longer side, in pixels.
 * @property {'image/jpeg' | 'image/png'} [mimeType] JPEG by default. PNG keeps transparency.
 * @property {number} [quality] JPEG quality from 1 to 100; 80 by default.
 *
 * @typedef {object} ImagePicker Returns full-size images: pass each to `images.resize`.
 * @property {(options: {limit: number}) => Promise<LocalFile[] | null>} pickImages
 * @property {() => Promise<LocalFile | null>} takePhoto Opens the system camera for one photo.
 *
 * @typedef {object} DocumentScanner
 * @property {() => Promise<LocalFile[] | null>} scanPages One cropped, full-size image per page.
 */

/**
 * @typedef {object} RoomScanner
 * @property {() => Promise<boolean>} isSupported False without a depth sensor.
 * @property {() => Promise<RoomGeometry | null>} scanRoom Presents the full-screen scanner.
 *   Requires the camera permission.
 *
 * @typedef {object} RoomGeometry Metres on the floor plane, with any origin and rotation.
 * @property {Wall[]} walls In any order and direction. Their ends may not meet exactly.
 * @property {Opening[]} openings Always empty on Android, which cannot detect them.
 *
 * @typedef {{start: FloorPoint, end: FloorPoint, height: number}} Wall
 * @typedef {{x: number, y: number}} FloorPoint
 * @typedef {{kind: 'door' | 'window' | 'opening', width: number, height: number}} Opening
 */

/**
 * @typedef {object} Recorder Makes one recording at a time.
 * @property {(options: RecordingOptions) => Promise<void>} start
 * @property {() => Promise<Recording | null>} stop Null when no recording is in progress, or
 *   it is too short to hold audio. May be called before `start` resolves, as may `cancel`.
 * @property {() => Promise<void>} cancel Stops and discards the recording.
 *
 * @typedef {object} RecordingOptions
 * @property {number} maxDurationSec The recording ends just short of this.
 * @property {(progress: {durationSec: number, level: number}) => void} onProgress
 *   Called about ten times a second. `level` is from 0 to 1.
 * @property {(recording: Recording | null, reason: 'timeLimit' | 'interruption') => void} onEnd
 *   Called when the recording ends without `stop` or `cancel`. An interruption is a phone call
 *   or leaving the app. `recording` is null if no audio had been written yet.
 *
 * @typedef {LocalFile & {durationSec: number}} Recording `durationSec` is a whole number, 1 or more.
 *
 * @typedef {object} Player Plays one file at a time: `play` ends the previous playback.
 * @property {(uri: string, options: PlaybackOptions) => Promise<void>} play
 * @property {() => Promise<void>} pause
 * @property {() => Promise<void>} resume
 * @property {() => Promise<void>} stop
 *
 * @typedef {object} PlaybackOptions
 * @property {(positionSec: number) => void} onProgress Called about ten times a second.
 * @property {() => void} onEnd Called once: at the end, on `stop`, or on the next `play`.
 */

/**
 * @typedef {object} Pdf
 * @property {(options: {html: string, fileName: string}) => Promise<LocalFile>} render
 *   Renders US Letter pages with half-inch margins; `html` should declare the same in `@page`
 *   and embed its images as data URIs. `fileName` has no extension.
 *
 * @typedef {object} Share Each function resolves when the system sheet closes.
 * @property {(message: string) => Promise<void>} shareText
 * @property {(file: LocalFile) => Promise<void>} shareFile Takes a file from `pdf.render`. The
 *   sheet also offers to save it.
 *
 * @typedef {object} Clipboard
 * @property {(text: string) => Promise<void>} copyText
 *
 * @typedef {object} Links Each function rejects when no installed app can handle the request.
 * @property {(phone: string) => Promise<void>} callPhone
 * @property {(message: {phone: string, body?: string}) => Promise<void>} composeSms
 * @property {(message: {email: string, subject?: string, body?: string}) => Promise<void>} composeEmail
 * @property {(address: string) => Promise<void>} openMap
 * @property {(url: string) => Promise<void>} openBrowser
 * @property {() => Promise<void>} openSettings Opens this app's page in the system settings.
 */

/**
 * @typedef {object} Notifications
 * @property {(reminders: Reminder[]) => Promise<void>} replaceScheduled Makes the earliest 50
 *   future `reminders` the only scheduled ones.
 * @property {(listener: (data: Record<string, string>) => void) => Unsubscribe} subscribeToTaps
 *   Reports the `data` of each tapped reminder. A tap that launched the app, or came before any
 *   subscription, is reported to the next subscriber.
 *
 * @typedef {object} Reminder
 * @property {string} id
 * @property {string} title
 * @property {string} body
 * @property {number} timestamp Milliseconds since the epoch.
 * @property {Record<string, string>} data
 */

/**
 * @typedef {'camera' | 'microphone' | 'photos' | 'notifications'} PermissionName
 *
 * @typedef {object} Permissions
 * @property {(name: PermissionName) => Promise<'granted' | 'denied'>} request Shows the system
 *   prompt if the user has not answered it for good. After `denied`, offer `links.openSettings`.
 * @property {(name: PermissionName) => Promise<boolean>} isGranted Never prompts.
 */

/**
 * The back camera's live picture, without controls. Mount it with the camera permission granted.
 *
 * @typedef {object} CameraViewProps
 * @property {import('react').Ref<{takePhoto: () => Promise<LocalFile>}>} ref
 * @property {boolean} [isFlashOn]
 * @property {() => void} onReady `takePhoto` may be called from then on.
 * @property {(error: Error) => void} onError
 * @property {object} [style]
 */

/**
 * Shows `html` (zoomable, scripts off) or the page at `url`.
 *
 * @typedef {object} WebViewProps
 * @property {{html: string} | {url: string}} source
 * @property {string} accessibilityLabel
 * @property {(url: string) => void} [onLoad] Called after each page loads, redirects included.
 * @property {(error: Error) => void} [onError]
 * @property {object} [style]
 */

/**
 * Asks for one calendar date while it is mounted: a calendar in place on iOS, a dialog on
 * Android. Unmount it in both callbacks. Dates are `YYYY-MM-DD`.
 *
 * @typedef {object} DatePickerProps
 * @property {string} value
 * @property {string} [minimumDate]
 * @property {string} accessibilityLabel
 * @property {(date: string) => void} onChange
 * @property {() => void} onCancel
 */

export {};
