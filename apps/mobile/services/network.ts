import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export interface NetworkMonitor {
  /** Reads the state afresh. A request can still fail when this resolves to true. */
  isOnline(): Promise<boolean>;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceNetworkMonitor: NetworkMonitor = {
  async isOnline() {
    const state = await getNetworkStateAsync();
    return state.isConnected !== false;
  },
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
