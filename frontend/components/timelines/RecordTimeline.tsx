import {
  getAgreementTimeline,
  getParameterTimeline,
  getShiftTimeline,
} from '@prumo/core/contracts/timelines/timelines';
import { useApiQuery } from '../../hooks/api/useApi';
import { useTexts } from '../../hooks/useTexts';
import { timelineTexts } from '../../locales/timelines/timelines';
import { Text } from '../common/Text';
import { FormSection } from '../layouts/FormSection';
import { Loaded } from '../layouts/States';
import { Timeline } from './Timeline';
import { useChangeEntries } from './useChangeEntries';

const endpoints = {
  shift: getShiftTimeline,
  agreement: getAgreementTimeline,
  parameters: getParameterTimeline,
};

type Props = { of: 'shift' | 'agreement'; id: string } | { of: 'parameters'; id?: undefined };

/** For the top of an editor. A record that never changed shows none. */
export function RecordTimeline({ of, id = '' }: Props) {
  const t = useTexts(timelineTexts);
  const query = useApiQuery(endpoints[of], { params: { id } });
  const { entries, dialog } = useChangeEntries(query.data?.changes);
  return (
    <>
      {(entries.length > 0 || query.isError) && (
        <FormSection legend={t('title')}>
          <Loaded query={query}>{() => <Timeline entries={entries} pastAtFirst={1} />}</Loaded>
          <Text variant="bodySmall" tone="neutral">
            {t('fieldsAreTodays')}
          </Text>
        </FormSection>
      )}
      {dialog}
    </>
  );
}
