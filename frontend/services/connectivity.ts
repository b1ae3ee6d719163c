import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { create } from 'zustand';

/** `online` means that there is a network, not that the server answers. */
export const useConnectivity = create(() => ({ online: true, foreground: true }));

export function watchConnectivity(): void {
  const note = ({ isConnected }: NetworkState) =>
    useConnectivity.setState({ online: isConnected !== false });
  void getNetworkStateAsync().then(note);
  addNetworkStateListener(note);
  AppState.addEventListener('change', (state) =>
    useConnectivity.setState({ foreground: state === 'active' }),
  );
}

/** Calls back when the network returns or the app comes to the front. Returns the way to stop. */
export const onReconnect = (listener: () => void) =>
  useConnectivity.subscribe((now, before) => {
    if ((now.online && !before.online) || (now.foreground && !before.foreground)) listener();
  });
