import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import cloudOff from '@iconify-icons/mdi/cloud-off-outline';
import lock from '@iconify-icons/mdi/lock-outline';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { Tone } from '../../constants/theme';
import { useHasWaited } from '../../hooks/time/useHasWaited';
import { useGoToStart } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { ApiRefusal, isFinalRefusal, Unreachable } from '../../services/api/errors';
import { explainError } from '../../services/api/explain-error';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import type { Glyph } from '../common/Icon';
import { Heading, Text } from '../common/Text';
import { Row, Stack } from './Stack';

interface PageMessageProps {
  icon: Glyph;
  title: string;
  text?: string;
  tone?: Tone;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export const PageMessage = ({ icon, title, text, tone, children }: PageMessageProps) => (
  <Stack
    align="center"
    style={{ alignSelf: 'center', maxWidth: 440, paddingVertical: 40, paddingHorizontal: 16 }}
  >
    <Avatar icon={icon} tone={tone} size={72} />
    <Heading center>{title}</Heading>
    {text ? (
      <Text center tone="neutral">
        {text}
      </Text>
    ) : null}
    {children ? (
      <Row wrap justify="center">
        {children}
      </Row>
    ) : null}
  </Stack>
);

/** Most waits are shorter, and a spinner that only flashes would lengthen them. */
const SPINNER_AFTER_MS = 300;

export function Loading() {
  const t = useTexts(commonTexts);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={{ height: 36, margin: 48 }}
    >
      {useHasWaited(SPINNER_AFTER_MS) && <ActivityIndicator aria-hidden size={36} />}
    </View>
  );
}

export function GoHomeButton() {
  return <Button mode="tonal" label={useTexts(commonTexts)('goHome')} onPress={useGoToStart()} />;
}

export function AccessDenied() {
  const t = useTexts(commonTexts);
  return (
    <PageMessage icon={lock} tone="danger" title={t('deniedTitle')} text={t('denied')}>
      <GoHomeButton />
    </PageMessage>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const t = useTexts(commonTexts);
  if (error instanceof ApiRefusal && error.code === 'access_denied') return <AccessDenied />;
  const look =
    error instanceof Unreachable
      ? ({ icon: cloudOff, tone: 'neutral', title: t('offlineTitle') } as const)
      : ({ icon: alertCircle, tone: 'danger', title: t('failedTitle') } as const);
  return (
    <PageMessage {...look} text={explainError(error)}>
      {isFinalRefusal(error) ? (
        <GoHomeButton />
      ) : (
        <Button mode="tonal" label={t('retry')} onPress={onRetry} />
      )}
    </PageMessage>
  );
}

export interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/**
 * A query's loading, offline, denied and error states. What was already loaded stays in view while
 * the network is away.
 */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}) {
  const { data, error, refetch } = query;
  if (data !== undefined && !isFinalRefusal(error)) return children(data);
  return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
}
