import { positionEndpoints, positionFields } from '@prumo/core/contracts/company/positions';
import { screenIcons } from '../../../constants/screen-icons';
import { useRecordSearch } from '../../../hooks/api/useRecordSearch';
import { useFormat } from '../../../hooks/useFormat';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { teamAndPositionTexts } from '../../../locales/company/teams-and-positions';
import { tableTexts } from '../../../locales/tables';
import { Avatar } from '../../common/Avatar';
import { Fact } from '../../common/Fact';
import { TextField } from '../../forms/fields';
import { RecordEditor } from '../../forms/RecordEditor';
import { RecordCard } from '../../lists/RecordCard';
import { RecordList } from '../../lists/RecordList';

export function PositionList() {
  const t = useTexts(teamAndPositionTexts);
  const tTable = useTexts(tableTexts);
  const screens = useScreens();
  const format = useFormat();
  const onOpen = ({ id }: { id: string }) => screens.navigate('PositionEditor', { id });
  return (
    <RecordList
      records={useRecordSearch(positionEndpoints.list)}
      icon={screenIcons.Positions}
      texts={{ intro: t('positions.intro'), add: t('positions.add'), empty: t('positions.empty') }}
      onAdd={() => screens.navigate('PositionEditor')}
      table={{
        onOpen,
        columns: [
          { title: tTable('name'), width: 160, sortKey: 'name', cell: ({ title }) => title },
          {
            title: tTable('people'),
            width: 80,
            numeric: true,
            sortKey: 'headcount',
            cell: ({ headcount }) => format.number(headcount),
          },
        ],
      }}
      renderItem={({ id, title, headcount }) => (
        <RecordCard
          title={title}
          leading={<Avatar icon={screenIcons.Positions} />}
          onPress={() => onOpen({ id })}
        >
          <Fact icon={screenIcons.Employees} text={t('people', { count: headcount })} />
        </RecordCard>
      )}
    />
  );
}

export function PositionEditor() {
  const t = useTexts(teamAndPositionTexts);
  return (
    <RecordEditor
      endpoints={positionEndpoints}
      schema={positionFields}
      newTitle={t('positions.add')}
      valuesOf={(position) => position ?? { title: '' }}
    >
      {(form) => (
        <TextField
          form={form}
          name="title"
          label={t('positions.title')}
          hint={t('positions.intro')}
          onSubmitEditing={form.submit}
        />
      )}
    </RecordEditor>
  );
}
