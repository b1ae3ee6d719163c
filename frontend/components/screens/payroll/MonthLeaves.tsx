import alert from '@iconify-icons/mdi/alert-outline';
import calendarRange from '@iconify-icons/mdi/calendar-range-outline';
import clock from '@iconify-icons/mdi/clock-outline';
import download from '@iconify-icons/mdi/download';
import tag from '@iconify-icons/mdi/tag-outline';
import { exportLeaves, type PayrollLeave } from '@prumo/core/contracts/payroll/leaves';
import type { PayrollCheck } from '@prumo/core/contracts/payroll/check';
import { laterOf, rangeText } from '@prumo/core/time/calendar';
import { useDownload } from '../../../hooks/api/useDownload';
import { useFormat } from '../../../hooks/useFormat';
import { useMember } from '../../../hooks/useMember';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { payrollLeaveTexts } from '../../../locales/payroll/leaves';
import { requestTexts } from '../../../locales/requests/requests';
import { Button } from '../../common/Button';
import { Fact } from '../../common/Fact';
import { Row } from '../../layouts/Stack';
import { CheckList } from './CheckList';

function LeaveFacts({ leave }: { leave: PayrollLeave }) {
  const t = useTexts(payrollLeaveTexts);
  const requests = useTexts(requestTexts);
  const format = useFormat();
  const { reasonName, payrollCode, days: count, sixteenthDay } = leave;
  const [start, end] = leave.times;
  return (
    <>
      <Fact icon={tag} text={payrollCode ? `${reasonName} (${payrollCode})` : reasonName} />
      <Fact icon={calendarRange} text={rangeText(leave, format.date)} />
      <Fact
        icon={clock}
        text={
          start
            ? requests(end ? 'between' : 'untilShiftEnds', { start, end: end ?? '' })
            : t('days', { count })
        }
      />
      {sixteenthDay ? (
        <Fact
          icon={alert}
          tone="warning"
          text={t('sixteenthDay', { date: format.date(sixteenthDay) })}
        />
      ) : null}
    </>
  );
}

export function MonthLeaves({ totals }: { totals: PayrollCheck }) {
  const t = useTexts(payrollLeaveTexts);
  const screens = useScreens();
  const file = useDownload(exportLeaves);
  const { month, teamId } = totals;
  const count = totals.counts.leaves;
  return (
    <>
      <CheckList
        title={t('count', { count })}
        hint={t('hint')}
        totals={totals}
        itemsOf={({ leaves }) => leaves}
        count={count}
        keyOf={({ requestId }) => requestId}
        onOpen={({ employeeId, from }) =>
          screens.navigate('Day', { employeeId, date: laterOf(from, totals.from) })
        }
      >
        {(leave) => <LeaveFacts leave={leave} />}
      </CheckList>
      <Row wrap>
        <Button
          mode="outlined"
          icon={download}
          label={t('download')}
          busy={file.busy}
          onPress={() => file.start({ query: { month, teamId, format: 'xlsx' } })}
        />
        {useMember().can('setup:write') && (
          <Button mode="text" label={t('codes')} onPress={() => screens.navigate('Reasons')} />
        )}
      </Row>
    </>
  );
}
