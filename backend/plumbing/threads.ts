import { extname } from 'node:path';

/** A thread runs as the module that starts it does: bundled beside it in a release, otherwise from source. */
export function threadBeside(moduleUrl: string, name: string, sourceFolder = '.') {
  const extension = extname(moduleUrl);
  const fromSource = extension === '.ts';
  return {
    filename: new URL(`${fromSource ? sourceFolder : '.'}/${name}${extension}`, moduleUrl).href,
    execArgv: fromSource ? ['--import', 'tsx'] : undefined,
  };
}
