/** Runs the backend alone on a database that is dropped at exit, for browser tests. */
import {concurrently} from 'concurrently';
import {prepareBackend} from './backend';

const backend = prepareBackend(true);
concurrently(backend.commands, {killOthersOn: ['failure', 'success']})
  .result.catch(() => {
    process.exitCode = 1;
  })
  .finally(backend.dropDatabase);
