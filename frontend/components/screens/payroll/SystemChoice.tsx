import fileCog from '@iconify-icons/mdi/file-cog-outline';
import fileDocument from '@iconify-icons/mdi/file-document-outline';
import type { PresetId } from '@prumo/core/rules/payroll/presets';
import type { ReactNode } from 'react';
import type { PayrollSetup } from '../../../hooks/payroll/usePayrollSetup';
import { useMember } from '../../../hooks/useMember';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { payrollTexts } from '../../../locales/payroll/payroll';
import { OptionCards } from '../../choices/OptionCards';
import { Segments } from '../../choices/Segments';
import { Button } from '../../common/Button';

/** Each is named by the preset of its usual edition. */
export const systems = ['dominio', 'totvs-rm', 'sage'] as const;

const editions: Record<(typeof systems)[number], PresetId[]> = {
  dominio: ['dominio', 'dominio-43'],
  'totvs-rm': ['totvs-rm'],
  sage: ['sage', 'sage-50'],
};

type Props = PayrollSetup & { children: ReactNode };

export function SystemChoice({ layoutId, ownLayouts, chooseLayout, children }: Props) {
  const t = useTexts(payrollTexts);
  const screens = useScreens();
  const system = systems.find((each) => editions[each].some((id) => id === layoutId));
  return (
    <>
      <OptionCards
        label={t('system')}
        hint={system && t('published')}
        value={system ?? layoutId}
        onChange={(id) => id !== system && chooseLayout(id)}
        options={[
          ...systems.map((value) => ({
            value,
            label: t(`system.${value}`),
            description: t(`about.${value}`),
            icon: fileDocument,
          })),
          ...ownLayouts.map(({ id, name }) => ({
            value: id,
            label: name,
            description: t('ownLayout'),
            icon: fileCog,
          })),
        ]}
      />
      {system && editions[system].length > 1 && (
        <Segments
          showLabel
          label={t('edition')}
          value={layoutId}
          onChange={chooseLayout}
          options={editions[system].map((value) => ({ value, label: t(`edition.${value}`) }))}
        />
      )}
      {children}
      {useMember().can('setup:write') && (
        <Button
          mode="text"
          icon={fileCog}
          label={t('ownLayouts')}
          onPress={() => screens.navigate('PayrollLayouts')}
          style={{ alignSelf: 'flex-start', marginBottom: -8 }}
        />
      )}
    </>
  );
}
