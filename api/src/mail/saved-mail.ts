import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTransport, type SendMailOptions } from 'nodemailer';

const folderIn = (dataDir: string): string => join(dataDir, 'mail');

const composer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });

/** Writes an `.eml` file that only its owner can read, and gives its path. Names sort by time. */
export async function saveMail(
  dataDir: string,
  id: string,
  mail: SendMailOptions,
): Promise<string> {
  const { message } = await composer.sendMail(mail);
  const path = join(folderIn(dataDir), `${Date.now()}-${id}.eml`);
  await mkdir(folderIn(dataDir), { recursive: true, mode: 0o700 });
  await writeFile(path, message, { mode: 0o600 });
  return path;
}

export async function removeMailSavedBefore(dataDir: string, cutoff: Date): Promise<void> {
  const folder = folderIn(dataDir);
  if (!existsSync(folder)) return;
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    if (name.endsWith('.eml') && (await stat(path)).mtime < cutoff) await rm(path, { force: true });
  }
}
