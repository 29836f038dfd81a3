import { useNavigation } from '@react-navigation/native';

export type PaywallDestination = NonNullable<ReactNavigation.RootParamList['Paywall']>['next'];

/** The returned function opens the Paywall, which goes on to `next` once premium is on. */
export function useOpenPaywall(): (next?: PaywallDestination) => void {
  const navigation = useNavigation();
  return (next) => navigation.navigate('Paywall', { next }, { pop: true });
}
