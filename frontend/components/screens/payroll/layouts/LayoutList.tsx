import fileCog from '@iconify-icons/mdi/file-cog-outline';
import { payrollLayoutEndpoints } from '@prumo/core/contracts/payroll/layouts';
import { useRecordSearch } from '../../../../hooks/api/useRecordSearch';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { layoutTexts } from '../../../../locales/payroll/layouts';
import { Avatar } from '../../../common/Avatar';
import { Text } from '../../../common/Text';
import { RecordCard } from '../../../lists/RecordCard';
import { RecordList } from '../../../lists/RecordList';

export function LayoutList() {
  const t = useTexts(layoutTexts);
  const screens = useScreens();
  return (
    <RecordList
      records={useRecordSearch(payrollLayoutEndpoints.list)}
      icon={fileCog}
      texts={{ intro: t('intro'), add: t('add'), empty: t('empty') }}
      onAdd={() => screens.navigate('PayrollLayoutEditor')}
      renderItem={({ id, name, definition: { separator, columns } }) => (
        <RecordCard
          title={name}
          leading={<Avatar icon={fileCog} />}
          onPress={() => screens.navigate('PayrollLayoutEditor', { id })}
        >
          <Text tone="neutral">
            {t(`separator.${separator}`)} · {t('columnCount', { count: columns.length })}
          </Text>
        </RecordCard>
      )}
    />
  );
}
