import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import UserCircleIcon from 'react-native-heroicons/outline/UserCircleIcon';
import { ListRow } from '@/components/ui/ListRow';
import { useStoreState } from '@/hooks/useStoreState';
import { RestorePurchasesRow } from '../account/RestorePurchasesRow';
import { usePlanDescription } from '../account/usePlanDescription';

export function AccountRows(): ReactElement {
  const navigation = useNavigation();
  const email = useStoreState('account', (state) => state.email);
  const { state, title, detail } = usePlanDescription();
  return (
    <>
      <ListRow
        icon={UserCircleIcon}
        title={title}
        subtitle={state === 'free' ? (email ?? 'Sign in or see plans') : detail}
        onPress={() => navigation.navigate('Account')}
      />
      <RestorePurchasesRow />
    </>
  );
}
