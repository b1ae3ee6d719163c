import alert from '@iconify-icons/mdi/alert-outline';
import checkCircle from '@iconify-icons/mdi/check-circle-outline';
import type { Roster } from '@prumo/core/contracts/rosters/rosters';
import { useState } from 'react';
import { useFindings, type Finding } from '../../../hooks/rosters/useFindings';
import { useTexts } from '../../../hooks/useTexts';
import { rosterTexts } from '../../../locales/rosters/roster';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { Fact } from '../../common/Fact';
import { Row } from '../../layouts/Stack';

const LINES_AT_FIRST = 5;

function FindingCallout({ tone, title, lines }: Finding) {
  const t = useTexts(rosterTexts);
  const [whole, setWhole] = useState(false);
  const hidden = lines.length - LINES_AT_FIRST;
  return (
    <Callout
      tone={tone}
      title={title}
      text={(whole ? lines : lines.slice(0, LINES_AT_FIRST)).map((line) => `• ${line}`).join('\n')}
    >
      {hidden > 0 && (
        <Button
          mode="text"
          tone={tone}
          label={whole ? t('showLess') : t('showAll', { count: hidden })}
          onPress={() => setWhole(!whole)}
        />
      )}
    </Callout>
  );
}

/** Under the grid, so that no row moves away from under the finger when one appears. */
export const Findings = ({ roster }: { roster: Roster }) =>
  useFindings(roster).map((finding) => <FindingCallout key={finding.tone} {...finding} />);

export function FindingsLine({ roster }: { roster: Roster }) {
  const t = useTexts(rosterTexts);
  const findings = useFindings(roster);
  return (
    <Row wrap aria-live="polite" gap={0} style={{ columnGap: 16 }}>
      {findings.map(({ tone, title }) => (
        <Fact key={tone} icon={alert} tone={tone} text={title} />
      ))}
      {findings.length === 0 && roster.needs.length > 0 && (
        <Fact icon={checkCircle} tone="success" text={t('allGood')} />
      )}
    </Row>
  );
}
