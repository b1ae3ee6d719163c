import { branchNameOf } from '@prumo/core/rules/company/branch-name';
import { useOtherOwners } from '../../hooks/sync/useOutbox';
import { useTexts } from '../../hooks/useTexts';
import { syncTexts } from '../../locales/punches/sync';
import type { OtherOwner } from '../../services/outbox/other-owners';
import { ownerIn, useSession } from '../../stores/session';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';
import { SwitchCompanyButton } from './SwitchCompanyButton';

function OwnerCard({ owner, unsent: count }: OtherOwner) {
  const t = useTexts(syncTexts);
  const profile = useSession(({ session }) =>
    session?.kind === 'terminal' ? null : session?.profile,
  );
  const { accountId, companyId } = ownerIn(owner);
  const isOwn = accountId === profile?.id;
  const whose = isOwn ? 'company' : accountId ? 'account' : 'terminal';
  const company = isOwn && profile.companies.find(({ id }) => id === companyId);
  return (
    <Card stripe="warning">
      <Stack gap={2}>
        <Text variant="titleMedium">{t(`other.${whose}`, { count })}</Text>
        {company && <Text>{branchNameOf(company)}</Text>}
        <Text tone="neutral">{t(`other.${whose}.how`)}</Text>
      </Stack>
      {isOwn && (
        <Row>
          <SwitchCompanyButton companyId={companyId} label={t('switchToSend')} />
        </Row>
      )}
    </Card>
  );
}

/** How much waits for other people and companies, and nothing of what it says. */
export const OtherOwners = () =>
  useOtherOwners().owners.map((other) => <OwnerCard key={other.owner} {...other} />);
