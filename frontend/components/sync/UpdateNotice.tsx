import update from '@iconify-icons/mdi/update';
import { View, type ViewStyle } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useTexts } from '../../hooks/useTexts';
import { syncTexts } from '../../locales/punches/sync';
import { useServerState } from '../../services/api/server-state';
import { loadNewVersion } from '../../services/offline-app/load-new-version';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

/** Asks for an update when the server follows newer rules than this app knows. */
export function UpdateNotice({ style }: { style?: ViewStyle }) {
  const t = useTexts(syncTexts);
  const { run, busy } = useAction(async () => await loadNewVersion?.());
  if (!useServerState(({ isNewer }) => isNewer)) return null;
  return (
    <View style={style}>
      <Callout
        tone="warning"
        icon={update}
        title={t('update')}
        text={t(loadNewVersion ? 'update.inBrowser' : 'update.fromStore')}
      >
        {loadNewVersion && (
          <Button mode="outlined" label={t('update.now')} busy={busy} onPress={run} />
        )}
      </Callout>
    </View>
  );
}
