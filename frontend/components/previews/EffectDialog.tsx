import type { PersonDifferences } from '@prumo/core/contracts/agreements/differences';
import { REHEARSED_DAYS, type EffectQuestion } from '../../hooks/previews/useCheckedMutation';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { differenceTexts } from '../../locales/agreements/differences';
import { commonTexts } from '../../locales/common';
import { effectTexts } from '../../locales/previews/effect';
import { DifferenceDownloads, DifferencesCard } from '../agreements/Differences';
import { Callout } from '../common/Callout';
import { Heading, Text } from '../common/Text';
import { Dialog } from '../modals/Dialog';
import { EffectOnHours } from './EffectPreview';
import { useShowMore } from '../lists/useShowMore';

function SomePeople({ people, byMonth }: { people: PersonDifferences[]; byMonth: boolean }) {
  const { shown, moreButton } = useShowMore(people);
  return (
    <>
      {shown.map((person) => (
        <DifferencesCard key={person.employeeId} person={person} byMonth={byMonth} />
      ))}
      {moreButton}
    </>
  );
}

function ClosedMonths({ late: { people, rules } }: { late: NonNullable<EffectQuestion['late']> }) {
  const t = useTexts(differenceTexts);
  if (people.length === 0) return <Callout tone="neutral" text={t('noneText')} />;
  return (
    <>
      <Text tone="neutral">{t('payApart', { count: people.length })}</Text>
      <DifferenceDownloads rules={rules} />
      <SomePeople people={people} byMonth />
    </>
  );
}

/** The question of `useCheckedMutation`. */
export function EffectDialog({ question }: { question: EffectQuestion | undefined }) {
  const t = useTexts(effectTexts);
  const closed = useTexts(differenceTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  if (!question) return null;
  const { effect, late, rehearsal, answer } = question;
  return (
    <Dialog
      title={t('beforeSaving')}
      maxWidth={560}
      closeLabel={common('back')}
      onClose={() => answer(false)}
      action={{ label: t('confirm'), onPress: () => answer(true) }}
    >
      {late && (
        <>
          <Callout text={closed('savedFrom', { date: format.date(late.savedFrom) })} />
          <Heading aria-level={3}>{closed('closedMonths')}</Heading>
          <ClosedMonths late={late} />
          <Heading aria-level={3}>{closed('openDays')}</Heading>
        </>
      )}
      <EffectOnHours effect={effect} />
      {rehearsal && (
        <>
          <Heading aria-level={3}>{closed('rehearsal', { count: REHEARSED_DAYS })}</Heading>
          <SomePeople people={rehearsal} byMonth={false} />
        </>
      )}
    </Dialog>
  );
}
