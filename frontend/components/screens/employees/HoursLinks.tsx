import { screenIcons } from '../../../constants/screen-icons';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { screenTitles } from '../../../locales/screen-titles';
import { Button } from '../../common/Button';

export function HoursLinks({ employeeId, month }: { employeeId: string; month?: string }) {
  const titleOf = useTexts(screenTitles);
  const screens = useScreens();
  return (
    <>
      <Button
        mode="text"
        icon={screenIcons.Mirror}
        label={titleOf('Mirror')}
        onPress={() => screens.navigate('Mirror', { employeeId, month })}
      />
      <Button
        mode="text"
        icon={screenIcons.Bank}
        label={titleOf('Bank')}
        onPress={() => screens.navigate('Bank', { employeeId })}
      />
    </>
  );
}
