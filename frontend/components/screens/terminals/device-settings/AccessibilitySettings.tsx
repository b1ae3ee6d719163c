import { languages } from '@prumo/core/contracts/language';
import { textSizes } from '../../../../constants/terminal-theme';
import { useSpeech } from '../../../../hooks/terminals/useSpeech';
import { useTexts } from '../../../../hooks/useTexts';
import { profileTexts } from '../../../../locales/auth/profile';
import { terminalSettingsTexts } from '../../../../locales/terminals/device-settings';
import { usePreferences } from '../../../../stores/preferences';
import { useTerminalSettings } from '../../../../stores/terminal-settings';
import { Segments } from '../../../choices/Segments';
import { Switch } from '../../../choices/Toggles';
import { FormSection } from '../../../layouts/FormSection';

export function AccessibilitySettings() {
  const t = useTexts(terminalSettingsTexts);
  const profile = useTexts(profileTexts);
  const say = useSpeech();
  const settings = useTerminalSettings();
  const preferences = usePreferences();

  function switchVoice(voice: boolean) {
    useTerminalSettings.setState({ voice });
    if (voice) say(t('voiceOn'));
  }

  return (
    <FormSection legend={t('accessibility')}>
      <Switch
        label={t('voice')}
        hint={t('voiceHint')}
        value={settings.voice}
        onChange={switchVoice}
      />
      <Switch
        label={t('highContrast')}
        hint={t('highContrastHint')}
        value={settings.highContrast}
        onChange={(highContrast) => useTerminalSettings.setState({ highContrast })}
      />
      <Segments
        showLabel
        label={t('textSize')}
        value={settings.textSize}
        onChange={(textSize) => useTerminalSettings.setState({ textSize })}
        options={textSizes.map((value) => ({ value, label: t(`textSize.${value}`) }))}
      />
      <Segments
        showLabel
        label={profile('language')}
        value={preferences.language}
        onChange={(language) => usePreferences.setState({ language })}
        options={languages.map((value) => ({ value, label: profile(`language.${value}`) }))}
      />
    </FormSection>
  );
}
