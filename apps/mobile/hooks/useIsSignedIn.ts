import { useStoreState } from './useStoreState';

export function useIsSignedIn(): boolean {
  return useStoreState('account', (state) => state.email !== null);
}
