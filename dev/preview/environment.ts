import type {PermissionStatus, Unsubscribe} from 'services/types';

/** The simulated phone. The panel and the browser tests set it; stand-ins read it. */
export interface Environment {
  /** Overrides the UTC date, as `yyyy-mm-dd`. The time of day keeps running. */
  date: string | null;
  isOnline: boolean;
  cameraPermission: PermissionStatus;
  cameraHardware: 'working' | 'absent' | 'failing';
  reminderPermission: PermissionStatus;
  storageFailure: 'none' | 'read' | 'write';
}

export const ENVIRONMENT_KEY = 'railsight.environment';
/** Holds a JSON `Seed` until the app's next start. */
export const SEED_KEY = 'railsight.seed';

const DEFAULT_ENVIRONMENT: Environment = {
  date: null,
  isOnline: true,
  cameraPermission: 'undetermined',
  cameraHardware: 'working',
  reminderPermission: 'undetermined',
  storageFailure: 'none',
};

export function readEnvironment(): Environment {
  const overrides = JSON.parse(localStorage.getItem(ENVIRONMENT_KEY) ?? '{}');
  return {...DEFAULT_ENVIRONMENT, ...overrides};
}

export function updateEnvironment(changes: Partial<Environment>): void {
  localStorage.setItem(
    ENVIRONMENT_KEY,
    JSON.stringify({...readEnvironment(), ...changes}),
  );
}

/** Calls `listener` when the other frame or the browser's connectivity changes. */
export function subscribeToEnvironment(listener: () => void): Unsubscribe {
  const controller = new AbortController();
  for (const eventName of ['storage', 'online', 'offline']) {
    window.addEventListener(eventName, listener, {signal: controller.signal});
  }
  return () => controller.abort();
}
