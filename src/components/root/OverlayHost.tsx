import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useDialog } from '../../stores/dialog';
import { useOpenSheets } from '../../stores/sheets';
import { DialogHost } from '../ui/DialogHost';
import { ToastHost } from '../ui/ToastHost';

/** Stacks the screens, sheets, toast and dialog, and hides covered layers from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const isDialogOpen = useDialog(({ dialog }) => dialog !== null);
  const isSheetOpen = useOpenSheets(({ ids }) => ids.length > 0);
  // A flattened view becomes a native one when aria-hidden turns on, which would reparent the stack.
  return (
    <>
      <View aria-hidden={isDialogOpen} collapsable={false} style={styles.fill}>
        <Portal.Host>
          <View aria-hidden={isSheetOpen} collapsable={false} style={styles.fill}>
            {children}
          </View>
        </Portal.Host>
        <ToastHost />
      </View>
      <DialogHost />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
