import type { PersonEffect } from '@prumo/core/contracts/previews/effect';
import { isCountedItem, payItemName, payItemsAmong } from '@prumo/core/rules/payroll/pay-items';
import { formatBalance } from '@prumo/core/time/minutes';
import { useTexts } from '../../hooks/useTexts';
import { dayTexts } from '../../locales/hours/days';
import { effectTexts } from '../../locales/previews/effect';
import { useLanguage } from '../../stores/preferences';
import { LabelledValue } from '../common/Fact';
import { toneOfBalance } from '../hours/Balance';

interface ChangeProps {
  label: string;
  by: number | undefined;
  /** A balance is coloured, since more of it is a gain. */
  as?: 'balance' | 'hours' | 'count';
}

export function Change({ label, by, as = 'hours' }: ChangeProps) {
  if (!by) return null;
  const value = as === 'count' ? `${by > 0 ? '+' : '−'}${Math.abs(by)}` : formatBalance(by);
  return (
    <LabelledValue
      label={label}
      value={value}
      tone={as === 'balance' ? toneOfBalance(by) : undefined}
    />
  );
}

/** Each of a person's figures that would change. Those that their days already show can be left out. */
export function PersonChanges({ person, daysShown }: { person: PersonEffect; daysShown: boolean }) {
  const t = useTexts(effectTexts);
  const day = useTexts(dayTexts);
  const language = useLanguage();
  return (
    <>
      <Change label={t('balanceChange')} by={person.balanceMin} as="balance" />
      <Change label={t('bankChange')} by={person.bankMin} as="balance" />
      <Change label={t('bankDue')} by={person.bankDueMin} />
      <Change label={t('leaveToCome')} by={person.comingLeaveMin} />
      {!daysShown && (
        <>
          <Change label={day('worked')} by={person.workedMin} />
          <Change label={day('expected')} by={person.expectedMin} />
          <Change label={t('absentDays')} by={person.absentDays} as="count" />
          <Change label={t('incompleteDays')} by={person.incompleteDays} as="count" />
        </>
      )}
      {payItemsAmong(Object.keys(person.payItems)).map((item) => (
        <Change
          key={item}
          label={t('payItem', { item: payItemName(item, language) })}
          by={person.payItems[item]}
          as={isCountedItem(item) ? 'count' : 'hours'}
        />
      ))}
    </>
  );
}
