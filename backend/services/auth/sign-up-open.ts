import { companies } from '../../models/company';
import { perServer, type Context } from '../context';

/** No company is ever deleted. Devices set their clocks by the call that asks this, database or not. */
const knownOf = perServer(() => ({ hasCompany: false }));

export async function isSignUpOpen(context: Context): Promise<boolean> {
  const { db, settings } = context;
  if (settings.SIGN_UP !== undefined) return settings.SIGN_UP;
  const known = knownOf(context);
  known.hasCompany ||= (await db.$count(companies)) > 0;
  return !known.hasCompany;
}
