import { execa } from 'execa';
import { resolveProjectPath } from './paths';

/** Runs the Expo CLI without contacting Expo's servers. */
export function runExpo(cliArguments: string[], projectDirectory = 'dev/phone') {
  return execa('expo', cliArguments, {
    cwd: resolveProjectPath(projectDirectory),
    preferLocal: true,
    stdin: 'ignore',
    stderr: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
  });
}
