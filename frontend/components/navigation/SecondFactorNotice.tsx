import shieldLock from '@iconify-icons/mdi/shield-lock-outline';
import { useRoute } from '@react-navigation/native';
import { View, type ViewStyle } from 'react-native';
import { useMember } from '../../hooks/useMember';
import { useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { navigationTexts } from '../../locales/navigation';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

/** Tells an admin why they have only an employee's screens, and leads to the cure. */
export function SecondFactorNotice({ style }: { style?: ViewStyle }) {
  const t = useTexts(navigationTexts);
  const screens = useScreens();
  const isInTheWay = ['Profile', 'Punch'].includes(useRoute().name);
  if (!useMember().needsSecondFactor || isInTheWay) return null;
  return (
    <View style={style}>
      <Callout
        tone="warning"
        icon={shieldLock}
        title={t('secondFactor')}
        text={t('secondFactor.why')}
      >
        <Button label={t('secondFactor.action')} onPress={() => screens.navigate('Profile')} />
      </Callout>
    </View>
  );
}
