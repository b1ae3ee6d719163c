import type { Period } from '@prumo/core/contracts/closing/periods';
import { screenIcons } from '../../../constants/screen-icons';
import { useParams, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { closingTexts } from '../../../locales/closing/closing';
import { Button } from '../../common/Button';

/** Opens the treatment grid on the period's dates and team. */
export function TreatButton({ period: { from, to } }: { period: Period }) {
  const screens = useScreens();
  const { teamId } = useParams<'Closing'>();
  return (
    <Button
      mode="tonal"
      icon={screenIcons.Treatment}
      label={useTexts(closingTexts)('treat')}
      onPress={() => screens.navigate('Treatment', { from, to, teamId })}
    />
  );
}
