import cancel from '@iconify-icons/mdi/cancel';
import type { Punch } from '@prumo/core/contracts/punches/punches';
import { getEvent, type EventDetail } from '@prumo/core/contracts/oversight/oversight';
import { acceptPunch, annulPunch } from '@prumo/core/contracts/requests/punch-reviews';
import { useState } from 'react';
import { screenIcons } from '../../../../constants/screen-icons';
import { useApiMutation, useApiQuery } from '../../../../hooks/api/useApi';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { eventTexts } from '../../../../locales/oversight/events';
import { planTexts } from '../../../../locales/schedules/plans';
import { explainError } from '../../../../services/api/explain-error';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { Text } from '../../../common/Text';
import { FreeTextField } from '../../../forms/FreeTextField';
import { EventTags } from '../../../hours/EventTags';
import { Row } from '../../../layouts/Stack';
import { Loaded } from '../../../layouts/States';
import { Dialog } from '../../../modals/Dialog';
import { PunchFacts } from './PunchFacts';

function AnnulDialog({ punch, onClose }: { punch: Punch; onClose: () => void }) {
  const t = useTexts(eventTexts);
  const tPlan = useTexts(planTexts);
  const time = useFormat().dateTime(punch.at);
  const annul = useApiMutation(annulPunch);
  const form = useSchemaForm({
    schema: annulPunch.body,
    defaultValues: { reason: '' },
    onSubmit: (body) => annul.mutateAsync({ params: { id: punch.id }, body }).then(onClose),
  });
  return (
    <Dialog
      title={t('annulTitle')}
      onClose={onClose}
      failure={form.failure}
      action={{ label: t('annul'), tone: 'danger', busy: form.busy, onPress: form.submit }}
    >
      <Text variant="bodyLarge">{t('annulText', { name: punch.employeeName, time })}</Text>
      <FreeTextField form={form} name="reason" label={tPlan('reason')} readers="person" />
    </Dialog>
  );
}

function Acceptance({ id }: { id: string }) {
  const t = useTexts(eventTexts);
  const { mutate, isPending, error } = useApiMutation(acceptPunch);
  return (
    <Callout
      tone={error ? 'danger' : 'warning'}
      text={error ? explainError(error) : t('acceptText')}
    >
      <Button label={t('accept')} busy={isPending} onPress={() => mutate({ params: { id } })} />
    </Callout>
  );
}

/** A punch in full, for whoever leads its owner. */
export function PunchDialog({ punchId, onClose }: { punchId: string; onClose: () => void }) {
  const t = useTexts(eventTexts);
  const format = useFormat();
  const screens = useScreens();
  const query = useApiQuery(getEvent, { params: { id: punchId } });
  const [annulling, setAnnulling] = useState(false);

  function openDay({ employeeId, workday }: EventDetail) {
    onClose();
    screens.navigate('Day', { employeeId, date: workday });
  }

  return (
    <Dialog title={query.data?.employeeName ?? t('detail')} maxWidth={640} onClose={onClose}>
      <Loaded query={query}>
        {(punch) => (
          <>
            <Row wrap style={{ columnGap: 12 }}>
              <Text variant="headlineSmall" tone="primary">
                {format.time(punch.at)}
              </Text>
              <Text tone="neutral">{format.longDate(format.dateOf(punch.at))}</Text>
              <Row wrap gap={4} style={{ flexShrink: 1 }}>
                <EventTags punch={punch} />
              </Row>
            </Row>
            {!punch.counted && punch.status === 'valid' && <Acceptance id={punch.id} />}
            <Callout tone="danger" title={t('annulledBecause')} text={punch.annulmentReason} />
            <Callout title={t('addedBecause')} text={punch.reason} />
            <PunchFacts punch={punch} />
            <Row wrap>
              <Button
                mode="tonal"
                icon={screenIcons.Records}
                label={t('openDay')}
                onPress={() => openDay(punch)}
              />
              {punch.status === 'valid' && (
                <Button
                  mode="outlined"
                  tone="danger"
                  icon={cancel}
                  label={t('annul')}
                  onPress={() => setAnnulling(true)}
                />
              )}
            </Row>
            {annulling && <AnnulDialog punch={punch} onClose={() => setAnnulling(false)} />}
          </>
        )}
      </Loaded>
    </Dialog>
  );
}
