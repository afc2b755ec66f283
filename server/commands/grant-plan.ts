import { DAY_MS } from '@alcove/shared/calendar/dates';
import { emailSchema } from '@alcove/shared/contract/auth';
import { TIERS, type Subscription, type Tier } from '@alcove/shared/contract/tiers';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { createLogger } from '../src/logger';
import { users } from '../src/models/users';
import { loadProcessConfig } from '../src/processConfig';
import { setSubscription } from '../src/services/billing/subscriptions';
import { openDatabase } from '../src/services/database/database';

const DAYS_PER_YEAR = 365;
const USAGE = `Usage: npm run grant-plan -- <email> <${TIERS.join('|')}> [days]`;

const argumentsSchema = z.object({
  email: emailSchema,
  tier: z.string().toLowerCase().pipe(z.enum(TIERS)),
  dayCount: z.coerce
    .number()
    .int()
    .min(1)
    .max(100 * DAYS_PER_YEAR)
    .default(DAYS_PER_YEAR),
});

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function parseArguments([email, tier, dayCount]: string[]) {
  return argumentsSchema.safeParse({ email, tier, dayCount }).data ?? exitWithMessage(USAGE);
}

function createSubscription(tier: Tier, dayCount: number): Subscription | null {
  if (tier === 'none') return null;
  const expiresAt = new Date(Date.now() + dayCount * DAY_MS).toISOString();
  return { tier, period: dayCount >= DAYS_PER_YEAR ? 'year' : 'month', trial: false, expiresAt };
}

const { email, tier, dayCount } = parseArguments(process.argv.slice(2));
const database = openDatabase(loadProcessConfig().DATABASE_URL, createLogger('error'));
const [user] = await database.select().from(users).where(eq(users.email, email));
if (!user) exitWithMessage(`No user has signed in as ${email}.`);
if (user.role === 'member')
  exitWithMessage(`${email} is a member. A household has its owner's plan.`);

await setSubscription({ database }, user.id, createSubscription(tier, dayCount));
await database.$client.end();
console.log(
  tier === 'none' ? `${email} has no plan.` : `${email} has ${tier} for ${dayCount} days.`,
);
