import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { Unreachable } from '../../services/api/errors';
import { Loaded } from './States';

/**
 * A component whose code a browser fetches on first use. Unlike `React.lazy`, it does not remember
 * a failure, so it recovers when the network returns.
 */
export function onDemand<Module, Name extends keyof Module & string>(
  load: () => Promise<Module>,
  name: Name,
  /** For a part that the page can do without: until it has come, nothing is shown. */
  { isExtra = false } = {},
) {
  type Props = Module[Name] extends ComponentType<infer Own> ? Own & object : never;
  const queryFn = () =>
    load().then(
      (module) => ({ Part: module[name] as ComponentType<Props> }),
      (cause: unknown) => Promise.reject(new Unreachable(`Could not load ${name}`, { cause })),
    );
  return function OnDemand(props: Props) {
    const query = useQuery({
      queryKey: ['code', name],
      queryFn,
      staleTime: 'static',
      gcTime: Infinity,
    });
    if (isExtra && !query.data) return null;
    return <Loaded query={query}>{({ Part }) => <Part {...props} />}</Loaded>;
  };
}
