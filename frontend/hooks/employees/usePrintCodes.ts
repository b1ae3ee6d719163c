import { printActivationCodes } from '@prumo/core/contracts/activation/activation';
import { handOverFile } from '../../services/files/local-files';
import { useRefreshAll } from '../api/useApi';
import { useDownload } from '../api/useDownload';

/** Printing also issues the codes, which changes how each person is listed. */
export function usePrintCodes() {
  const refreshAll = useRefreshAll();
  return useDownload(printActivationCodes, {
    handOver: (file) => handOverFile(file).finally(refreshAll),
  });
}
