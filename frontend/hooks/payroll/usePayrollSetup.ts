import { changePayrollSettings, getPayrollSettings } from '@prumo/core/contracts/payroll/payroll';
import { payrollLayoutEndpoints } from '@prumo/core/contracts/payroll/layouts';
import { isPresetId, presetIds, presets } from '@prumo/core/rules/payroll/presets';
import { useState } from 'react';
import { useApiMutation, useApiQuery } from '../api/useApi';
import { useAction } from '../useAction';
import { useMember } from '../useMember';

/** The company's codes and layouts, and the chosen one. An admin's choice is kept for everyone. */
export function usePayrollSetup() {
  const { can } = useMember();
  const settings = useApiQuery(getPayrollSettings, {});
  const layouts = useApiQuery(payrollLayoutEndpoints.list, { query: { active: true, limit: 500 } });
  const save = useAction(useApiMutation(changePayrollSettings).mutateAsync);
  const [picked, setPicked] = useState<string>();

  const wanted = picked ?? settings.data?.layout ?? '';
  const own = layouts.data?.items.find(({ id }) => id === wanted);
  const presetId = isPresetId(wanted) ? wanted : presetIds[0];
  return {
    error: settings.error ?? layouts.error,
    refetch: () => Promise.all([settings.refetch(), layouts.refetch()]),
    data: settings.data &&
      layouts.data && {
        settings: settings.data,
        ownLayouts: layouts.data.items,
        layoutId: own?.id ?? presetId,
        /** Chosen on this screen, so it may not be the company's usual one. */
        isPicked: picked !== undefined,
        layout: own?.definition ?? presets[presetId],
        chooseLayout: (layout: string) => {
          setPicked(layout);
          if (can('setup:write')) save.run({ body: { layout } });
        },
      },
  };
}

export type PayrollSetup = NonNullable<ReturnType<typeof usePayrollSetup>['data']>;
