import check from '@iconify-icons/mdi/check';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import type { BreachSummary } from '@prumo/core/contracts/reports/breaches';
import { breachKinds, breachNames, type BreachKind } from '@prumo/core/rules/reports/breaches';
import { radii, TOUCH_TARGET } from '../../../../constants/theme';
import { useTexts } from '../../../../hooks/useTexts';
import { breachTexts } from '../../../../locales/reports/breaches';
import { useLanguage } from '../../../../stores/preferences';
import { Card } from '../../../common/Card';
import { Icon } from '../../../common/Icon';
import { Tag } from '../../../common/Tag';
import { Text } from '../../../common/Text';
import { Touchable } from '../../../common/Touchable';
import { Row, Stack } from '../../../layouts/Stack';

interface Props {
  team: BreachSummary['teams'][number];
  onOpen: (kind: BreachKind) => void;
}

export function TeamBreaches({ team: { teamName, total, counts }, onOpen }: Props) {
  const t = useTexts(breachTexts);
  const language = useLanguage();
  return (
    <Card stripe={total > 0 ? 'warning' : 'success'} style={{ flexGrow: 1, gap: 0, padding: 8 }}>
      <Row wrap justify="space-between" style={{ padding: 8 }}>
        <Text variant="titleMedium">{teamName}</Text>
        {total > 0 ? (
          <Tag tone="warning" label={t('cases', { count: total })} />
        ) : (
          <Tag tone="success" icon={check} label={t('clean')} />
        )}
      </Row>
      {breachKinds
        .filter((kind) => counts[kind] > 0)
        .map((kind) => (
          <Touchable
            key={kind}
            aria-label={`${breachNames[kind][language]} ${counts[kind]}, ${teamName}`}
            onPress={() => onOpen(kind)}
            style={{ borderRadius: radii.field }}
          >
            <Row style={{ minHeight: TOUCH_TARGET, paddingLeft: 8 }}>
              <Stack fill>
                <Text>{breachNames[kind][language]}</Text>
              </Stack>
              <Text variant="titleMedium">{counts[kind]}</Text>
              <Icon icon={chevronRight} />
            </Row>
          </Touchable>
        ))}
    </Card>
  );
}
