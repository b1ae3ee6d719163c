import type { RevisedPeriod } from '@prumo/core/contracts/timelines/timelines';
import { shiftPatternFields } from '@prumo/core/rules/hours/plan/shift-times';
import { rangeText } from '@prumo/core/time/calendar';
import { useCurrentDate } from '../../hooks/time/useCurrentDate';
import { useCorrection, type Correction } from '../../hooks/timelines/useCorrection';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { timelineTexts } from '../../locales/timelines/timelines';
import { Card } from '../common/Card';
import { Heading, Text } from '../common/Text';
import { DateField } from '../forms/fields';
import { Stack } from '../layouts/Stack';
import { Dialog } from '../modals/Dialog';
import { EffectPreview } from '../previews/EffectPreview';
import { BackDatingReason } from './BackDatingReason';
import { ChangeLines } from './ChangeLines';

const PLAN_FIELDS: readonly string[] = [...shiftPatternFields, 'works', 'shiftName'];

const changesPlans = ({ lines }: RevisedPeriod) =>
  lines.some(({ field }) => PLAN_FIELDS.includes(field));

function Period({ from, to, lines }: RevisedPeriod) {
  const t = useTexts(timelineTexts);
  const { date } = useFormat();
  return (
    <Stack gap={2}>
      <Text bold>{to ? rangeText({ from, to }, date) : t('onwards', { date: date(from) })}</Text>
      <ChangeLines lines={lines} />
    </Stack>
  );
}

/** Re-dates or cancels one change, once its effect has been shown. */
export function CorrectionDialog({ onClose, ...correction }: Correction & { onClose: () => void }) {
  const t = useTexts(timelineTexts);
  const today = useCurrentDate();
  const { kind, change } = correction;
  const { form, preview, isReady } = useCorrection(correction, onClose);
  const periods = preview?.isSuccess ? preview.data.periods : undefined;
  const touchesHours =
    preview?.data?.effect.people.length || periods?.some(({ from }) => from <= today);
  return (
    <Dialog
      title={t(`${kind}Title`)}
      onClose={onClose}
      closeLabel={kind === 'cancel' ? t('keep') : undefined}
      failure={form.failure}
      action={{
        label: t(`${kind}Action`),
        tone: kind === 'cancel' ? 'danger' : undefined,
        busy: form.busy,
        disabled: !isReady,
        onPress: form.submit,
      }}
    >
      <Card>
        <Period from={change.effectiveFrom} to={null} lines={change.lines} />
      </Card>
      {kind === 'redate' && (
        <DateField
          form={form}
          name="effectiveFrom"
          label={t('newDate')}
          hint={preview ? undefined : t('newDateHint')}
        />
      )}
      <BackDatingReason form={form} from={periods?.find(changesPlans)?.from} />
      {periods && <Heading aria-level={3}>{t('effect')}</Heading>}
      {periods?.length === 0 && <Text tone="neutral">{t('noEffect')}</Text>}
      {periods?.map((period) => (
        <Period key={period.from} {...period} />
      ))}
      {touchesHours ? <Heading aria-level={3}>{t('effectOnHours')}</Heading> : null}
      {preview && (touchesHours || !periods) ? <EffectPreview preview={preview} /> : null}
    </Dialog>
  );
}
