import { AppState } from 'react-native';

export interface AppLifecycle {
  /** Returns a function that removes `listener`. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export const deviceLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
