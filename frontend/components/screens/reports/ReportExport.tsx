import { exportAfdExtract } from '@prumo/core/contracts/inspection/inspection';
import { exportReport, type Report } from '@prumo/core/contracts/reports/reports';
import { useState } from 'react';
import { useDownload } from '../../../hooks/api/useDownload';
import { useScreens } from '../../../hooks/useScreens';
import { ExportDialog, tableFormats } from '../../reports/ExportDialog';

const formats = [...tableFormats, 'afd', 'payroll'] as const;

interface Props {
  report: Report;
  teamId: string | undefined;
  onClose: () => void;
}

export function ReportExport({ report: { kind, month, from, to }, teamId, onClose }: Props) {
  const screens = useScreens();
  const [format, setFormat] = useState<(typeof formats)[number]>('xlsx');
  const table = useDownload(exportReport, { showsError: true });
  const extract = useDownload(exportAfdExtract, { showsError: true });

  function onExport() {
    if (format === 'afd') return extract.start({ query: { from, to, teamId } });
    if (format !== 'payroll')
      return table.start({ params: { kind }, query: { month, teamId, format } });
    onClose();
    screens.navigate('Payroll', { month, teamId });
  }

  return (
    <ExportDialog
      formats={formats}
      format={format}
      onChoose={setFormat}
      download={format === 'afd' ? extract : table}
      onExport={onExport}
      onClose={onClose}
    />
  );
}
