import * as z from 'zod';
import { employer } from '../company/employer';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { pageOf, pageQuery } from '../paging';
import { receipt } from '../receipts/receipts';

// What a device calls as a terminal.

const config = z.object({
  terminalId: z.string(),
  terminalName: z.string(),
  company: employer,
  /** The company's offset from UTC, as `-03:00`. */
  utcOffset: z.string(),
  adminPinHash: z.string(),
  /** The highest local number reported, for a replacement device to carry on from. */
  nsrCounter: z.number(),
  /** As `getPeopleVersion` gives it. Installed tablets know it, and the list's path, by this name. */
  rosterVersion: z.string(),
});
export type TerminalConfig = z.infer<typeof config>;

/** Made by the device, kept with its queue, and never answered by the server. */
const deviceId = z.string().regex(/^[\da-f]{32}$/);
const queueLength = z.int32().min(0);

export const sendHeartbeat = endpoint({
  method: 'POST',
  path: '/terminal/heartbeat',
  summary: 'Report the terminal’s queue, and learn its settings',
  access: 'terminals:operate',
  body: z.object({
    deviceId: deviceId.optional(),
    queueLength,
    nsrCounter: z.int().min(0).max(1e9),
  }),
  response: config,
});

export const reportStopped = endpoint({
  method: 'POST',
  path: '/terminal/stopped',
  summary: 'From a device that was signed out: it takes no more punches, and holds this many',
  access: 'public',
  body: z.object({ terminalId: field.id, deviceId, queueLength }),
});

/** The hashes are HMAC-SHA-256 under the badge key, which never travels with them. */
const terminalPerson = z.object({
  id: z.string(),
  name: z.string(),
  registration: z.string(),
  pinHash: z.string().nullable(),
  nfcHash: z.string().nullable(),
  qrHash: z.string(),
  /** For someone who is leaving, when their last day ends. */
  endsAt: z.string().nullable(),
});
export type TerminalPerson = z.infer<typeof terminalPerson>;

export const listTerminalPeople = endpoint({
  method: 'GET',
  path: '/terminal/roster',
  summary: 'Everyone who may punch, with keyed hashes of their badges and PINs',
  access: 'terminals:operate',
  query: pageQuery,
  response: pageOf(terminalPerson),
});

export const getPeopleVersion = endpoint({
  method: 'GET',
  path: '/terminal/people-version',
  summary: 'A text that changes whenever somebody joins or leaves, or a name, badge or PIN changes',
  access: 'terminals:operate',
  response: z.object({ version: z.string() }),
});

export const getBadgeKey = endpoint({
  method: 'GET',
  path: '/terminal/badge-key',
  summary: 'The key of the people list’s hashes',
  access: 'terminals:operate',
  response: z.object({ key: z.string() }),
});

export const terminalMethods = ['nfc', 'qr', 'registration'] as const;
export type TerminalMethod = (typeof terminalMethods)[number];

export const lookUpPerson = endpoint({
  method: 'POST',
  path: '/terminal/lookup',
  summary: 'Find the holder of a tag, QR code or registration that the terminal’s cache lacks',
  access: 'terminals:operate',
  body: z.object({ method: z.enum(terminalMethods), value: field.secretCode }),
  response: z.object({ person: terminalPerson.nullable() }),
});

export const getSlipReceipt = endpoint({
  method: 'GET',
  path: '/terminal/receipts/:id',
  summary: 'The receipt of a punch made at this terminal, for printing',
  access: 'terminals:operate',
  response: receipt,
});
