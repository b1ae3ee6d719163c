import { eq } from 'drizzle-orm';
import { companies } from '../models/company';
import type { Transaction } from './database';
import { onlyRow } from './errors';

/** Makes two admins who edit something of the whole company take turns. */
export const lockCompany = async (tx: Transaction, companyId: string) =>
  onlyRow(
    await tx.select().from(companies).where(eq(companies.id, companyId)).for('no key update'),
  );
