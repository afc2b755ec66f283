import { execa, type ResultPromise } from 'execa';
import getPort from 'get-port';
import { fetchWhenListening } from '../fetchWhenListening';
import { resolveProjectPath } from '../paths';
import { DEVELOPMENT_SETTINGS } from './developmentSettings';

export interface ServerProcess {
  url: string;
  subprocess: ResultPromise;
  /** Resolves to the exit code, which is undefined when the signal killed the process. */
  close(signal?: NodeJS.Signals): Promise<number | undefined>;
}

/** Runs Node with `nodeArguments` and waits until it answers on its `PORT`. */
export async function startHttpProcess(
  nodeArguments: string[],
  settings: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const port = settings.PORT ?? String(await getPort({ host: '127.0.0.1' }));
  const url = `http://127.0.0.1:${port}`;
  const subprocess = execa(process.execPath, nodeArguments, {
    cwd: resolveProjectPath('.'),
    env: { PUBLIC_URL: url, ...settings, HOST: '127.0.0.1', PORT: port },
    stdout: 'ignore',
    reject: false,
  });
  const outcome = await Promise.race([subprocess, fetchWhenListening(`${url}/health`)]);
  if (!(outcome instanceof Response)) throw new Error(`the process exited: ${outcome.stderr}`);

  return {
    url,
    subprocess,
    async close(signal = 'SIGTERM') {
      subprocess.kill(signal);
      return (await subprocess).exitCode;
    },
  };
}

export async function buildServer(): Promise<void> {
  await execa('tsx', [resolveProjectPath('server/build.ts')], { preferLocal: true });
}

/** Starts the output of `buildServer` in its own process. */
export function startProductionServer(settings: NodeJS.ProcessEnv): Promise<ServerProcess> {
  return startHttpProcess(['server/dist/index.js'], { ...DEVELOPMENT_SETTINGS, ...settings });
}
