import calendarClock from '@iconify-icons/mdi/calendar-clock';
import handshake from '@iconify-icons/mdi/handshake-outline';
import history from '@iconify-icons/mdi/history';
import tune from '@iconify-icons/mdi/tune';
import { agreementEndpoints, type Agreement } from '@prumo/core/contracts/agreements/agreements';
import { percentsIn, percentText } from '@prumo/core/rules/hours/rates';
import { screenIcons } from '../../../constants/screen-icons';
import { useRecordSearch } from '../../../hooks/api/useRecordSearch';
import { useFormat } from '../../../hooks/useFormat';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { agreementTexts } from '../../../locales/agreements/agreements';
import { ruleTexts } from '../../../locales/agreements/rules';
import { tableTexts } from '../../../locales/tables';
import { useLanguage } from '../../../stores/preferences';
import { Avatar } from '../../common/Avatar';
import { Fact } from '../../common/Fact';
import { RecordCard } from '../../lists/RecordCard';
import { RecordList } from '../../lists/RecordList';
import { PageLink } from '../../navigation/PageLink';
import { clauseRules, sections } from './rules/clauses';

/** `Overtime 60%, 100% · Night work` */
function useSummary() {
  const t = useTexts(ruleTexts);
  const language = useLanguage();
  return (agreement: Agreement) => {
    const rates = percentsIn(agreement.overtime ?? []).map((rate) => percentText(rate, language));
    const own = sections
      .filter(({ clauses }) =>
        clauses.some((clause) => clauseRules[clause].some((rule) => rule in agreement)),
      )
      .map(({ name }) => t(`section.${name}`));
    if (rates.length > 0) own.unshift(`${t('section.overtime')} ${rates.join(', ')}`);
    return own.join(' · ') || t('source.inherited');
  };
}

export function AgreementList() {
  const t = useTexts(agreementTexts);
  const tTable = useTexts(tableTexts);
  const screens = useScreens();
  const format = useFormat();
  const summaryOf = useSummary();
  const onOpen = ({ id }: Agreement) => screens.navigate('AgreementEditor', { id });
  return (
    <RecordList
      records={useRecordSearch(agreementEndpoints.list)}
      icon={handshake}
      texts={{ intro: t('intro'), add: t('add'), empty: t('empty') }}
      onAdd={() => screens.navigate('AgreementEditor')}
      actions={<PageLink to="Differences" icon={history} />}
      table={{
        onOpen,
        columns: [
          { title: tTable('name'), width: 160, sortKey: 'name', cell: ({ name }) => name },
          { title: t('ownRules'), width: 240, cell: summaryOf },
          {
            title: tTable('people'),
            width: 80,
            numeric: true,
            cell: ({ headcount }) => format.number(headcount),
          },
        ],
      }}
      renderItem={(agreement) => (
        <RecordCard
          title={agreement.name}
          leading={<Avatar icon={handshake} />}
          onPress={() => onOpen(agreement)}
        >
          <Fact icon={screenIcons.Employees} text={t('people', { count: agreement.headcount })} />
          <Fact icon={tune} text={summaryOf(agreement)} />
          {agreement.nextChangeOn ? (
            <Fact
              icon={calendarClock}
              text={t('changesOn', { date: format.date(agreement.nextChangeOn) })}
            />
          ) : null}
        </RecordCard>
      )}
    />
  );
}
