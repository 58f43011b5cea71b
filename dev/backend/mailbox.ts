import {readdir, readFile, rm} from 'node:fs/promises';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {getMailDirectory} from './settings';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 100;

interface Mail {
  to: string;
  subject: string;
  body: string;
}

async function readMail(filePath: string): Promise<Mail | null> {
  try {
    return JSON.parse(await readFile(filePath, 'utf8')) as Mail;
  } catch (error) {
    // A parallel test removed its own message after the directory was listed.
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

async function takeMail(
  directory: string,
  address: string,
): Promise<Mail | null> {
  const names = (await readdir(directory)).filter(name =>
    name.endsWith('.json'),
  );
  for (const name of names.sort()) {
    const filePath = path.join(directory, name);
    const mail = await readMail(filePath);
    if (mail?.to === address.toLowerCase()) {
      await rm(filePath);
      return mail;
    }
  }
  return null;
}

/** Waits for the next message to `address`, removes it and returns its code. */
export async function takeSignInCode(
  apiPort: number,
  address: string,
): Promise<string> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const mail = await takeMail(getMailDirectory(apiPort), address);
    const code = mail?.body.match(/\d{6}/)?.[0];
    if (code) {
      return code;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`No code reached ${address} within ${TIMEOUT_MS} ms.`);
}
