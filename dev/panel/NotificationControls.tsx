import { RowGroup } from '../../src/components/Card';
import { ListRow } from '../../src/components/ListRow';
import { SectionHeader } from '../../src/components/SectionHeader';
import { Segmented } from '../../src/components/Segmented';
import { SwitchRow } from '../../src/components/SwitchRow';
import { useSchedule } from '../../src/stores/reminders/scheduleStore';
import type { MemoryNotifications, NotificationSystem } from '../standIns/memoryNotifications';

const PERMISSIONS = [
  { value: 'unasked', label: 'Sorulmadı' },
  { value: 'granted', label: 'Verildi' },
  { value: 'refused', label: 'Reddedildi' },
] as const;

const LATEST_DELIVERED = 3;

interface NotificationControlsProps {
  standIn: MemoryNotifications;
  closePanel(): void;
}

/** The system settings and the lock screen that a browser lacks. */
export function NotificationControls({ standIn, closePanel }: NotificationControlsProps) {
  const { refresh } = useSchedule();
  const { system } = standIn;

  function change(fields: Partial<NotificationSystem>) {
    Object.assign(system, fields);
    return refresh();
  }

  return (
    <>
      <SectionHeader title="Bildirim izni" />
      <Segmented
        label="Bildirim izni"
        options={PERMISSIONS}
        value={system.permission}
        onChange={(permission) => change({ permission })}
      />
      <RowGroup>
        <SwitchRow
          title="Süre kanalı sistemde kapalı"
          value={system.mutedChannels.length > 0}
          onChange={(muted) => change({ mutedChannels: muted ? ['deadline'] : [] })}
        />
        <SwitchRow
          title="Bildirim kurulamıyor"
          value={system.failsToSchedule}
          onChange={(failsToSchedule) => change({ failsToSchedule })}
        />
        {standIn
          .delivered()
          .slice(-LATEST_DELIVERED)
          .map((notification, index) => (
            <ListRow
              key={index}
              icon="notifications"
              title={notification.title}
              subtitle={notification.body}
              onPress={() => {
                closePanel();
                standIn.tap(notification);
              }}
            />
          ))}
      </RowGroup>
    </>
  );
}
