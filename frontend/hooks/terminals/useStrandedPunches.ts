import { reportStopped } from '@prumo/core/contracts/terminals/device';
import { MINUTE_MS, SECOND_MS } from '@prumo/core/time/units';
import { skipToken, useQuery } from '@tanstack/react-query';
import { call } from '../../services/api/client';
import { deviceDatabase } from '../../services/storage/device-database';
import { describeQueue } from '../../services/terminals/queue-report';
import { ownerKeyOf, useSession } from '../../stores/session';

/** How many punches a revoked terminal still holds. The server is told, for the admin to see. */
export function useStrandedPunches(): number | undefined {
  const terminal = useSession(({ revokedTerminal }) => revokedTerminal);
  const { data: queue } = useQuery({
    queryKey: ['stranded-punches'],
    queryFn: terminal
      ? async () => describeQueue(await deviceDatabase(), ownerKeyOf(terminal))
      : skipToken,
    // A punch that was under way is stored a moment after the session ends.
    refetchInterval: 2 * SECOND_MS,
  });
  const body = terminal && queue && { ...queue, terminalId: terminal.terminalId };
  useQuery({
    queryKey: [reportStopped.path, body],
    queryFn: body ? () => call(reportStopped, { body }).then(() => null) : skipToken,
    refetchInterval: ({ state }) => (state.error ? MINUTE_MS : false),
  });
  return queue?.queueLength;
}
