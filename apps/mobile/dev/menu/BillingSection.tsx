import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { DevControls } from '../devControls';
import type { DevSettings, FakeBillingResult } from '../devSettings';
import { MenuSection } from './MenuSection';

const BACKENDS = [
  { value: 'server', title: 'Real server' },
  { value: 'fake', title: 'Fake' },
] as const;

const RESULTS: FakeBillingResult[] = [
  'success',
  'cancelled',
  'expired',
  'refused',
  'slow',
  'unavailable',
];

export function BillingSection({ controls }: { controls: DevControls }): ReactElement {
  const { devSettings, stores, setEntitlement } = controls;
  const { billingBackend, billingResult } = useStore(devSettings);

  function selectBackend(backend: DevSettings['billingBackend']): void {
    devSettings.setState({ billingBackend: backend });
    stores.entitlement.getState().clear();
    void stores.entitlement.getState().refresh();
  }

  return (
    <>
      <MenuSection title="Accounts and billing">
        <ChipGroup
          label="Accounts and billing"
          choices={BACKENDS}
          selectedValue={billingBackend}
          onSelect={selectBackend}
        />
      </MenuSection>
      <MenuSection
        title="Use the fake, with this entitlement"
        actions={{
          Free: () => setEntitlement('none'),
          Monthly: () => setEntitlement('monthly'),
          Lifetime: () => setEntitlement('lifetime'),
          Expired: () => setEntitlement('expired'),
        }}
      />
      {billingBackend === 'fake' && (
        <MenuSection title="Fake billing result">
          <ChipGroup
            label="Fake billing result"
            choices={RESULTS.map((value) => ({ value, title: value }))}
            selectedValue={billingResult}
            onSelect={(value) => devSettings.setState({ billingResult: value })}
          />
        </MenuSection>
      )}
    </>
  );
}
