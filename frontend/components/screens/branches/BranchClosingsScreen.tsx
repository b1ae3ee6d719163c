import { switchCompany } from '@prumo/core/contracts/auth/auth';
import { listBranchClosings, type BranchClosing } from '@prumo/core/contracts/branches/branches';
import * as field from '@prumo/core/contracts/fields';
import { branchNameOf } from '@prumo/core/rules/company/branch-name';
import { describeIdsOf } from '@prumo/core/rules/tax-ids';
import { addMonths, rangeText } from '@prumo/core/time/calendar';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useSignIn } from '../../../hooks/auth/useSignIn';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useMember } from '../../../hooks/useMember';
import { useParams, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { branchTexts } from '../../../locales/branches/branches';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { LabelledValue } from '../../common/Fact';
import { Tag } from '../../common/Tag';
import { Heading, Text } from '../../common/Text';
import { MonthPicker } from '../../inputs/MonthPicker';
import { Grid } from '../../layouts/Grid';
import { Page } from '../../layouts/Page';
import { Row, Stack } from '../../layouts/Stack';
import { Loaded } from '../../layouts/States';

const tones = {
  empty: 'neutral',
  running: 'neutral',
  open: 'warning',
  closed: 'primary',
  signed: 'success',
} as const;

const pending = ['pendingRequests', 'exceptions'] as const;

const isClosed = ({ status }: BranchClosing) => status === 'closed' || status === 'signed';

function BranchCard({ branch, month }: { branch: BranchClosing; month: string }) {
  const t = useTexts(branchTexts);
  const format = useFormat();
  const screens = useScreens();
  const enter = useAction(useSignIn(switchCompany));
  const { companyId, status, people, signers } = branch;
  const isCurrent = useMember().companyId === companyId;
  const name = branchNameOf(branch);
  const share = (part: number, total: number) =>
    t('share', { part: format.number(part), total: format.number(total) });
  const action = isCurrent ? t('openClosing') : t('enter');
  return (
    <Card style={{ flexGrow: 1, gap: 12 }}>
      <Stack gap={0}>
        <Row wrap justify="space-between">
          <Heading>{name}</Heading>
          <Tag tone={tones[status]} label={t(`status.${status}`)} />
        </Row>
        <Text variant="bodySmall" tone="neutral">
          {describeIdsOf(branch)}
        </Text>
      </Stack>
      <Stack gap={4} style={{ flexGrow: 1 }}>
        <LabelledValue label={t('period')} value={rangeText(branch, format.dayAndMonth)} />
        {status !== 'empty' && (
          <>
            <LabelledValue
              label={t('closedTeams')}
              value={share(branch.closedTeams, branch.teams)}
            />
            <LabelledValue label={t('closedPeople')} value={share(branch.closedPeople, people)} />
          </>
        )}
        {signers > 0 && <LabelledValue label={t('signed')} value={share(branch.signed, signers)} />}
        {pending
          .filter((kind) => branch[kind] > 0)
          .map((kind) => (
            <LabelledValue
              key={kind}
              tone="warning"
              label={t(kind)}
              value={format.number(branch[kind])}
            />
          ))}
      </Stack>
      <Button
        mode="tonal"
        label={action}
        accessibilityLabel={`${action}: ${name}`}
        busy={enter.busy}
        onPress={() =>
          isCurrent ? screens.navigate('Closing', { month }) : enter.run({ body: { companyId } })
        }
      />
    </Card>
  );
}

export function BranchClosingsScreen() {
  const t = useTexts(branchTexts);
  const screens = useScreens();
  const { currentMonth } = useMember();
  const month =
    field.month.safeParse(useParams<'BranchClosings'>().month).data ?? addMonths(currentMonth, -1);
  const query = useApiQuery(listBranchClosings, { query: { month } });
  return (
    <Page width="full" intro={t('boardIntro')}>
      <Stack style={{ maxWidth: 400 }}>
        <MonthPicker value={month} onChange={(other) => screens.setParams({ month: other })} />
      </Stack>
      <Loaded query={query}>
        {({ items }) => (
          <>
            <Text variant="titleMedium">
              {t('branchesClosed', {
                closed: items.filter(isClosed).length,
                total: items.filter(({ status }) => status !== 'empty').length,
              })}
            </Text>
            <Grid minColumnWidth={300}>
              {items.map((branch) => (
                <BranchCard key={branch.companyId} branch={branch} month={month} />
              ))}
            </Grid>
          </>
        )}
      </Loaded>
    </Page>
  );
}
