import type {ComponentType, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface DeviceSettings {
  /** Bare language codes in the user's order of preference. */
  getLanguageCodes(): string[];
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Photo {
  uri: string;
  /** Pixel size in display orientation. */
  width: number;
  height: number;
  /** Deletes the image data behind `uri`. */
  release(): Promise<void>;
}

export interface CameraViewHandle {
  capturePhoto(): Promise<Photo>;
}

export interface CameraViewProps {
  ref: Ref<CameraViewHandle>;
  isActive: boolean;
  /** Called when the device has no back camera or the session fails. */
  onUnavailable(): void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraService {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Resolves to true when the permission is granted. */
  requestPermission(): Promise<boolean>;
  View: ComponentType<CameraViewProps>;
}

export interface ReminderSchedule {
  /** 0 is Sunday, as in `Date.prototype.getDay`. */
  weekdays: number[];
  hour: number;
  minute: number;
  title: string;
  body: string;
  channelName: string;
}

export interface ReminderService {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Resolves to true when the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Replaces all scheduled reminders. Null cancels them. */
  replaceSchedule(schedule: ReminderSchedule | null): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  language: string;
  accessibilityLabel: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: Date): void;
  onDismiss(): void;
}

export interface PickedFile {
  byteCount: number | null;
  /** The value to append to a multipart `FormData`. */
  formPart: Blob | {uri: string; name: string; type: string};
}

export interface FileService {
  /** Resolves to null when the user cancels. */
  pickJsonFile(): Promise<PickedFile | null>;
  /** Resolves to false when the user cancels. */
  saveJsonFile(fileName: string, content: string): Promise<boolean>;
}

export interface Haptics {
  trigger(feedback: 'selection' | 'success' | 'warning'): void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface CrashReporter {
  captureError(error: unknown): void;
  recordNavigation(routeName: string): void;
}

/** Everything that the entry point supplies: native adapters or stand-ins. */
export interface AppServices {
  /** Base address of the sync server, or null in a build without one. */
  apiUrl: string | null;
  camera: CameraService;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  /** A modal picker that is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  device: DeviceSettings;
  files: FileService;
  haptics: Haptics;
  keepAwake: KeepAwake;
  reminders: ReminderService;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
}
