import accountSearch from '@iconify-icons/mdi/account-search-outline';
import type { Answer } from '@prumo/core/contracts/endpoint';
import { listCovers, offerCover } from '@prumo/core/contracts/rosters/covers';
import type { CoverCandidate, GapKey } from '@prumo/core/contracts/rosters/covers';
import type { PlanRequest } from '@prumo/core/contracts/rosters/requests';
import { formatDuty } from '@prumo/core/rules/schedules/shift-text';
import { formatDuration } from '@prumo/core/time/minutes';
import { partition } from 'es-toolkit/array/partition';
import { useState } from 'react';
import { useApiMutation, useApiQuery } from '../../hooks/api/useApi';
import { useWarningText } from '../../hooks/hours/useWarningText';
import { useFormat } from '../../hooks/useFormat';
import { useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { planRequestTexts } from '../../locales/rosters/requests';
import { explainError } from '../../services/api/explain-error';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';
import { Loaded } from '../layouts/States';
import { Dialog } from '../modals/Dialog';
import { useShowMore } from '../lists/useShowMore';
import { statusTones, WithdrawButton } from './PlanRequestCard';

const PEOPLE_AT_FIRST = 20;
const ANSWERS_EVERY_MS = 15_000;

interface CandidateProps {
  gap: GapKey;
  candidate: CoverCandidate;
  offer?: PlanRequest;
  onOpenDay: (employeeId: string) => void;
}

function Candidate({ gap, candidate, offer, onOpenDay }: CandidateProps) {
  const t = useTexts(planRequestTexts);
  const [format, warningText] = [useFormat(), useWarningText()];
  const { mutate, isPending, error } = useApiMutation(offerCover);
  const { employeeId, name, lawful, hasAccount, movedTo, extraMin, percent } = candidate;
  const free = movedTo ? t('movedDayOff', { date: format.shortDate(movedTo) }) : t('noExtraPay');
  const cost = extraMin > 0 ? t('extraPay', { time: formatDuration(extraMin), percent }) : free;
  return (
    <Card
      stripe={lawful ? (extraMin > 0 ? 'warning' : 'success') : 'neutral'}
      style={{ padding: 12 }}
    >
      <Row wrap justify="flex-end">
        <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 160 }}>
          <Text variant="titleSmall">{name}</Text>
          {lawful && <Text tone="neutral">{formatDuty(candidate.duty)}</Text>}
          {lawful && <Text>{cost}</Text>}
          {lawful && !hasAccount && <Text tone="neutral">{t('noApp')}</Text>}
          {[...new Set(candidate.warnings.map(warningText))].map((text) => (
            <Text key={text} variant="bodySmall" tone="warning">
              {text}
            </Text>
          ))}
        </Stack>
        {offer && <Tag tone={statusTones[offer.status]} label={t(`status.${offer.status}`)} />}
        {offer?.status === 'offered' && <WithdrawButton request={offer} />}
        {lawful && !hasAccount && (
          <Button mode="text" label={t('openDay')} onPress={() => onOpenDay(employeeId)} />
        )}
        {offer?.status !== 'offered' && lawful && hasAccount && (
          <Button
            mode="tonal"
            label={t('askToCover')}
            accessibilityLabel={`${t('askToCover')}: ${name}`}
            busy={isPending}
            onPress={() => mutate({ body: { ...gap, employeeId } })}
          />
        )}
      </Row>
      <Callout tone="danger" text={error && explainError(error)} />
    </Card>
  );
}

function Candidates({
  gap,
  candidates,
  offers,
  onOpenDay,
}: Answer<typeof listCovers> & Pick<CandidateProps, 'gap' | 'onOpenDay'>) {
  const t = useTexts(planRequestTexts);
  const { shown, moreButton } = useShowMore(candidates, PEOPLE_AT_FIRST);
  const [able, unable] = partition(shown, ({ lawful }) => lawful);
  const covering = offers.flatMap(({ status, edits }) =>
    status === 'approved' ? (edits[0]?.employeeName ?? []) : [],
  );
  const cardOf = (candidate: CoverCandidate) => (
    <Candidate
      key={candidate.employeeId}
      gap={gap}
      candidate={candidate}
      onOpenDay={onOpenDay}
      offer={offers.find(({ colleagueId }) => colleagueId === candidate.employeeId)}
    />
  );
  return (
    <>
      {covering.length > 0 && (
        <Callout tone="success" text={t('coveredBy', { names: covering.join(', ') })} />
      )}
      {able.length + covering.length === 0 && <Callout tone="warning" text={t('nobodyCovers')} />}
      {able.map(cardOf)}
      {unable.length > 0 && <Text variant="titleSmall">{t('cannotCover')}</Text>}
      {unable.map(cardOf)}
      {moreButton}
    </>
  );
}

interface Props {
  gap: GapKey;
  /** Closes a dialog that holds the button, before another screen opens. */
  onLeave?: () => void;
}

function CoverDialog({ gap, onLeave, onClose }: Props & { onClose: () => void }) {
  const t = useTexts(planRequestTexts);
  const query = useApiQuery(
    listCovers,
    { query: gap },
    { refetchInterval: ANSWERS_EVERY_MS, gcTime: 0 },
  );
  const screens = useScreens();
  function openDay(employeeId: string) {
    onClose();
    onLeave?.();
    screens.push('Day', { employeeId, date: gap.date });
  }
  return (
    <Dialog title={t('whoCovers')} onClose={onClose}>
      <Text tone="neutral">{t('coverText', { date: useFormat().shortDate(gap.date) })}</Text>
      <Loaded query={query}>
        {(found) => <Candidates {...found} gap={gap} onOpenDay={openDay} />}
      </Loaded>
    </Dialog>
  );
}

export function CoverButton(props: Props) {
  const t = useTexts(planRequestTexts);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        mode="outlined"
        icon={accountSearch}
        label={t('whoCovers')}
        onPress={() => setOpen(true)}
      />
      {open && <CoverDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
