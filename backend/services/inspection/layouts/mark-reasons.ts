import { reasonNames } from '@prumo/core/rules/requests/reason-names';
import type { Disregard, TreatedMark } from '../../hours/treated-days';

const disregardNames: Record<Disregard, string> = {
  annulled: 'Marcação anulada pelo gestor',
  awaits_acceptance: 'Relógio do aparelho divergente, sem aceite do gestor',
  after_closing: 'Atribuída ao dia após o fechamento do período',
};

/** Why a mark was disregarded or added. What people typed can tell of their health, so it stays out. */
export function reasonOf({ reasonCode, disregarded }: TreatedMark): string | null {
  if (reasonCode) return reasonNames[reasonCode].pt;
  return disregarded && disregardNames[disregarded];
}
