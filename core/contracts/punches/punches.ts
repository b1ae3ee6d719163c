import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { pageOf, pageQuery } from '../paging';
import { keptSite } from '../sites/sites';

export const punchSources = ['app', 'terminal', 'manual', 'clock'] as const;

export const punchMethods = ['gps', 'nfc', 'qr', 'registration', 'correction', 'clock'] as const;

export const punchEvents = [
  'late',
  'off_site',
  'manual',
  'offline',
  'clock_drift',
  'low_accuracy',
  'mocked_position',
  'outdated_identification',
  'no_photo',
  'closed_period',
] as const;
export type PunchEvent = (typeof punchEvents)[number];

export const punch = z.object({
  id: z.string(),
  companyId: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  /** Null for a correction and a hardware clock's punch, which the law keeps out of our AFD. */
  nsr: z.number().nullable(),
  at: z.string(),
  receivedAt: z.string(),
  source: z.enum(punchSources),
  method: z.enum(punchMethods),
  terminalId: z.string().nullable(),
  /** A hardware clock's own numbers for it. */
  clockSerial: z.string().nullish(),
  clockNsr: z.number().nullish(),
  hash: z.string(),
  fiscalHash: z.string().nullable(),
  status: z.enum(['valid', 'annulled']),
  /** False when annulled, and for a personal punch with clock drift that nobody has accepted. */
  counted: z.boolean(),
  events: z.array(z.enum(punchEvents)),
  offSite: z.boolean(),
  /** Why a correction was added. */
  reason: z.string().nullable(),
  annulmentReason: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  address: z.string().nullable(),
  /** The site that it was made at or, if it was off site, the nearest; as that site was then. */
  site: keptSite.nullable(),
  distanceM: z.number().nullable(),
  photoFileId: z.string().nullable(),
  /** Short-lived, and null until the photo has arrived. */
  photoUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
});
export type Punch = z.infer<typeof punch>;

export const MOST_PROOFS = 10;

export const punchDraft = z.object({
  id: field.id,
  at: field.instant,
  method: z.enum(punchMethods).exclude(['correction', 'clock']),
  /** Whom a terminal identified. A person punches only as themself. */
  employeeId: field.id.nullish(),
  lat: field.latitude.nullish(),
  lng: field.longitude.nullish(),
  accuracyM: z.number().min(0).max(40_000_000).nullish(),
  address: field.clearable(field.line(300)),
  /** The id under which the device uploads the photo, before or after this call. */
  photoFileId: field.id.nullish(),
  mocked: z.boolean().optional(),
  /** The device had seen its clock go back when it made the punch. */
  clockWentBack: z.boolean().optional(),
  /** The device found out afterwards that its clock had been moved, either way. */
  clockJumped: z.boolean().optional(),
  fromBrowser: z.boolean().optional(),
  /** The hash, from the terminal's list, of the tag, QR code or PIN that it accepted. */
  badgeHash: z.hash('sha256').nullish(),
  /** The registration as it was typed at the terminal, which may be short for the person's. */
  typedRegistration: field.clearable(field.line(100)),
  /** A terminal's own running number, as printed on its provisional slip. */
  nsrCounter: z.int32().min(1).optional(),
  /** For a punch that a restored server has lost, the `proof` of each earlier answer. */
  proofs: z.array(field.line(200)).max(MOST_PROOFS).optional(),
});
export type PunchDraft = z.output<typeof punchDraft>;

export const createPunch = endpoint({
  method: 'POST',
  path: '/punches',
  summary: 'Record a punch; sending the same id again returns the same record',
  access: 'punches:create',
  body: punchDraft,
  response: punch.extend({ proof: z.string() }),
  status: 201,
});

export const MOST_IDS_CHECKED = 1000;

export const findMissing = endpoint({
  method: 'POST',
  path: '/punches/missing',
  summary: 'Which of these punches and photos the server lacks, as it would after a restore',
  access: 'punches:create',
  body: z.object({ ids: z.array(field.id).max(MOST_IDS_CHECKED) }),
  response: z.object({ missingIds: z.array(z.string()) }),
});

export const listPunches = endpoint({
  method: 'GET',
  path: '/punches',
  summary: 'A calendar month’s punches, by default this one’s, oldest first',
  access: 'hours:read',
  query: pageQuery.extend({ month: field.month.optional(), employeeId: field.id.optional() }),
  response: pageOf(punch),
});

export const getPunch = endpoint({
  method: 'GET',
  path: '/punches/:id',
  summary: 'Read a punch',
  access: 'hours:read',
  response: punch,
});
