import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientFill } from './GradientFill';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';

const SHEET_RADIUS = 28;

interface BrandScreenProps {
  /** Lies on the gradient. */
  header: ReactNode;
  /** The part that takes the spare height. */
  growingPart: 'header' | 'sheet';
  children: ReactNode;
}

/** The indigo brand header under a sheet: Welcome and sign-in. */
export function BrandScreen({ header, growingPart, children }: BrandScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const circleFill = { backgroundColor: colors.gradientCircle };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.surface }]}
    >
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View
          style={[
            styles.header,
            growingPart === 'header' && styles.grow,
            { paddingTop: insets.top + SPACING.md, backgroundColor: colors.brand },
          ]}
        >
          <GradientFill gradient="brand" />
          <View style={[styles.circle, styles.topCircle, circleFill]} />
          <View style={[styles.circle, styles.bottomCircle, circleFill]} />
          <View>{header}</View>
        </View>
        <View
          style={[
            styles.sheet,
            growingPart === 'sheet' && styles.grow,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.xxl },
          ]}
        >
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  grow: { flexGrow: 1 },
  header: {
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: SPACING.xl,
    paddingBottom: SHEET_RADIUS + SPACING.xxl,
  },
  circle: { position: 'absolute', borderRadius: RADIUS.pill },
  topCircle: { width: 320, height: 320, top: -110, right: -110 },
  bottomCircle: { width: 220, height: 220, bottom: -50, left: -80 },
  sheet: {
    gap: SPACING.lg,
    marginTop: -SHEET_RADIUS,
    paddingHorizontal: SPACING.xl,
    paddingTop: SHEET_RADIUS,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
  },
});
