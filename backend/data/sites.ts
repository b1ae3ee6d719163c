import { sql, type SQLWrapper } from 'drizzle-orm';
import { sites } from '../models/sites';

/** A row of `sites` as a punch or a device keeps it. */
export const keptSiteJson = sql`json_build_object('id', ${sites.id}, 'name', ${sites.name},
  'lat', ${sites.lat}, 'lng', ${sites.lng}, 'radiusM', ${sites.radiusM})`;

/** A row for each site of a shift's definition. */
export const siteIdsIn = (definition: SQLWrapper) =>
  sql`jsonb_array_elements_text(${definition} -> 'siteIds')::uuid`;
