import { teamEndpoints } from '@prumo/core/contracts/company/teams';
import * as field from '@prumo/core/contracts/fields';
import { getRoster } from '@prumo/core/contracts/rosters/rosters';
import { addDays, monthOf } from '@prumo/core/time/calendar';
import { MINUTE_MS } from '@prumo/core/time/units';
import { useIsFocused } from '@react-navigation/native';
import { screenIcons } from '../../../constants/screen-icons';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useCurrentDate } from '../../../hooks/time/useCurrentDate';
import { useParams, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { rosterTexts } from '../../../locales/rosters/roster';
import { RecordSelect } from '../../choices/RecordSelect';
import { MonthPicker } from '../../inputs/MonthPicker';
import { Page } from '../../layouts/Page';
import { Row } from '../../layouts/Stack';
import { Loaded, PageMessage } from '../../layouts/States';
import { RosterBoard } from './RosterBoard';

const LARGEST_TEAM = {
  query: { active: true, sort: 'headcount', descending: true, limit: 1 },
} as const;

export function RosterScreen() {
  const t = useTexts(rosterTexts);
  const common = useTexts(commonTexts);
  const screens = useScreens();
  const given = useParams<'Roster'>();
  const month = field.month.catch(monthOf(addDays(useCurrentDate(), 1))).parse(given.month);
  const teams = useApiQuery(teamEndpoints.list, LARGEST_TEAM);
  const teamId = field.id.catch(teams.data?.items[0]?.id ?? '').parse(given.teamId);
  const query = useApiQuery(
    getRoster,
    { params: { teamId, month } },
    { enabled: teamId !== '', refetchInterval: useIsFocused() ? MINUTE_MS / 2 : undefined },
  );

  const pickers = (
    <>
      <MonthPicker value={month} onChange={(chosen) => screens.setParams({ month: chosen })} />
      <RecordSelect
        chip
        kind="team"
        label={common('team')}
        value={teamId}
        onChange={(chosen) => screens.setParams({ teamId: chosen })}
      />
    </>
  );
  if (query.data?.people.length) {
    return <RosterBoard key={teamId + month} roster={query.data} pickers={pickers} />;
  }
  const lacking = teamId ? 'nobody' : 'noTeam';
  return (
    <Page width="full">
      {teamId ? <Row wrap>{pickers}</Row> : null}
      <Loaded<unknown> query={teamId ? query : teams}>
        {() => (
          <PageMessage icon={screenIcons.Roster} title={t(lacking)} text={t(`${lacking}Text`)} />
        )}
      </Loaded>
    </Page>
  );
}
