import { resolveProjectPath } from '@alcove/dev/paths';
import { createOwner } from '@alcove/dev/server/accounts';
import { DEVELOPMENT_SETTINGS } from '@alcove/dev/server/developmentSettings';
import { startProductionServer } from '@alcove/dev/server/serverProcess';
import { getChangesEndpoint } from '@alcove/shared/contract/sync';
import { execaNode } from 'execa';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startDeployment } from '../support/deployment';

test('the server names a missing setting and exits', async () => {
  await assert.rejects(startProductionServer({ DATABASE_URL: '' }), /DATABASE_URL: is not set/);
});

test("grant-plan sets a household's tier", async (context) => {
  const {
    seeded: owner,
    settings,
    url,
  } = await startDeployment(context, (server) =>
    createOwner(server, { email: 'owner@example.com', tier: 'none' }),
  );

  await execaNode(
    resolveProjectPath('server/dist/grant-plan.js'),
    ['Owner@Example.com', 'Premium'],
    { env: { ...DEVELOPMENT_SETTINGS, ...settings, PUBLIC_URL: url } },
  );

  const page = await owner.api.call(getChangesEndpoint, {
    params: { id: owner.householdId },
    query: {},
  });
  assert.equal(page.entitlement.subscription?.tier, 'premium');
});
