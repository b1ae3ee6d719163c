import accountTie from '@iconify-icons/mdi/account-tie-outline';
import { teamEndpoints, teamFields } from '@prumo/core/contracts/company/teams';
import { screenIcons } from '../../../constants/screen-icons';
import { useRecordSearch } from '../../../hooks/api/useRecordSearch';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { teamAndPositionTexts } from '../../../locales/company/teams-and-positions';
import { Avatar } from '../../common/Avatar';
import { Fact } from '../../common/Fact';
import { RecordsField, TextField } from '../../forms/fields';
import { RecordEditor } from '../../forms/RecordEditor';
import { RecordCard } from '../../lists/RecordCard';
import { RecordList } from '../../lists/RecordList';

export function TeamList() {
  const t = useTexts(teamAndPositionTexts);
  const screens = useScreens();
  return (
    <RecordList
      records={useRecordSearch(teamEndpoints.list)}
      icon={screenIcons.Teams}
      texts={{ intro: t('teams.intro'), add: t('teams.add'), empty: t('teams.empty') }}
      onAdd={() => screens.navigate('TeamEditor')}
      renderItem={({ id, name, headcount, managerNames }) => (
        <RecordCard
          title={name}
          leading={<Avatar icon={screenIcons.Teams} />}
          onPress={() => screens.navigate('TeamEditor', { id })}
        >
          <Fact icon={screenIcons.Employees} text={t('people', { count: headcount })} />
          <Fact icon={accountTie} text={managerNames.join(', ') || t('teams.noManager')} />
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
