import {useEffect, useReducer, type ReactElement} from 'react';
import {clearStorage} from '../standIns/storage';
import {
  readEnvironment,
  SEED_KEY,
  subscribeToEnvironment,
  updateEnvironment,
  type Environment,
} from './environment';
import type {Seed} from './seed';

const PERMISSION_CHOICES = ['undetermined', 'granted', 'denied'];

const SELECT_FIELDS: {
  name: keyof Environment;
  label: string;
  choices: string[];
}[] = [
  {
    name: 'cameraPermission',
    label: 'Camera permission',
    choices: PERMISSION_CHOICES,
  },
  {
    name: 'cameraHardware',
    label: 'Camera',
    choices: ['working', 'absent', 'failing'],
  },
  {
    name: 'reminderPermission',
    label: 'Notification permission',
    choices: PERMISSION_CHOICES,
  },
  {
    name: 'storageFailure',
    label: 'Storage failure',
    choices: ['none', 'read', 'write'],
  },
];

/** A phone frame with the app, and the controls of the simulated phone. */
export function Workbench(): ReactElement {
  const [, refreshPanel] = useReducer(count => count + 1, 0);
  const [launchCount, restartApp] = useReducer(count => count + 1, 0);
  const environment = readEnvironment();

  useEffect(() => subscribeToEnvironment(refreshPanel), []);

  function changeEnvironment(changes: Partial<Environment>): void {
    updateEnvironment(changes);
    refreshPanel();
  }

  async function reinstallApp(seed: Seed): Promise<void> {
    await clearStorage();
    localStorage.setItem(SEED_KEY, JSON.stringify(seed));
    restartApp();
  }

  return (
    <main className="workbench">
      <iframe key={launchCount} title="Railsight" src={location.href} />
      <aside>
        <h1>Railsight preview</h1>
        <label>
          Date (UTC)
          <input
            type="date"
            value={environment.date ?? ''}
            onChange={event => {
              changeEnvironment({date: event.target.value || null});
              restartApp();
            }}
          />
        </label>
        {SELECT_FIELDS.map(({name, label, choices}) => (
          <label key={name}>
            {label}
            <select
              value={String(environment[name])}
              onChange={event =>
                changeEnvironment({[name]: event.target.value})
              }>
              {choices.map(choice => (
                <option key={choice}>{choice}</option>
              ))}
            </select>
          </label>
        ))}
        <button
          onClick={() => changeEnvironment({isOnline: !environment.isOnline})}>
          {environment.isOnline ? 'Go offline' : 'Go online'}
        </button>
        <button onClick={restartApp}>Restart the app</button>
        <button onClick={() => reinstallApp({})}>Reset to a new install</button>
        <button onClick={() => reinstallApp({sampleSize: 'season'})}>
          Reset with one season of records
        </button>
        <button onClick={() => reinstallApp({sampleSize: 'decade'})}>
          Reset with ten years of records
        </button>
      </aside>
    </main>
  );
}
