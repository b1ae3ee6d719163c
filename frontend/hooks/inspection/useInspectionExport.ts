import * as api from '@prumo/core/contracts/inspection/inspection';
import { addMonths, calendarMonth, monthOf } from '@prumo/core/time/calendar';
import type { DateRange, LocalDate } from '@prumo/core/time/units';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDownload } from '../api/useDownload';
import { useCurrentDate } from '../time/useCurrentDate';
import { useMember } from '../useMember';
import { useSchemaForm } from '../useSchemaForm';
import { useProgressId } from './useProgress';

const endpoints = {
  pack: api.exportInspectionPack,
  mirrors: api.exportMirrors,
  afd: api.exportAfdZip,
  aej: api.exportAejZip,
  extract: api.exportAfdExtract,
  afd1510: api.exportAfd1510,
};

type InspectionFile = keyof typeof endpoints;

function usualRanges(today: LocalDate) {
  const monthsAgo = (months: number) => calendarMonth(addMonths(monthOf(today), -months));
  return [
    { name: 'lastMonth', ...monthsAgo(1) },
    { name: 'thisMonth', from: monthsAgo(0).from, to: today },
    { name: 'twelveMonths', from: monthsAgo(12).from, to: monthsAgo(1).to },
  ] as const;
}

export function useInspectionExport() {
  const { can } = useMember();
  const ranges = usualRanges(useCurrentDate());
  const [file, setFile] = useState<InspectionFile>(can('exports:company') ? 'pack' : 'mirrors');
  const download = useDownload(endpoints[file], { showsError: true });
  const progress = useProgressId();
  const choosesPeople = endpoints[file].query === api.peopleQuery;

  const form = useSchemaForm({
    schema: api.peopleQuery,
    defaultValues: { from: ranges[0].from, to: ranges[0].to, teamId: '', employeeId: '' },
    onSubmit({ from, to, teamId, employeeId }) {
      const people = employeeId ? { employeeId } : { teamId };
      const query = { from, to, progressId: progress.renew(), ...(choosesPeople && people) };
      return Promise.resolve(download.start({ query }));
    },
  });

  return {
    form,
    values: useWatch({ control: form.control }),
    ranges,
    setRange: ({ from, to }: DateRange) => form.reset({ ...form.getValues(), from, to }),
    files: (Object.keys(endpoints) as InspectionFile[]).filter((one) => can(endpoints[one].access)),
    file,
    setFile,
    choosesPeople,
    download,
    progressId: progress.id,
  };
}
