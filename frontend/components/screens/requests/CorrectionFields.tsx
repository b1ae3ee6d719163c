import autoFix from '@iconify-icons/mdi/auto-fix';
import close from '@iconify-icons/mdi/close';
import plus from '@iconify-icons/mdi/plus';
import { getDay, type DayDetail } from '@prumo/core/contracts/hours/mirror';
import { MOST_CORRECTED_PUNCHES } from '@prumo/core/contracts/requests/requests';
import { likelyMissingTimes } from '@prumo/core/rules/hours/corrections';
import { useEffect } from 'react';
import { useApiQuery } from '../../../hooks/api/useApi';
import type { RequestForm } from '../../../hooks/requests/useRequestForm';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { newRequestTexts } from '../../../locales/requests/new-request';
import { requestTexts } from '../../../locales/requests/requests';
import { FilterChip } from '../../choices/FilterChip';
import { Button, IconButton } from '../../common/Button';
import { Text } from '../../common/Text';
import { asField } from '../../forms/asField';
import { DateField } from '../../forms/fields';
import { InputFrame, type InputProps } from '../../inputs/InputFrame';
import { Row, Stack } from '../../layouts/Stack';
import { TimeOfList, useTimes } from './TimeOfList';

function PunchesToAnnul({
  day,
  value,
  onChange,
  error,
}: Omit<InputProps<string[]>, 'label'> & { day: DayDetail }) {
  const t = useTexts(newRequestTexts);
  const requests = useTexts(requestTexts);
  const format = useFormat();
  const chosen = value ?? [];
  const punches = [...day.punches, ...day.disregarded]
    .filter(({ id, status }) => status === 'valid' || chosen.includes(id))
    .sort((a, b) => a.at.localeCompare(b.at));
  return (
    <InputFrame error={error}>
      <Text tone="neutral">{t(punches.length > 0 ? 'dayPunches' : 'noPunches')}</Text>
      <Row wrap gap={0} style={{ columnGap: 8 }}>
        {punches.map(({ id, at }) => {
          const selected = chosen.includes(id);
          const annul = requests('annuls', { times: format.time(at) });
          return (
            <FilterChip
              key={id}
              label={selected ? annul : format.time(at)}
              accessibilityLabel={annul}
              selected={selected}
              onPress={() =>
                onChange(selected ? chosen.filter((other) => other !== id) : [...chosen, id])
              }
            />
          );
        })}
      </Row>
    </InputFrame>
  );
}

const PunchesToAnnulField = asField(PunchesToAnnul);

function TimesToAdd({ form, likely }: { form: RequestForm; likely: string[] }) {
  const t = useTexts(newRequestTexts);
  const times = useTimes(form);
  const { value, onChange } = times.field;
  return (
    <>
      {value.map((_, index) => (
        // Times have no ids. With the count in the key, no row inherits a removed one's focus.
        <Row key={`${index} of ${value.length}`} align="flex-start">
          <Stack fill>
            <TimeOfList
              times={times}
              index={index}
              label={t(index === 0 ? 'timeToAdd' : 'nthTimeToAdd', { number: index + 1 })}
            />
          </Stack>
          {value.length > 1 && (
            <Stack style={{ paddingTop: 10 }}>
              <IconButton
                icon={close}
                label={t('removeTime', { number: index + 1 })}
                onPress={() => onChange(value.filter((_, other) => other !== index))}
              />
            </Stack>
          )}
        </Row>
      ))}
      <Row wrap>
        {likely.length > 0 && !value.some(Boolean) && (
          <Button
            mode="tonal"
            icon={autoFix}
            label={t('useLikely', { times: likely.join(', ') })}
            onPress={() => onChange(likely)}
          />
        )}
        {value.length < MOST_CORRECTED_PUNCHES && (
          <Button
            mode="text"
            icon={plus}
            label={t('anotherTime')}
            onPress={() => onChange([...value, ''])}
          />
        )}
      </Row>
    </>
  );
}

export function CorrectionFields({ form }: { form: RequestForm }) {
  const t = useTexts(newRequestTexts);
  const { zone } = useFormat();
  const [id, date] = form.watch(['employeeId', 'date']);
  const enabled = getDay.params.safeParse({ id, date }).success;
  const { data: day, error } = useApiQuery(getDay, { params: { id, date } }, { enabled });

  // Punches chosen on another day would be sent without being shown.
  const { getValues, setValue } = form;
  useEffect(() => {
    if (!day) return;
    const ofDay = [...day.punches, ...day.disregarded].map((punch) => punch.id);
    setValue(
      'annulPunchIds',
      getValues('annulPunchIds').filter((chosen) => ofDay.includes(chosen)),
    );
  }, [day, getValues, setValue]);

  return (
    <>
      <DateField form={form} name="date" label={t('date')} />
      <TimesToAdd
        form={form}
        likely={day && !day.provisional ? likelyMissingTimes(day, zone) : []}
      />
      {day && <PunchesToAnnulField form={form} name="annulPunchIds" day={day} />}
      {!day && error && <Text tone="neutral">{t('punchesUnavailable')}</Text>}
    </>
  );
}
