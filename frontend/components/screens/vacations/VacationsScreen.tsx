import { View } from 'react-native';
import { useMember } from '../../../hooks/useMember';
import { useParams, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { vacationTexts } from '../../../locales/vacations/vacations';
import { Segments } from '../../choices/Segments';
import { usePageStyle } from '../../layouts/Page';
import { AwayCalendar } from './AwayCalendar';
import { BalanceList } from './BalanceList';
import { VacationList } from './VacationList';

const parts = { periods: VacationList, calendar: AwayCalendar, balances: BalanceList };

export function VacationsScreen() {
  const t = useTexts(vacationTexts);
  const screens = useScreens();
  const params = useParams<'Vacations'>();
  const views = useMember().can('setup:write')
    ? (['periods', 'calendar', 'balances'] as const)
    : (['calendar', 'balances'] as const);
  const view = views.find((known) => known === params.view) ?? views[0];
  const Part = parts[view];
  return (
    <>
      <View style={[usePageStyle('narrow'), { flexGrow: 0, paddingBottom: 0 }]}>
        <Segments
          label={t('view')}
          value={view}
          onChange={(chosen) => screens.setParams({ view: chosen })}
          options={views.map((value) => ({ value, label: t(`view.${value}`) }))}
        />
      </View>
      <Part />
    </>
  );
}
