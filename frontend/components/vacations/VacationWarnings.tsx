import accountGroup from '@iconify-icons/mdi/account-group';
import check from '@iconify-icons/mdi/check';
import type { CallInput } from '@prumo/core/contracts/endpoint';
import { checkVacation } from '@prumo/core/contracts/vacations/balances';
import { useApiQuery } from '../../hooks/api/useApi';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { vacationWarningTexts } from '../../locales/vacations/warnings';
import { isFinalRefusal } from '../../services/api/errors';
import { explainError } from '../../services/api/explain-error';
import { Callout } from '../common/Callout';
import { Fact } from '../common/Fact';
import { Text } from '../common/Text';

const NAMES_SHOWN = 5;

type Props = CallInput<typeof checkVacation>['query'] & { employeeId: string };

/** What the law has against these dates, and who else is away on them. */
export function VacationWarnings({ employeeId: id, ...query }: Props) {
  const t = useTexts(vacationWarningTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const { data, error } = useApiQuery(checkVacation, { params: { id }, query });
  if (isFinalRefusal(error)) return <Callout tone="warning" text={explainError(error)} />;
  if (!data) return <Text tone="neutral">{error ? t('unchecked') : `${common('loading')}…`}</Text>;

  const { warnings, alsoAway } = data;
  const bullet = warnings.length > 1 ? '• ' : '';
  const lines = warnings.map(
    ({ code, days = 0, date }) =>
      bullet + t(code, { count: days, date: date ? format.date(date) : '' }),
  );
  const others = alsoAway.length > NAMES_SHOWN ? ` +${alsoAway.length - NAMES_SHOWN}` : '';
  const names = alsoAway.slice(0, NAMES_SHOWN).join(', ') + others;
  return (
    <>
      <Callout tone="warning" title={t('title')} text={lines.join('\n')} />
      {lines.length === 0 && <Fact icon={check} tone="success" text={t('none')} />}
      {alsoAway.length > 0 && <Fact icon={accountGroup} text={t('alsoAway', { names })} />}
    </>
  );
}
