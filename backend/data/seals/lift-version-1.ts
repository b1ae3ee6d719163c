import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import type { SealSummary } from './format';
import type { Day, Summary } from './version-1';

// These follow today's shapes. A lifted day must equal what the migrations make of its row in
// `settled_days`, since the audit compares the two.

export const liftSummary = (summary: Summary): SealSummary => summary;

export const liftDay = (day: Day): SettledDay => day;
