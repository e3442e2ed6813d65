import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import { useIsCovered } from '../../stores/lock/lockStore';
import { LockScreen } from './LockScreen';

/** The children stay mounted under the lock, so that nothing half typed is lost. */
export function AppLock({ children }: { children: ReactNode }) {
  const covered = useIsCovered();
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={covered}
        pointerEvents={covered ? 'none' : 'auto'}
        style={layout.fill}
      >
        {children}
      </View>
      {covered && <LockScreen />}
    </>
  );
}
