import * as field from '@prumo/core/contracts/fields';
import { addMonths } from '@prumo/core/time/calendar';
import { screenIcons } from '../../../constants/screen-icons';
import { useClosing } from '../../../hooks/closing/useClosing';
import { useFormat } from '../../../hooks/useFormat';
import { useMember } from '../../../hooks/useMember';
import { useParams, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { closingTexts } from '../../../locales/closing/closing';
import { FilterChip } from '../../choices/FilterChip';
import { FilterRow } from '../../choices/FilterRow';
import { Text } from '../../common/Text';
import { PageHead } from '../../layouts/Page';
import { Stack } from '../../layouts/Stack';
import { PageLink } from '../../navigation/PageLink';
import { MonthAndTeam } from '../../reports/MonthAndTeam';
import { BranchClosingsButton } from '../branches/BranchClosingsButton';
import { ClosingList } from './ClosingList';
import { ClosingSummary } from './ClosingSummary';
import { TreatButton } from './TreatButton';

export function ClosingScreen() {
  const t = useTexts(closingTexts);
  const format = useFormat();
  const screens = useScreens();
  const { currentMonth, can } = useMember();
  const params = useParams<'Closing'>();
  const scope = {
    month: field.month.safeParse(params.month).data ?? addMonths(currentMonth, -1),
    teamId: params.teamId,
  };
  const query = useClosing(scope);
  const closing = query.data;
  const first = closing?.periods[0];
  const view = closing?.views.find((known) => known === params.view) ?? closing?.views[0];

  const header = (
    <>
      <PageHead
        intro={t('intro')}
        actions={
          <>
            {closing?.open[0] && <TreatButton period={closing.open[0]} />}
            <BranchClosingsButton month={scope.month} />
            {can('bank:post') && (
              <PageLink to="BankSettlement" params={scope} icon={screenIcons.Bank} />
            )}
          </>
        }
      />
      <MonthAndTeam {...scope} />
      {closing && first && <ClosingSummary closing={closing} first={first} />}
      {closing && view && (
        <Stack gap={4}>
          <FilterRow>
            {closing.views.map((other) => (
              <FilterChip
                key={other}
                label={`${t(`view.${other}`)} (${format.number(closing.counts[other])})`}
                selected={other === view}
                onPress={() => screens.setParams({ view: other })}
              />
            ))}
          </FilterRow>
          <Text tone="neutral">{t(`about.${view}`)}</Text>
        </Stack>
      )}
    </>
  );
  return <ClosingList scope={scope} closing={query} view={view} header={header} />;
}
