import calendarRange from '@iconify-icons/mdi/calendar-range-outline';
import clock from '@iconify-icons/mdi/clock-outline';
import paperclip from '@iconify-icons/mdi/paperclip';
import pound from '@iconify-icons/mdi/pound';
import tag from '@iconify-icons/mdi/tag-outline';
import { reasonEndpoints } from '@prumo/core/contracts/requests/reasons';
import { effectNames } from '@prumo/core/rules/requests/reason-names';
import { useRecordSearch } from '../../../../hooks/api/useRecordSearch';
import { useReasonTerms } from '../../../../hooks/requests/useReasonTerms';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { reasonSetupTexts } from '../../../../locales/requests/reason-setup';
import { reasonTexts } from '../../../../locales/requests/reasons';
import { useLanguage } from '../../../../stores/preferences';
import { Fact } from '../../../common/Fact';
import { Tag } from '../../../common/Tag';
import { RecordCard } from '../../../lists/RecordCard';
import { RecordList } from '../../../lists/RecordList';

export function ReasonList() {
  const t = useTexts(reasonSetupTexts);
  const needsDocument = useTexts(reasonTexts)('needsDocument');
  const language = useLanguage();
  const screens = useScreens();
  const terms = useReasonTerms();
  const onOpen = ({ id }: { id: string }) => screens.navigate('ReasonEditor', { id });
  return (
    <RecordList
      records={useRecordSearch(reasonEndpoints.list, { sort: 'name' })}
      icon={tag}
      texts={{ intro: t('intro'), add: t('add'), empty: t('empty') }}
      onAdd={() => screens.navigate('ReasonEditor')}
      table={{
        onOpen,
        columns: [
          { title: t('name'), width: 230, sortKey: 'name', cell: ({ name }) => name },
          {
            title: t('effect'),
            width: 170,
            sortKey: 'effect',
            cell: ({ effect }) => effectNames[effect][language],
          },
          { title: t('limit'), width: 160, cell: terms.limit },
          {
            title: t('document'),
            width: 100,
            cell: (reason) => (reason.needsDocument ? t('required') : null),
          },
          { title: t('payrollCode'), width: 120, cell: ({ payrollCode }) => payrollCode },
        ],
      }}
      renderItem={(reason) => {
        const limit = terms.limit(reason);
        return (
          <RecordCard title={reason.name} onPress={() => onOpen(reason)}>
            <Fact icon={clock} text={effectNames[reason.effect][language]} />
            {limit ? <Fact icon={calendarRange} text={limit} /> : null}
            {reason.needsDocument && <Fact icon={paperclip} text={needsDocument} />}
            {reason.payrollCode ? <Fact icon={pound} text={reason.payrollCode} /> : null}
            {!reason.builtIn && <Tag label={t('own')} />}
          </RecordCard>
        );
      }}
    />
  );
}
