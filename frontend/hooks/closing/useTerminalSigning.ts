import { findUnsignedMonth, signAtTerminal } from '@prumo/core/contracts/closing/terminal-signing';
import type { PinHolder, UnsignedMonth } from '@prumo/core/contracts/closing/terminal-signing';
import { useState } from 'react';
import { terminalDeviceTexts } from '../../locales/terminals/device';
import { explainError } from '../../services/api/explain-error';
import type { PinClaim } from '../../services/terminals/identify';
import type { TerminalRuntime } from '../../services/terminals/runtime';

interface Visit {
  holder: PinHolder;
  unsigned: UnsignedMonth | null;
  count: number;
  hasSigned: boolean;
}

/** The PIN and the mirror live in this state and in no cache, so they leave with their owner. */
export function useTerminalSigning(runtime: TerminalRuntime) {
  const { call } = runtime.dependencies;
  const [visit, setVisit] = useState<Visit>();
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);

  /** Answers what went wrong, if anything did. */
  async function admit(claim: PinClaim) {
    const found = await runtime.identify(claim);
    if (found.verdict === 'wrong') return terminalDeviceTexts.t('wrongDetails');
    if (found.verdict === 'locked')
      return terminalDeviceTexts.t('lockedHint', { count: found.waitMin });
    const holder = { employeeId: found.holder.id, pin: claim.pin };
    setVisit({ holder, hasSigned: false, ...(await call(findUnsignedMonth, { body: holder })) });
  }

  function identify(claim: PinClaim) {
    setProblem(undefined);
    setBusy(true);
    void admit(claim)
      .catch(explainError)
      .then(setProblem)
      .finally(() => setBusy(false));
  }

  /** The server answers a repeated signature as it did the first, so a lost reply needs no care. */
  async function sign(objection?: string) {
    if (!visit?.unsigned) return;
    const { holder, count } = visit;
    const { periodId, mirrorHash } = visit.unsigned.member;
    await call(signAtTerminal, { body: { ...holder, periodId, mirrorHash, objection } });
    const none = { unsigned: null, count: 0 };
    const next =
      count > 1 ? await call(findUnsignedMonth, { body: holder }).catch(() => none) : none;
    setVisit({ holder, hasSigned: true, ...next });
  }

  return { visit, problem, busy, identify, sign };
}
