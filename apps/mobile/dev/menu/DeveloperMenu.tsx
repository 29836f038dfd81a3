import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import WrenchIcon from 'react-native-heroicons/solid/WrenchIcon';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Touchable } from '@/components/ui/Touchable';
import { useServices, useStores } from '@/contexts/AppContext';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { useStoreState } from '@/hooks/useStoreState';
import { createDevControls, type DevControls } from '../devControls';
import type { DevSettingsStore } from '../devSettings';
import { LONG_HISTORY, TYPICAL_HISTORY } from '../sampleHistory';
import { BillingSection } from './BillingSection';
import { DownloadSection } from './DownloadSection';
import { MenuSection } from './MenuSection';

declare global {
  /** For the debugger's console and the browser flows. It is set once the stores have loaded. */
  var devControls: DevControls | undefined;
}

export function DeveloperMenu({
  devSettings,
}: {
  devSettings: DevSettingsStore;
}): ReactElement | null {
  const services = useServices();
  const stores = useStores();
  const controls = useMemo(
    () => createDevControls(devSettings, services, stores),
    [devSettings, services, stores],
  );
  const { isOffline, isStorageFull, isMenuButtonHidden, clockOffsetMs } = useStore(devSettings);
  const isLoaded = useStoreState('status', (state) => state.loadState === 'ready');
  const now = useStoreState('time', (state) => state.now);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (isLoaded) globalThis.devControls = controls;
  }, [controls, isLoaded]);

  if (isMenuButtonHidden || !isLoaded) return null;
  if (!isOpen) {
    return (
      <Touchable
        label="Developer menu"
        hitSlop={10}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <IconTile icon={WrenchIcon} tone="accent" size={24} />
      </Touchable>
    );
  }
  return (
    <Sheet
      title="Developer menu"
      onClose={() => setIsOpen(false)}
      footer={<Button title="Done" onPress={() => setIsOpen(false)} />}
    >
      <SwitchRow
        title="Offline"
        isOn={isOffline}
        onChange={(isOn) => devSettings.setState({ isOffline: isOn })}
      />
      <SwitchRow
        title="Storage full"
        isOn={isStorageFull}
        onChange={(isOn) => devSettings.setState({ isStorageFull: isOn })}
      />
      <MenuSection
        title={`Clock: ${new Date(now).toLocaleString('en-GB')}`}
        actions={{
          '+46 min': () => controls.moveClock(46 * MINUTE_MS),
          '+1 day': () => controls.moveClock(DAY_MS),
          '+7 days': () => controls.moveClock(7 * DAY_MS),
          'Real time': () => controls.moveClock(-clockOffsetMs),
        }}
      />
      <MenuSection
        title="Replace progress with a sample history"
        actions={{
          'Two weeks': () => controls.loadSampleHistory(TYPICAL_HISTORY),
          'One year': () => controls.loadSampleHistory(LONG_HISTORY),
          Empty: () => stores.replaceProgress([]),
        }}
      />
      <BillingSection controls={controls} />
      <DownloadSection controls={controls} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', left: -4, bottom: 120, opacity: 0.8 },
});
