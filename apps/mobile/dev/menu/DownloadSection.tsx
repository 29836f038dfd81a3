import {
  DOWNLOAD_FAULT_PATH,
  downloadFaultSchema,
  type DownloadFault,
} from '@hardhat-ready/api-contract/dev';
import { useEffect, useState, type ReactElement } from 'react';
import { ChipGroup, type Choice } from '@/components/ui/ChipGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { getDevServerUrl } from '../createDevServices';
import type { DevControls } from '../devControls';
import { MenuSection } from './MenuSection';

type Fault = Required<DownloadFault>;

const TYPE_CHOICES: Choice<Fault['type']>[] = [
  { value: 'none', title: 'None' },
  { value: 'stall', title: 'Stall' },
  { value: 'drop', title: 'Drop connection' },
  { value: 'corrupt', title: 'Corrupt bytes' },
  { value: 'refuseRange', title: 'Refuse Range' },
];
const PERCENT_CHOICES = [10, 50, 95].map((value) => ({ value, title: `${value}%` }));

/** Sets the fault if `newFault` is given. Resolves to the current one, or null on any failure. */
async function requestFault(serverUrl: string, newFault?: Fault): Promise<Fault | null> {
  try {
    const response = await fetch(serverUrl + DOWNLOAD_FAULT_PATH, {
      method: newFault ? 'PUT' : 'GET',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(newFault),
    });
    return downloadFaultSchema.parse(await response.json());
  } catch {
    return null;
  }
}

export function DownloadSection({ controls }: { controls: DevControls }): ReactElement {
  const serverUrl = getDevServerUrl(controls.devSettings);
  const [fault, setFault] = useState<Fault | null>(null);
  useEffect(() => void requestFault(serverUrl).then(setFault), [serverUrl]);

  function updateFault(changes: Partial<Fault>): void {
    if (fault) void requestFault(serverUrl, { ...fault, ...changes }).then(setFault);
  }

  return (
    <MenuSection
      title="Download fault"
      actions={{ 'Check for content updates': controls.stores.packs.getState().refresh }}
    >
      {fault ? (
        <>
          <ChipGroup
            label="Download fault"
            choices={TYPE_CHOICES}
            selectedValue={fault.type}
            onSelect={(type) => updateFault({ type })}
          />
          <ChipGroup
            label="Fault position"
            choices={PERCENT_CHOICES}
            selectedValue={fault.percent}
            onSelect={(percent) => updateFault({ percent })}
          />
          <SwitchRow
            title="Next download only"
            isOn={fault.isOneShot}
            onChange={(isOneShot) => updateFault({ isOneShot })}
          />
        </>
      ) : (
        <Text variant="caption" color="textSecondary">
          No reply from the dev server at {serverUrl}.
        </Text>
      )}
    </MenuSection>
  );
}
