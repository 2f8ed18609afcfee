import {useStore} from 'zustand';

import {ChipGroup, type Option} from '@/components/Chip';
import {Section} from '@/components/Section';

import {devControls, type DevControls} from '../services/devControls';

interface ControlSectionProps<Name extends keyof DevControls> {
  name: Name;
  title: string;
  options: Option<DevControls[Name]>[];
}

function ControlSection<Name extends keyof DevControls>({
  name,
  title,
  options,
}: ControlSectionProps<Name>) {
  const value = useStore(devControls, controls => controls[name]);
  return (
    <Section title={title}>
      <ChipGroup
        label={title}
        options={options}
        value={value}
        onChange={nextValue => devControls.setState({[name]: nextValue})}
      />
    </Section>
  );
}

export function ControlSections() {
  return (
    <>
      <ControlSection
        name="timeZone"
        title="Time zone"
        options={[
          {value: null, label: 'Device'},
          {value: 'America/New_York', label: 'New York'},
          {value: 'Africa/Lagos', label: 'Lagos'},
          {value: 'Asia/Kolkata', label: 'Kolkata'},
          {value: 'Pacific/Auckland', label: 'Auckland'},
        ]}
      />
      <ControlSection
        name="isOffline"
        title="Network"
        options={[
          {value: false, label: 'Online'},
          {value: true, label: 'Offline'},
        ]}
      />
      <ControlSection
        name="notificationPermission"
        title="Notification permission"
        options={[
          {value: 'system', label: 'Device'},
          {value: 'undetermined', label: 'Not asked'},
          {value: 'granted', label: 'Granted'},
          {value: 'denied', label: 'Denied'},
        ]}
      />
      <ControlSection
        name="downloadMode"
        title="Downloads"
        options={[
          {value: 'normal', label: 'Normal'},
          {value: 'slow', label: 'Slow'},
          {value: 'network', label: 'Connection lost'},
          {value: 'stalled', label: 'Stalled'},
          {value: 'corrupt', label: 'Corrupt'},
          {value: 'diskFull', label: 'Disk full'},
        ]}
      />
      <ControlSection
        name="databaseMode"
        title="Database"
        options={[
          {value: 'normal', label: 'Normal'},
          {value: 'readsHang', label: 'Reads hang'},
          {value: 'readsFail', label: 'Reads fail'},
          {value: 'writesFail', label: 'Writes fail'},
        ]}
      />
      <ControlSection
        name="deviceLockResult"
        title="Device lock"
        options={[
          {value: 'system', label: 'Device'},
          {value: 'accepted', label: 'Accepts'},
          {value: 'rejected', label: 'Rejects'},
          {value: 'unavailable', label: 'Not set up'},
        ]}
      />
    </>
  );
}
