import barcode from '@iconify-icons/mdi/barcode';
import upload from '@iconify-icons/mdi/tray-arrow-up';
import type { HardwareClock } from '@prumo/core/contracts/clocks/clocks';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { clockTexts } from '../../../locales/clocks/clocks';
import { Fact } from '../../common/Fact';

export function ClockFacts({ clock: { serial, readUntil } }: { clock: HardwareClock }) {
  const t = useTexts(clockTexts);
  const format = useFormat();
  return (
    <>
      <Fact icon={barcode} text={serial} />
      {readUntil ? (
        <Fact icon={upload} text={t('readUntil', { at: format.dateTime(readUntil) })} />
      ) : (
        <Fact icon={upload} tone="warning" text={t('neverRead')} />
      )}
    </>
  );
}
