import type { Auth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import type { ComponentType } from "react";
import type { Coordinates, EpochMs, Unsubscribe } from "./common";
import type { CallFunction } from "./contracts";
import type { FileKind, MediaFile } from "./files";
import type { NotificationTarget } from "./notifications";

export interface LocalFileInfo {
  fileKey: string;
  byteCount: number;
  modifiedAt: EpochMs;
}

/** One account's files on the device. They survive a restart. */
export interface LocalFileStore {
  write(file: MediaFile): Promise<void>;
  /** Resolves to null if the file is absent. */
  read(fileKey: string): Promise<Uint8Array | null>;
  /** Resolves to a URI that an image component can load, or null if the file is absent. */
  getUri(fileKey: string): Promise<string | null>;
  /** Does nothing if the file is absent. */
  remove(fileKey: string): Promise<void>;
  list(): Promise<LocalFileInfo[]>;
  openPdf(fileKey: string): Promise<void>;
}

export interface FileSystem {
  openStore(accountId: string): LocalFileStore;
  /** Reads at most `maxBytes` from the start of a URI returned by a picker or the manipulator. */
  readUri(uri: string, maxBytes: number): Promise<Uint8Array>;
  /** Deletes such a temporary copy. It leaves the user's own files and stored files alone. */
  releaseUri(uri: string): void;
  /** Resolves to the URI of a photo that the camera app wrote after `openedAt`, on the device's clock. */
  claimCameraPhoto(openedAt: EpochMs): Promise<string | null>;
}

export interface MediaStore {
  /** Resolves to `file.fileKey` once the file is whole. A repeat sends only what is missing. */
  put(file: MediaFile, kind: FileKind, onProgress?: (fraction: number) => void): Promise<string>;
  /** Resolves to a URI in the `LocalFileStore`, downloading the file if it is not there. */
  get(fileKey: string): Promise<string>;
  remove(fileKey: string): Promise<void>;
}

export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface Alert {
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledAlert extends Alert {
  /** On the device's clock. */
  at: EpochMs;
}

/** The device side of push. `send` is a server port. */
export interface PushService {
  getPermission(): Promise<PermissionStatus>;
  /** Requests the notification permission. */
  register(): Promise<PermissionStatus>;
  /** Calls `handler` when the user opens an alert, including the one that launched the app. */
  onMessage(handler: (target: NotificationTarget) => void): Unsubscribe;
  showAlert(alert: Alert): Promise<void>;
  /** Makes `alerts` the only scheduled ones. */
  replaceScheduledAlerts(alerts: ScheduledAlert[]): Promise<void>;
}

export interface RouteMapProps {
  pickup: Coordinates;
  drop: Coordinates | null;
  /** The decoded points of the route line. */
  route: Coordinates[];
}

export interface AppSettings {
  /** The URL that a function's name is appended to, without a trailing slash. */
  functionsUrl: string;
  supportPhone: string;
  helpUrl: string;
}

/** Everything that an entry point hands to the app. */
export interface AppPorts {
  settings: AppSettings;
  auth: Auth;
  firestore: Firestore;
  fileSystem: FileSystem;
  createMediaStore(callFunction: CallFunction, localFiles: LocalFileStore): MediaStore;
  push: PushService;
  /** Fills its parent. */
  RouteMap: ComponentType<RouteMapProps>;
}
