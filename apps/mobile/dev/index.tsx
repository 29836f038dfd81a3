import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';
import { App } from '@/App';
import './browser/preview.css';
import { createDevServices } from './createDevServices';
import { createDevSettingsStore, persistDevSettings, type DevEnvironment } from './devSettings';
import { DeveloperMenu } from './menu/DeveloperMenu';

async function createEnvironment(): Promise<DevEnvironment> {
  const devSettings = createDevSettingsStore();
  await persistDevSettings(devSettings);
  return { devSettings, services: createDevServices(devSettings) };
}

function DevApp(): ReactElement | null {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null);
  useEffect(() => void createEnvironment().then(setEnvironment), []);
  if (!environment) return null;
  return (
    <App services={environment.services}>
      <DeveloperMenu devSettings={environment.devSettings} />
    </App>
  );
}

registerRootComponent(DevApp);
