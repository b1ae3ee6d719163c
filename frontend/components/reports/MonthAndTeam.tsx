import lock from '@iconify-icons/mdi/lock-outline';
import progressClock from '@iconify-icons/mdi/progress-clock';
import type { Report, ReportQuery } from '@prumo/core/contracts/reports/reports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { useMember } from '../../hooks/useMember';
import { useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { reportTexts } from '../../locales/reports/reports';
import { TeamFilter } from '../choices/TeamFilter';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { MonthPicker } from '../inputs/MonthPicker';
import { Row } from '../layouts/Stack';

/** The two filters, kept in the screen's address. `children` stand at the far end of the row. */
export function MonthAndTeam({ month, teamId, children }: ReportQuery & { children?: ReactNode }) {
  const screens = useScreens();
  return (
    <Row wrap>
      <View style={{ flexGrow: useLayout().wide ? 0 : 1 }}>
        <MonthPicker
          value={month}
          latest={useMember().currentMonth}
          onChange={(chosen) => screens.setParams({ month: chosen })}
        />
      </View>
      <TeamFilter withInactive value={teamId} />
      {children ? <View style={{ marginLeft: 'auto' }}>{children}</View> : null}
    </Row>
  );
}

export function PeriodStatus({
  from,
  to,
  provisional,
}: Pick<Report, 'from' | 'to' | 'provisional'>) {
  const t = useTexts(reportTexts);
  const format = useFormat();
  return (
    <Row wrap style={{ flexShrink: 1 }}>
      {provisional ? (
        <Tag tone="warning" icon={progressClock} label={t('provisional')} />
      ) : (
        <Tag tone="success" icon={lock} label={t('final')} />
      )}
      <Text tone="neutral">{t('range', { from: format.date(from), to: format.date(to) })}</Text>
    </Row>
  );
}
