import { getCompliance } from '@prumo/core/contracts/inspection/compliance';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useMember } from '../../../hooks/useMember';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { inspectionTexts } from '../../../locales/inspection/inspection';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';

/** Says, before anything is handed to an inspector, what the files will lack. */
export function GapsNotice() {
  const t = useTexts(inspectionTexts);
  const screens = useScreens();
  const { can } = useMember();
  const gaps = useApiQuery(getCompliance, {}).data?.gaps;
  return (
    <Callout tone="warning" text={gaps?.map((gap) => t(`gap.${gap}`)).join(' ')}>
      {can('exports:company') && (
        <Button
          mode="outlined"
          tone="warning"
          label={t('seeGaps')}
          onPress={() => screens.navigate('Compliance')}
        />
      )}
    </Callout>
  );
}
