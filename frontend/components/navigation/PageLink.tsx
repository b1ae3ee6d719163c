import { CommonActions } from '@react-navigation/native';
import { screenIcons, type MenuScreen } from '../../constants/screen-icons';
import { useMember } from '../../hooks/useMember';
import { useScreens, type ScreenName } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { screenTitles } from '../../locales/screen-titles';
import { Button } from '../common/Button';
import type { Glyph } from '../common/Icon';
import { leftOutOfMenu } from './small-firm';

interface Props<Name extends ScreenName> {
  to: Name;
  params?: ScreenParams[Name];
  icon: Glyph;
  /** The page's title, unless given. */
  label?: string;
}

/** The way from a page to a related one. */
export function PageLink<Name extends ScreenName>({ to, params, icon, label }: Props<Name>) {
  const titleOf = useTexts(screenTitles);
  const screens = useScreens();
  return (
    <Button
      mode="text"
      icon={icon}
      label={label ?? titleOf(to)}
      onPress={() => screens.dispatch(CommonActions.navigate(to, params))}
    />
  );
}

/** Shown only to someone whose menu leaves that page out. */
export function SmallFirmLink({ to }: { to: MenuScreen }) {
  return leftOutOfMenu(useMember())[to] && <PageLink to={to} icon={screenIcons[to]} />;
}
