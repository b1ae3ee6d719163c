import { sql, type SQLWrapper } from 'drizzle-orm';
import { sites } from '../models/sites';

/** A row of `sites` as a punch or a device keeps it. */
export const keptSiteJson = sql`json_build_object('id', ${sites.id}, 'name', ${sites.name},
  'lat', ${sites.lat}, 'lng', ${sites.lng}, 'radiusM', ${sites.radiusM})`;

/** Those of a shift's definition, as an array. A cast, since a subquery here would slow every punch. */
export const siteIdsIn = (definition: SQLWrapper) =>
  sql`translate(${definition} ->> 'siteIds', '[]', '{}')::uuid[]`;
