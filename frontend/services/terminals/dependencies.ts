import type { Answer, CallInput, Endpoint } from '@prumo/core/contracts/endpoint';
import type { Clock } from '@prumo/core/time/units';
import type { Stamp } from '../clock/corrected-clock';
import type { Outbox } from '../outbox/outbox';
import type { DeviceDatabase } from '../storage/database';
import type { KeyVault } from './people/badge-key';

/** What a terminal needs from the device that it runs on. */
export interface TerminalDependencies {
  database: DeviceDatabase;
  owner: string;
  outbox: Outbox;
  keyVault: KeyVault;
  clock: Clock & { stamp(): Promise<Stamp> };
  call: <E extends Endpoint>(endpoint: E, input: CallInput<E>) => Promise<Answer<E>>;
  newId: () => string;
}
