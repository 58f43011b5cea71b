import {spawnSync} from 'node:child_process';
import {mkdirSync, rmSync} from 'node:fs';
import type {ConcurrentlyCommandInput} from 'concurrently';
import {
  getApiPort,
  getBackendEnvironment,
  getMailDirectory,
  getStateDirectory,
  SERVER_DIRECTORY,
} from './settings';

const INSTALL_ADVICE = 'run `poetry -C server install` (Poetry 2)';
const DATABASE_ADVICE =
  'start PostgreSQL and set DATABASE_URL, such as postgresql://USER:PASSWORD@127.0.0.1:5432/railsight_dev, for a role that may create databases';

/** A missing prerequisite. The message is one line that says how to provide it. */
export class BackendUnavailableError extends Error {
  constructor(advice: string, reason: string) {
    super(`Sign-in and sync are off: ${advice}. Cause: ${reason}`);
  }
}

export interface Backend {
  commands: ConcurrentlyCommandInput[];
  dropDatabase: () => void;
}

function findPython(): string {
  const result = spawnSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (result.status !== 0) {
    throw new BackendUnavailableError(
      INSTALL_ADVICE,
      result.error ? 'poetry is not installed' : 'server/.venv is missing',
    );
  }
  return result.stdout.trim();
}

function manageDatabase(
  python: string,
  env: NodeJS.ProcessEnv,
  action: 'prepare' | 'drop',
): void {
  const result = spawnSync(
    python,
    ['../dev/backend/manage_database.py', action],
    {cwd: SERVER_DIRECTORY, env, encoding: 'utf8'},
  );
  if (result.status !== 0) {
    const reason = result.stderr.trim().split('\n').at(-1) ?? '';
    throw new BackendUnavailableError(
      reason.includes('ModuleNotFoundError') ? INSTALL_ADVICE : DATABASE_ADVICE,
      reason,
    );
  }
}

/**
 * Creates and migrates the database, and returns the commands of the API, the
 * worker and the SMTP server. With `isTemporary`, the database starts empty.
 */
export function prepareBackend(isTemporary: boolean): Backend {
  const python = findPython();
  const env = getBackendEnvironment(isTemporary);
  const apiPort = getApiPort();
  const dropDatabase = (): void => manageDatabase(python, env, 'drop');
  if (isTemporary) {
    // A killed run leaves its database behind.
    dropDatabase();
  }
  manageDatabase(python, env, 'prepare');
  rmSync(getStateDirectory(apiPort), {recursive: true, force: true});
  mkdirSync(getMailDirectory(apiPort), {recursive: true});

  const reloadOptions = isTemporary ? '' : '--reload --reload-dir railsight';
  const argumentsByName = {
    api: `-m uvicorn railsight.main:app --port ${apiPort} ${reloadOptions}`,
    worker: `-m celery --quiet --app railsight.worker worker --pool solo --beat --schedule "${getStateDirectory(apiPort)}/beat"`,
    mail: '../dev/backend/smtp_server.py',
  };
  const commands = Object.entries(argumentsByName).map(([name, args]) => ({
    name,
    // `exec` replaces the shell, so that shutdown waits for the process itself.
    command: `exec "${python}" ${args}`,
    cwd: SERVER_DIRECTORY,
    env,
  }));
  return {commands, dropDatabase};
}
