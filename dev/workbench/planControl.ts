import { users } from '@alcove/server/models/users';
import { TIERS } from '@alcove/shared/contract/tiers';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { TEST_LOGINS } from '../sample/testLogins';
import { setTier } from '../server/accounts';
import type { DevServer } from '../server/devServer';
import type { Control } from '../standIns/standIn';

/** Shows the sample household's plan, and sets the plan of every household. */
export function createPlanControl(server: DevServer): Control {
  const { database } = server.services;
  return {
    label: 'Plan (every household)',
    options: TIERS,
    async getValue() {
      const [owner] = await database
        .select()
        .from(users)
        .where(eq(users.email, TEST_LOGINS.owner.email));
      return owner?.subscription?.tier ?? 'none';
    },
    async setValue(value) {
      const owners = await database.select().from(users).where(eq(users.role, 'owner'));
      await Promise.all(owners.map(({ id }) => setTier(server, id, z.enum(TIERS).parse(value))));
    },
  };
}
