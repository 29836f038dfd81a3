import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { DevControls } from '../devControls';
import type { FakeBillingResult } from '../devSettings';
import { MenuSection } from './MenuSection';

const RESULTS: FakeBillingResult[] = [
  'success',
  'cancelled',
  'expired',
  'refused',
  'slow',
  'unavailable',
];

export function BillingSection({ controls }: { controls: DevControls }): ReactElement {
  const { devSettings, setEntitlement } = controls;
  const billingResult = useStore(devSettings, (state) => state.billingResult);
  return (
    <>
      <MenuSection
        title="Set the entitlement"
        actions={{
          Free: () => setEntitlement('none'),
          Monthly: () => setEntitlement('monthly'),
          Lifetime: () => setEntitlement('lifetime'),
          Expired: () => setEntitlement('expired'),
        }}
      />
      <MenuSection title="Fake billing result">
        <ChipGroup
          label="Fake billing result"
          choices={RESULTS.map((value) => ({ value, title: value }))}
          selectedValue={billingResult}
          onSelect={(value) => devSettings.setState({ billingResult: value })}
        />
      </MenuSection>
    </>
  );
}
