import { serveSpeechModel } from '@alcove/display/speechModelPlugin';
import { createSession } from '@alcove/server/services/auth/sessions';
import { DEVICE_TYPES } from '@alcove/shared/contract/roles';
import react from '@vitejs/plugin-react';
import express, { json, Router } from 'express';
import { createServer as createViteServer } from 'vite';
import { z } from 'zod';
import { resolveProjectPath } from '../paths';
import { findSampleRegistration } from '../sample/sampleHousehold';
import type { DevServer } from '../server/devServer';
import { listenOnLoopback } from '../server/listen';
import type { Control } from '../standIns/standIn';
import { createPlanControl } from './planControl';
import type { WorkbenchState } from './workbenchState';

const VISIBLE_MESSAGE_COUNT = 3;

interface WorkbenchOptions {
  server: DevServer;
  phoneOrigin: string;
  controls: Control[];
  port: number;
}

function createWorkbenchApi({
  server,
  phoneOrigin,
  controls: standInControls,
}: WorkbenchOptions): Router {
  const controls = [createPlanControl(server), ...standInControls];
  const router = Router().use(json());

  router.get('/state', async (_request, response) => {
    const state: WorkbenchState = {
      apiUrl: server.url,
      phoneOrigin,
      inbox: server.inbox.messages.slice(0, VISIBLE_MESSAGE_COUNT),
      controls: await Promise.all(
        controls.map(async (control) => ({ ...control, value: await control.getValue() })),
      ),
    };
    response.json(state);
  });
  router.post('/controls', async (request, response) => {
    const { label, value } = z.object({ label: z.string(), value: z.string() }).parse(request.body);
    await controls.find((control) => control.label === label)?.setValue(value);
    response.json(null);
  });
  router.post('/sessions', async (request, response) => {
    const { email } = z.object({ email: z.email() }).parse(request.body);
    response.json(await createSession(server.services.database, email));
  });
  router.get('/sample-walls/:type', async (request, response) => {
    response.json(
      await findSampleRegistration(server, z.enum(DEVICE_TYPES).parse(request.params.type)),
    );
  });
  return router;
}

export async function startWorkbench(options: WorkbenchOptions): Promise<void> {
  const vite = await createViteServer({
    root: resolveProjectPath('dev/workbench/page'),
    publicDir: resolveProjectPath('display/public'),
    plugins: [react(), serveSpeechModel()],
    // Vite would find the speech worker's imports only when it starts, and then reload the page.
    optimizeDeps: { include: ['soundswallower', 'fft.js'] },
    appType: 'mpa',
    logLevel: 'warn',
    server: { middlewareMode: true, hmr: { host: '127.0.0.1', port: options.port + 3 } },
  });
  const app = express().use('/workbench', createWorkbenchApi(options)).use(vite.middlewares);
  await listenOnLoopback(app, options.port);
}
