import accountPlus from '@iconify-icons/mdi/account-plus-outline';
import calendarRemove from '@iconify-icons/mdi/calendar-remove-outline';
import clockStart from '@iconify-icons/mdi/clock-start';
import exit from '@iconify-icons/mdi/exit-to-app';
import type { Employee } from '@prumo/core/contracts/employees/employees';
import type { ChangeLine } from '@prumo/core/contracts/timelines/timelines';
import { vacationEndpoints, type Vacation } from '@prumo/core/contracts/vacations/vacations';
import { rangeText } from '@prumo/core/time/calendar';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { screenIcons } from '../../../../constants/screen-icons';
import type { EmployeeStory } from '../../../../hooks/employees/useEmployeeStory';
import { useFormat } from '../../../../hooks/useFormat';
import { useMember } from '../../../../hooks/useMember';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { useVacationFacts } from '../../../../hooks/vacations/useVacationFacts';
import { employeeTexts } from '../../../../locales/employees/employees';
import { personPageTexts } from '../../../../locales/employees/page';
import { Tag } from '../../../common/Tag';
import { Text } from '../../../common/Text';
import { Row } from '../../../layouts/Stack';
import { RequestSummary } from '../../../requests/RequestSummary';
import { ChangeLines } from '../../../timelines/ChangeLines';
import { Timeline, type TimelineEntry } from '../../../timelines/Timeline';
import { useChangeEntries } from '../../../timelines/useChangeEntries';

interface Props {
  person: Employee;
  story: EmployeeStory;
}

/** A company that uses no agreements, regimes or sites is not told of them. */
const goesWithoutSaying = ({ field, to }: ChangeLine) =>
  (field === 'agreementName' && to === null) ||
  (field === 'siteNames' && isEqual(to, [])) ||
  (field === 'regime' && to === 'standard') ||
  (field === 'startingWeek' && to === 1);

function useMilestones({ person, story: { first, trackedSince } }: Props) {
  const t = useTexts(personPageTexts);
  const words = useTexts(employeeTexts);
  const milestones = [
    {
      date: person.hiredOn,
      icon: accountPlus,
      title: t('hired'),
      content: <ChangeLines first lines={first.filter((line) => !goesWithoutSaying(line))} />,
    },
    { date: person.arrivedOn, icon: accountPlus, title: t('arrived') },
    {
      date: trackedSince,
      icon: clockStart,
      title: t('tracked'),
      content: <Text>{t(person.trackedFrom ? 'tracked.byRecord' : 'tracked.byPunch')}</Text>,
    },
    { date: person.terminatedOn, icon: exit, title: words('lastDay') },
  ];
  return milestones.flatMap(({ date, ...entry }): TimelineEntry[] =>
    date ? [{ ...entry, date, key: entry.title, tone: 'neutral' }] : [],
  );
}

function VacationFacts({ vacation }: { vacation: Vacation }) {
  const { length, tag } = useVacationFacts(vacation);
  return (
    <Row wrap>
      <Text>{length}</Text>
      <Tag {...tag} />
    </Row>
  );
}

function useTimeAway({ vacations, leaves }: EmployeeStory) {
  const t = useTexts(personPageTexts);
  const format = useFormat();
  const screens = useScreens();
  const editsVacations = useMember().can(vacationEndpoints.update.access);
  const spanning = (from: string, to: string, label: string, onPress?: () => void) => {
    const caption = rangeText({ from, to }, format.date);
    const actions = onPress && [{ label, accessibilityLabel: `${label}, ${caption}`, onPress }];
    return { date: from, caption, actions };
  };
  return [
    ...vacations.map((vacation): TimelineEntry => {
      const { id, start, end } = vacation;
      const open = () => screens.navigate('VacationEditor', { id });
      return {
        ...spanning(start, end, t('openVacation'), editsVacations ? open : undefined),
        key: id,
        icon: screenIcons.Vacations,
        tone: 'success',
        title: t('vacation'),
        content: <VacationFacts vacation={vacation} />,
      };
    }),
    ...leaves.map((leave): TimelineEntry => {
      const { id, employeeId, date, endDate } = leave;
      return {
        ...spanning(date, endDate, t('openDay'), () =>
          screens.navigate('Day', { employeeId, date }),
        ),
        key: id,
        icon: calendarRemove,
        tone: 'warning',
        title: t('leave'),
        content: <RequestSummary request={{ ...leave, text: '' }} />,
      };
    }),
  ];
}

/** From hiring to leaving: every move, leave and vacation, past and scheduled. */
export function Story(props: Props) {
  const { entries, dialog } = useChangeEntries(props.story.changes);
  return (
    <>
      <Timeline
        entries={[...useMilestones(props), ...entries, ...useTimeAway(props.story)]}
        pastAtFirst={8}
      />
      {dialog}
    </>
  );
}
