import accountAlert from '@iconify-icons/mdi/account-alert-outline';
import account from '@iconify-icons/mdi/account-outline';
import calendar from '@iconify-icons/mdi/calendar-outline';
import type { ChangeEntry } from '@prumo/core/contracts/change-log/change-log';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { changeTexts } from '../../locales/change-log/change-log';
import { useLanguage } from '../../stores/preferences';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Fact } from '../common/Fact';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';
import { Quote } from '../requests/Quote';
import { describeChange } from './describe-change';

interface Props {
  entry: ChangeEntry;
  /** Inside one person's day, which already names them and shows their requests in full. */
  ofDay?: boolean;
}

export function ChangeCard({ entry, ofDay }: Props) {
  const t = useTexts(changeTexts);
  const format = useFormat();
  const language = useLanguage();
  const { deed, ...about } = describeChange(entry, format, language);
  const isShownAbove = ofDay && entry.subject === 'request';
  const fields = isShownAbove ? [] : about.fields;
  const person = !ofDay && about.person;
  const days = !(ofDay && entry.from === entry.to) && about.days;
  return (
    <Card style={{ flexDirection: 'row', gap: 12 }}>
      <Avatar name={entry.authorName} size={36} />
      <Stack fill gap={6}>
        <Stack gap={0}>
          <Text>
            <Text bold>{entry.authorName}</Text> {deed}
          </Text>
          <Text variant="bodySmall" tone="neutral">
            {format.dateTime(entry.at)}
          </Text>
        </Stack>
        {person || days || entry.ownHours ? (
          <Row wrap gap={4} style={{ columnGap: 16 }}>
            {person ? <Fact icon={account} text={person} /> : null}
            {days ? <Fact icon={calendar} text={days} /> : null}
            {entry.ownHours && <Tag tone="warning" icon={accountAlert} label={t('ownHours')} />}
          </Row>
        ) : null}
        {fields.length > 0 && (
          <Stack gap={2}>
            {fields.map(({ field, label, value }) => (
              <Text key={field}>
                <Text tone="neutral">{label}:</Text> {value}
              </Text>
            ))}
          </Stack>
        )}
        {!isShownAbove && <Quote text={entry.reason} />}
      </Stack>
    </Card>
  );
}
