import type { HoursRequest } from '@prumo/core/contracts/requests/requests';
import type { Reviewing } from '../../hooks/requests/useReview';
import { useTexts } from '../../hooks/useTexts';
import { approvalTexts } from '../../locales/requests/approvals';
import { requestTexts } from '../../locales/requests/requests';
import { Checkbox } from '../choices/Toggles';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';
import { ApprovalPreview } from './ApprovalPreview';
import { DocumentButton } from './DocumentButton';
import { RequestFoot } from './RequestCard';
import { RequestSummary, useRequestDates } from './RequestSummary';
import { ReviewButtons } from './ReviewButtons';

interface Props {
  request: HoursRequest;
  reviewing: Reviewing;
  selected?: boolean;
  onSelect?: (selected: boolean) => void;
}

export function ApprovalCard({ request, reviewing, selected, onSelect }: Props) {
  const t = useTexts(approvalTexts);
  const type = useTexts(requestTexts)(`type.${request.type}`);
  const dates = useRequestDates(request);
  const about = `${request.employeeName}, ${dates}`;
  return (
    <Card selected={selected}>
      <Row gap={12}>
        <Avatar name={request.employeeName} />
        <Stack fill gap={0}>
          <Text variant="titleMedium">{request.employeeName}</Text>
          <Text>
            {type} · {dates}
          </Text>
        </Stack>
        {onSelect && (
          <Checkbox
            labelHidden
            label={t('select', { request: about })}
            value={selected}
            onChange={onSelect}
          />
        )}
      </Row>
      <RequestSummary request={request} />
      <DocumentButton request={request} />
      <ApprovalPreview request={request} refusal={reviewing.refusals[request.id]} />
      <RequestFoot request={request}>
        <ReviewButtons ids={[request.id]} reviewing={reviewing} about={about} />
      </RequestFoot>
    </Card>
  );
}
