import { useState } from 'react';
import { createRepeatable, type KeyedWork } from '../../services/api/repeatable';

/** Makes a call safe to send again after a lost reply. `work` hands its `config` to that call. */
export function useRepeatable<Input, Result>(work: KeyedWork<Input, Result>) {
  const [send] = useState(createRepeatable);
  return (input: Input) => send(work, input);
}
