import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {expect} from '@playwright/test';

export const API_PORT = Number(process.env.API_PORT);

/** Starts the API, worker and SMTP server on an empty database. Returns the function that stops them. */
export async function startBackend() {
  const backend = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/backend/startTemporary.ts'],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  const exit = once(backend, 'exit');
  const stopBackend = async () => {
    backend.kill();
    await exit;
  };
  try {
    await Promise.race([
      expect(() => fetch(`http://127.0.0.1:${API_PORT}/health`)).toPass({
        timeout: 100_000,
      }),
      exit.then(([exitCode]) => {
        throw new Error(`The backend exited with code ${exitCode}`);
      }),
    ]);
  } catch (error) {
    await stopBackend();
    throw error;
  }
  return stopBackend;
}
