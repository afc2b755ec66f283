import { execa } from 'execa';
import getPort from 'get-port';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const LOGIN = { username: 'family', password: 'radicale-password' };

/** Starts the installed Radicale, a real CalDAV server, on loopback with temporary storage. */
export async function startRadicale() {
  const directory = await mkdtemp(join(tmpdir(), 'alcove-radicale-'));
  const host = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  const url = `http://${host}`;
  const passwordFile = join(directory, 'users');
  const setPassword = (password: string) =>
    writeFile(passwordFile, `${LOGIN.username}:${password}\n`);
  await setPassword(LOGIN.password);

  const options = [
    `--server-hosts=${host}`,
    `--storage-filesystem-folder=${directory}`,
    '--auth-type=htpasswd',
    `--auth-htpasswd-filename=${passwordFile}`,
    '--auth-htpasswd-encryption=plain',
    '--auth-delay=0',
  ];
  // A bare `--config` keeps Radicale from reading the machine's own configuration.
  const subprocess = execa('radicale', [...options, '--config'], { reject: false });
  while (!(await fetch(url, { method: 'OPTIONS' }).catch(() => undefined))) {
    const exit = await Promise.race([subprocess, sleep(POLL_INTERVAL_MS)]);
    if (exit) throw new Error(`radicale did not start: ${exit.message}`);
  }

  return {
    url,
    ...LOGIN,
    /** The value of the `Authorization` header. */
    authorization: `Basic ${btoa(`${LOGIN.username}:${LOGIN.password}`)}`,
    setPassword,
    /** Stores one iCalendar document per item, much faster than PUT. Returns the calendar's URL. */
    async createCalendar(name: string, documents: readonly string[] = []): Promise<string> {
      const collection = join(directory, 'collection-root', LOGIN.username, name);
      const properties = { tag: 'VCALENDAR', 'D:displayname': name };
      await mkdir(collection, { recursive: true });
      await writeFile(join(collection, '.Radicale.props'), JSON.stringify(properties));
      for (const [index, document] of documents.entries()) {
        await writeFile(join(collection, `${index}.ics`), document);
      }
      return `${url}/${LOGIN.username}/${encodeURIComponent(name)}/`;
    },
    async close(): Promise<void> {
      subprocess.kill();
      await subprocess;
      await rm(directory, { recursive: true, force: true });
    },
  };
}
