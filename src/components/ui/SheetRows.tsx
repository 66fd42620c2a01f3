import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';

/** Lets rows, which pad themselves, span a sheet's full width. */
export function SheetRows({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.lg } });
