import { mailInvite } from '../services/auth/invites';
import { mailPasswordChanged, mailPasswordReset } from '../services/auth/passwords';
import { noteRevokedSessions } from '../services/auth/revocations';
import { mailEmailProof } from '../services/auth/second-factor/email-proof';
import { mailSecondFactorChanged } from '../services/auth/second-factor/setup';
import { carryTransferredBanks } from '../services/branches/jobs';
import { sweepExpiredSecrets } from '../services/auth/sweep';
import { closingJobs } from '../services/closing/jobs';
import { sweepUnfinishedFiles } from '../services/files/save';
import { hoursJobs } from '../services/hours/jobs';
import type { Job } from '../services/job-queue';
import { recordOutage } from '../services/ledger/outages';
import { logRestoredPunches } from '../services/ledger/restored-punches';
import { noticeJobs } from '../services/notices/jobs';
import { privacyJobs } from '../services/privacy/jobs';
import { receiptJobs } from '../services/receipts/jobs';
import { sweepKeyedCalls } from '../services/repeats/keyed-calls';
import { solveDraft } from '../services/rosters/solve';

export const jobs: Job[] = [
  mailInvite,
  mailPasswordReset,
  mailPasswordChanged,
  mailSecondFactorChanged,
  mailEmailProof,
  sweepExpiredSecrets,
  noteRevokedSessions,
  carryTransferredBanks,
  sweepKeyedCalls,
  logRestoredPunches,
  recordOutage,
  sweepUnfinishedFiles,
  solveDraft,
  ...receiptJobs,
  ...hoursJobs,
  ...noticeJobs,
  ...closingJobs,
  ...privacyJobs,
];
