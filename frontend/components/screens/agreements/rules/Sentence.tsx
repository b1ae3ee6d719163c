import chevronUp from '@iconify-icons/mdi/chevron-up';
import pencil from '@iconify-icons/mdi/pencil-outline';
import { radii, TOUCH_TARGET } from '../../../../constants/theme';
import { useTexts } from '../../../../hooks/useTexts';
import { ruleTexts } from '../../../../locales/agreements/rules';
import { Icon } from '../../../common/Icon';
import { Text } from '../../../common/Text';
import { Touchable } from '../../../common/Touchable';
import { Row, Stack } from '../../../layouts/Stack';

interface Props {
  text: string;
  /** Only an agreement's rules have one. */
  source?: 'own' | 'inherited' | 'mixed';
  open?: boolean;
  /** Shows or hides its fields. */
  onToggle?: () => void;
}

/** A rule in words, and where it comes from. */
export function Sentence({ text, source, open = false, onToggle }: Props) {
  const t = useTexts(ruleTexts);
  const isInherited = source === 'inherited';
  const content = (
    <Row gap={12} style={{ padding: 6 }}>
      <Stack fill gap={0}>
        <Text variant="bodyLarge" tone={isInherited ? 'neutral' : undefined}>
          {text}
        </Text>
        {source && (
          <Text variant="bodySmall" bold={!isInherited} tone={isInherited ? 'neutral' : 'primary'}>
            {t(`source.${source}`)}
          </Text>
        )}
      </Stack>
      {onToggle && <Icon icon={open ? chevronUp : pencil} tone="primary" size={20} />}
    </Row>
  );
  if (!onToggle) return content;
  return (
    <Touchable
      aria-expanded={open}
      onPress={onToggle}
      style={{ minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radii.field }}
    >
      {content}
    </Touchable>
  );
}
