import type { Topic } from '@hardhat-ready/content';
import { useNavigation } from '@react-navigation/native';
import { isUnlocked } from '@/domain/entitlement';
import { useIsPremium } from './useIsPremium';
import { useOpenPaywall } from './useOpenPaywall';

/** The returned function opens Practice setup for `topic`, through the Paywall when it is locked. */
export function useOpenTopic(): (topic: Topic) => void {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const openPaywall = useOpenPaywall();
  return (topic) => {
    const params = { topicId: topic.id };
    if (isUnlocked(topic, isPremium)) navigation.navigate('PracticeSetup', params);
    else openPaywall({ name: 'PracticeSetup', params });
  };
}
