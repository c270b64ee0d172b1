/** The operator's command: `npm run plan -- <organisation> paid | expired | trial [days]`. */
import { z } from 'zod';
import { audit } from './audit/log';
import { TRIAL_DAYS } from './organisations/create';
import { daysAfter } from './platform/clock';
import { openDatabase } from './platform/database/database';

const USAGE =
  "With DATABASE_URL set: npm run plan -- <the organisation's short name> paid | expired | trial [days]";

const command = z.tuple([
  z.string(),
  z.string(),
  z.enum(['paid', 'expired', 'trial']),
  z.coerce.number().int().min(1).max(3650).default(TRIAL_DAYS),
]);

async function setPlan([url, slug, plan, days]: z.infer<typeof command>): Promise<string> {
  const database = await openDatabase(url);
  const now = new Date();
  try {
    const { id, name } = await database.acrossOrganisations
      .updateTable('organisations')
      .set({
        trialEndsAt: { paid: null, expired: now, trial: daysAfter(now, days) }[plan],
        upgradeRequestedAt: null,
      })
      .where('slug', '=', slug)
      .returning(['id', 'name'])
      .executeTakeFirstOrThrow(() => new Error(`No organisation has the short name ${slug}.`));
    await audit({ db: database.within(id), orgId: id, now }, 'planChanged', name, [plan]);
    return `The plan of ${name} is now: ${plan}.`;
  } finally {
    await database.close();
  }
}

try {
  const [slug, plan, days] = process.argv.slice(2);
  console.log(await setPlan(command.parse([process.env.DATABASE_URL, slug, plan, days])));
} catch (error) {
  console.error(error instanceof z.ZodError ? USAGE : (error as Error).message);
  process.exitCode = 1;
}
