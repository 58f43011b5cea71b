import path from 'node:path';

const DEFAULT_API_PORT = 8000;
const DEFAULT_DATABASE_URL = 'postgresql://127.0.0.1:5432/railsight_dev';
const SMTP_PORT_OFFSET = 25;
const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

export function getApiPort(): number {
  return Number(process.env.API_PORT || DEFAULT_API_PORT);
}

/** Holds the mail and the beat schedule of the backend that listens on `apiPort`. */
export function getStateDirectory(apiPort: number): string {
  return path.join(ROOT_DIRECTORY, 'build', `backend-${apiPort}`);
}

export function getMailDirectory(apiPort: number): string {
  return path.join(getStateDirectory(apiPort), 'mail');
}

function getDatabaseUrl(isTemporary: boolean): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!isTemporary) {
    return databaseUrl;
  }
  // The `dbname` parameter would take precedence over the path.
  const url = new URL(databaseUrl);
  url.searchParams.delete('dbname');
  url.pathname = `/railsight_temporary_${getApiPort()}`;
  return url.href;
}

/** Returns the server's development settings. Mail never leaves this computer. */
export function getBackendEnvironment(isTemporary: boolean): NodeJS.ProcessEnv {
  const apiPort = getApiPort();
  return {
    ...process.env,
    PYTHONPATH: SERVER_DIRECTORY,
    PYTHONUNBUFFERED: '1',
    DATABASE_URL: getDatabaseUrl(isTemporary),
    TOKEN_SECRET: 'development-only-secret-0123456789abcdef',
    CELERY_BROKER_URL: '',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(apiPort + SMTP_PORT_OFFSET),
    SMTP_SECURITY: 'none',
    SMTP_USERNAME: '',
    SMTP_PASSWORD: '',
    MAIL_FROM: 'Railsight <sign-in@example.com>',
    MAIL_DIRECTORY: getMailDirectory(apiPort),
    // Every development request comes from the loopback address.
    HOURLY_CODES_PER_IP: '1000',
  };
}
