/** Runs Metro, the browser preview and, if its prerequisites are met, the backend. */
import {concurrently, type ConcurrentlyCommandInput} from 'concurrently';
import {BackendUnavailableError, prepareBackend} from './backend/backend';
import {getApiPort} from './backend/settings';

function getBackendCommands(): ConcurrentlyCommandInput[] {
  try {
    return prepareBackend(false).commands;
  } catch (error) {
    if (!(error instanceof BackendUnavailableError)) {
      throw error;
    }
    console.warn(error.message);
    return [];
  }
}

const apiUrl = process.env.API_URL || `http://localhost:${getApiPort()}`;
concurrently(
  [
    {name: 'metro', command: 'npm run --silent start', env: {API_URL: apiUrl}},
    {name: 'preview', command: 'npm run --silent preview'},
    ...getBackendCommands(),
  ],
  {prefixColors: ['auto'], padPrefix: true},
).result.catch(() => {
  process.exitCode = 1;
});
