import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockScreen } from './LockScreen';
import { useAppLock } from '../../hooks/useAppLock';

/** Covers children while the app is locked. They stay mounted, so unsaved input survives. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const { isLocked, requestUnlock } = useAppLock();
  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isLocked && <LockScreen onUnlock={requestUnlock} />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
