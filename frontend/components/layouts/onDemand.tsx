import { queryOptions, useQuery } from '@tanstack/react-query';
import { createElement, type ComponentType } from 'react';
import { Unreachable } from '../../services/api/errors';
import { Loaded } from './States';

/**
 * Gives the components of a file that a browser fetches on first use. Unlike `React.lazy`, it does
 * not remember a failure, so it recovers when the network returns.
 */
export function onDemand<Module>(file: string, load: () => Promise<Module>) {
  const code = queryOptions({
    queryKey: ['code', file],
    queryFn: () =>
      load().catch((cause: unknown) =>
        Promise.reject(new Unreachable(`Could not load the ${file}`, { cause })),
      ),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });
  return <Name extends keyof Module>(
    name: Name,
    /** For a part that the page can do without: until it has come, nothing is shown. */
    { isExtra = false } = {},
  ) => {
    type Props = Module[Name] extends ComponentType<infer Own> ? Own & object : never;
    return function OnDemand(props: Props) {
      const query = useQuery(code);
      if (isExtra && !query.data) return null;
      return (
        <Loaded<Module> query={query}>
          {(module) => createElement(module[name] as ComponentType<Props>, props)}
        </Loaded>
      );
    };
  };
}
