import {
  getBankStandings,
  type PersonStanding,
} from '@prumo/core/contracts/hours/bank-settlements';
import {
  isSettledBy,
  needsSettling,
  settledOf,
  type SettlementChoice,
} from '@prumo/core/rules/hours/bank/settlement';
import { xor } from 'es-toolkit/array/xor';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useState } from 'react';
import { useApiQuery } from '../api/useApi';
import { useMonthAndTeam } from '../reports/useMonthAndTeam';
import { useParams } from '../useScreens';

const idOf = ({ employeeId }: PersonStanding) => employeeId;

/** What a settlement would do under the present choices. Everyone is in it until unticked. */
export function useBankSettlement() {
  const scope = {
    ...useMonthAndTeam('previous'),
    employeeId: useParams<'BankSettlement'>().employeeId,
  };
  const query = useApiQuery(getBankStandings, { query: scope });
  const [choice, setChoice] = useState<SettlementChoice>({ pay: 'due', debts: 'carry' });
  const [unticked, setUnticked] = useState<string[]>([]);

  const listed = query.data?.people.filter(
    (person) => needsSettling(person) || person.debtMin > 0 || isSettledBy(person, choice),
  );
  const leftOut = new Set(unticked);
  const isTicked = (person: PersonStanding) => !person.obstacle && !leftOut.has(person.employeeId);
  const settled = (listed ?? []).filter(
    (person) => isTicked(person) && isSettledBy(person, choice),
  );
  const amounts = settled.map((person) => settledOf(person, choice));
  return {
    scope,
    list: { ...query, data: listed },
    date: query.data?.date,
    choice,
    choose: (part: Partial<SettlementChoice>) => setChoice({ ...choice, ...part }),
    isTicked,
    allTicked: unticked.length === 0,
    toggle: ({ employeeId }: PersonStanding) => setUnticked(xor(unticked, [employeeId])),
    tickAll: (ticked: boolean) => setUnticked(ticked ? [] : (listed ?? []).map(idOf)),
    employeeIds: settled.map(idOf),
    paidMin: sumBy(amounts, ({ paidMin }) => paidMin),
    clearedMin: sumBy(amounts, ({ clearedMin }) => clearedMin),
  };
}

export type SettlementDraft = ReturnType<typeof useBankSettlement>;
