import { execa } from 'execa';
import { runExpo } from './expo';
import { resolveProjectPath } from './paths';

/** Makes production builds of the wall and of the phone's browser entry. */
export async function buildBrowserApps(): Promise<void> {
  console.error('Building the wall and the phone. The first build takes about a minute.');
  await Promise.all([
    execa('vite', ['build'], { cwd: resolveProjectPath('display'), preferLocal: true }),
    runExpo(['export', '--platform', 'web']),
  ]);
}
