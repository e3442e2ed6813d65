import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../src/components/Button';
import { RowGroup } from '../../src/components/Card';
import { Icon } from '../../src/components/Icon';
import { layout } from '../../src/components/layout';
import { ListRow } from '../../src/components/ListRow';
import { SectionHeader } from '../../src/components/SectionHeader';
import { Sheet } from '../../src/components/Sheet';
import { Touchable } from '../../src/components/Touchable';
import { formatDayInFull } from '../../src/domain/day';
import { useApp } from '../../src/stores/appCore';
import { createNowStore, useToday } from '../../src/stores/nowStore';
import { useTheme } from '../../src/theme/useTheme';
import { devServices, notificationStandIn } from '../devServices';
import { loadPractice } from '../practice/loadPractice';
import { BillingControls } from './BillingControls';
import { DictationControls } from './DictationControls';
import { NotificationControls } from './NotificationControls';

export function DeveloperPanel({ relaunch }: { relaunch(): void }) {
  const app = useApp();
  const theme = useTheme();
  const [open, setOpen] = useState(false);

  async function load() {
    await loadPractice(app);
    setOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label="Geliştirici paneli"
        hitSlop={{ right: 8 }}
        onPress={() => setOpen(true)}
        style={[layout.centred, styles.handle, { backgroundColor: theme.tones.violet.background }]}
      >
        <Icon name="construct" ink="violet" size={11} />
      </Touchable>
      {open && (
        <Sheet title="Geliştirici paneli" onClose={() => setOpen(false)}>
          <RowGroup>
            <ListRow
              icon="albums"
              title="Örnek büroyu yükle"
              subtitle="Uydurma dosyalar, taraflar ve oturumlar"
              onPress={load}
            />
            <ListRow
              icon="refresh"
              title="Uygulamayı yeniden başlat"
              subtitle="Saat ayarı korunur"
              onPress={relaunch}
            />
          </RowGroup>
          <ClockControls />
          <BillingControls />
          {notificationStandIn && (
            <NotificationControls standIn={notificationStandIn} closePanel={() => setOpen(false)} />
          )}
          <DictationControls closePanel={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

function ClockControls() {
  const app = useApp();
  const today = useToday();
  const { clock } = devServices;

  function moveClock(move: () => void) {
    move();
    app.store(createNowStore).setState({ now: clock.now() });
  }

  return (
    <>
      <SectionHeader
        title={formatDayInFull(today)}
        action={{ label: 'Bugüne dön', onPress: () => moveClock(() => clock.set(new Date())) }}
      />
      <View style={layout.row}>
        {[1, 7, 31].map((days) => (
          <Button
            key={days}
            variant="tinted"
            label={`+${days} gün`}
            onPress={() => moveClock(() => clock.advanceDays(days))}
            style={layout.fill}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '45%',
    width: 15,
    height: 56,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
  },
});
