// Compiles the phone's production entry for iOS and Android, builds the server and the wall, and
// fails if any of them holds a stand-in or a test login.
import { execa } from 'execa';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runExpo } from './expo';
import { resolveProjectPath } from './paths';
import { TEST_LOGINS } from './sample/testLogins';
import { DEVELOPMENT_SETTINGS } from './server/developmentSettings';

const OUTPUT_DIRECTORIES = ['mobile/dist', 'server/dist', 'display/dist'];
const FORBIDDEN_TEXTS = [
  DEVELOPMENT_SETTINGS.SECRET_KEY,
  ...Object.values(TEST_LOGINS).map(({ email }) => email),
];

function isDevelopmentSource(path: string): boolean {
  return !path.includes('node_modules/') && /(^|\/)(dev|test)\//.test(path);
}

async function listViolations(path: string): Promise<string[]> {
  const content = await readFile(path, 'utf8');
  const { sources = [] } = path.endsWith('.map')
    ? (JSON.parse(content) as { sources: string[] })
    : {};
  const matches = [
    ...sources.filter(isDevelopmentSource),
    ...FORBIDDEN_TEXTS.filter((text) => content.includes(text)),
  ];
  return matches.map((match) => `${path} contains ${match}`);
}

process.env.EXPO_PUBLIC_API_URL ??= 'https://alcove.example';
await runExpo(['export', '--platform', 'ios', '--platform', 'android', '--source-maps'], 'mobile');
await execa('npm', ['run', 'build'], { cwd: resolveProjectPath('.') });

for (const directory of OUTPUT_DIRECTORIES) {
  const names = await readdir(resolveProjectPath(directory), { recursive: true });
  const paths = names
    .filter((name) => /\.(js|hbc|map)$/.test(name))
    .map((name) => join(resolveProjectPath(directory), name));
  if (!paths.some((path) => path.endsWith('.map')))
    throw new Error(`${directory} has no source map`);
  const violations = (await Promise.all(paths.map(listViolations))).flat();
  if (violations.length > 0) throw new Error(violations.join('\n'));
  console.log(`${directory}: ${paths.length} files hold no stand-in or test login`);
}
