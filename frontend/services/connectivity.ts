import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { create } from 'zustand';

/** `online` means that there is a network, not that the server answers. */
export const useConnectivity = create(() => ({ online: true, network: '', foreground: true }));

export function watchConnectivity(): void {
  const note = ({ isConnected, type, isInternetReachable }: NetworkState) =>
    useConnectivity.setState({
      online: isConnected !== false,
      network: [type, isInternetReachable].join(),
    });
  void getNetworkStateAsync().then(note);
  addNetworkStateListener(note);
  AppState.addEventListener('change', (state) =>
    useConnectivity.setState({ foreground: state === 'active' }),
  );
}

/**
 * Calls back when the app comes to the front, or the network returns or changes: a phone goes from a
 * dead Wi-Fi to mobile data without ever being offline. Returns the way to stop.
 */
export const onReconnect = (listener: () => void) =>
  useConnectivity.subscribe((now, before) => {
    const connected = now.online && (!before.online || now.network !== before.network);
    if (connected || (now.foreground && !before.foreground)) listener();
  });
