import accountTie from '@iconify-icons/mdi/account-tie-outline';
import { teamEndpoints, teamFields } from '@prumo/core/contracts/company/teams';
import { screenIcons } from '../../../constants/screen-icons';
import { useRecordSearch } from '../../../hooks/api/useRecordSearch';
import { useFormat } from '../../../hooks/useFormat';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { teamAndPositionTexts } from '../../../locales/company/teams-and-positions';
import { tableTexts } from '../../../locales/tables';
import { Avatar } from '../../common/Avatar';
import { Fact } from '../../common/Fact';
import { RecordsField, TextField } from '../../forms/fields';
import { RecordEditor } from '../../forms/RecordEditor';
import { RecordCard } from '../../lists/RecordCard';
import { RecordList } from '../../lists/RecordList';

export function TeamList() {
  const t = useTexts(teamAndPositionTexts);
  const tTable = useTexts(tableTexts);
  const screens = useScreens();
  const format = useFormat();
  const onOpen = ({ id }: { id: string }) => screens.navigate('TeamEditor', { id });
  const managersOf = ({ managerNames }: { managerNames: string[] }) =>
    managerNames.join(', ') || t('teams.noManager');
  return (
    <RecordList
      records={useRecordSearch(teamEndpoints.list)}
      icon={screenIcons.Teams}
      texts={{ intro: t('teams.intro'), add: t('teams.add'), empty: t('teams.empty') }}
      onAdd={() => screens.navigate('TeamEditor')}
      table={{
        onOpen,
        columns: [
          { title: tTable('name'), width: 160, sortKey: 'name', cell: ({ name }) => name },
          { title: t('teams.managers'), width: 180, cell: managersOf },
          {
            title: tTable('people'),
            width: 80,
            numeric: true,
            sortKey: 'headcount',
            cell: ({ headcount }) => format.number(headcount),
          },
        ],
      }}
      renderItem={({ id, name, headcount, managerNames }) => (
        <RecordCard
          title={name}
          leading={<Avatar icon={screenIcons.Teams} />}
          onPress={() => onOpen({ id })}
        >
          <Fact icon={screenIcons.Employees} text={t('people', { count: headcount })} />
          <Fact icon={accountTie} text={managersOf({ managerNames })} />
        </RecordCard>
      )}
    />
  );
}

export function TeamEditor() {
  const t = useTexts(teamAndPositionTexts);
  return (
    <RecordEditor
      endpoints={teamEndpoints}
      schema={teamFields}
      newTitle={t('teams.add')}
      valuesOf={(team) => team ?? { name: '', managerIds: [] }}
    >
      {(form) => (
        <>
          <TextField form={form} name="name" label={t('teams.name')} />
          <RecordsField
            form={form}
            name="managerIds"
            kind="employee"
            leaders
            optional
            label={t('teams.managers')}
            hint={t('teams.managersHint')}
          />
        </>
      )}
    </RecordEditor>
  );
}
