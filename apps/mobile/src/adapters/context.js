/**
 * What differs between entry points. Each hands `App` its own implementations.
 *
 * @typedef {{ lat: number, lng: number }} Point
 * @typedef {'granted' | 'denied' | 'undetermined' | 'unsupported'} PermissionStatus
 * @typedef {{ title: string, body: string, data: object }} Alert
 *
 * @typedef {object} Adapters
 * @property {object} tokenStorage
 * @property {() => Promise<string | null>} tokenStorage.getToken
 * @property {(token: string) => Promise<void>} tokenStorage.setToken
 * @property {() => Promise<void>} tokenStorage.deleteToken
 *
 * @property {object} lineSignIn
 * @property {boolean} lineSignIn.isAutomatic Whether credentials are available without a tap.
 * @property {() => Promise<object | null>} lineSignIn.getCredentials Null if the user cancels.
 *
 * @property {object} crashReporter
 * @property {(userId: string | undefined) => void} crashReporter.setUserId
 * @property {(error: Error) => void} crashReporter.reportError
 *
 * @property {object} files
 * @property {(upload: { url: string, headers: object, file: object, onProgress: (fraction: number) => void }) => Promise<{ status: number, body: string }>} files.uploadFile
 * @property {(file: { url: string, fileName: string, mime: string }) => Promise<void>} files.openFile
 * @property {(png: { base64: string, fileName: string }) => Promise<boolean>} files.saveImage False if the user has yet to finish saving it.
 * @property {(link: { title: string, url: string }) => Promise<void>} files.shareLink
 * @property {() => Promise<void>} files.clearCache Deletes the copies of picked, opened and displayed files.
 *
 * @property {object} pushService
 * @property {() => Promise<PermissionStatus>} pushService.register Asks for permission.
 * @property {() => Promise<PermissionStatus>} pushService.getPermissionStatus
 * @property {(listener: (notification: object) => void) => () => void} pushService.onReceive
 * @property {(alert: Alert) => Promise<void>} pushService.displayAlert Needs permission.
 * @property {() => Promise<void>} pushService.dismissAlerts
 * @property {(listener: (data: object) => void) => () => void} pushService.onAlertPress
 *
 * @property {object} localReminders
 * @property {(reminders: (Alert & { id: string, time: string })[]) => Promise<void>} localReminders.replaceReminders
 *
 * @property {(() => void) | null} openSettings Null where there is no settings screen to open.
 * @property {React.ComponentType<{ center: Point, markers: (Point & { id: string, title: string, isSelected?: boolean })[], onMarkerPress?: (id: string) => void, onPress?: (point: Point) => void }>} MapView Fills its parent.
 * @property {React.ComponentType<{ onScan: (text: string) => void }>} QrScanner
 */
import { createContext, use } from 'react';

export const AdaptersContext = createContext(null);

/** @returns {Adapters & { miniAppUrl: string }} */
export const useAdapters = () => use(AdaptersContext);
