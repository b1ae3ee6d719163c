import { extname } from 'node:path';

/** A thread runs as the module that starts it does: bundled beside it in a release, otherwise from source. */
export function threadBeside(moduleUrl: string, name: string) {
  const extension = extname(moduleUrl);
  return {
    filename: new URL(`./${name}${extension}`, moduleUrl).href,
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : undefined,
  };
}
