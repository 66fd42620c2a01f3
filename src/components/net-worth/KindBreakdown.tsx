import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KindRow } from './KindRow';
import { RADIUS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { calculateKindShares, type KindTotal } from '../../domain/netWorth';
import { isLiabilityKind } from '../../domain/records';
import { ACCOUNT_KIND_APPEARANCE } from '../ui/recordAppearance';
import { Section } from '../ui/Section';

/** The asset kinds under a bar of their shares, then the liability kinds. */
export function KindBreakdown({ byKind }: { byKind: KindTotal[] }): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const assets = calculateKindShares(byKind.filter(({ kind }) => !isLiabilityKind(kind)));
  const liabilities = calculateKindShares(byKind.filter(({ kind }) => isLiabilityKind(kind)));
  const segments = assets.filter(({ share }) => share > 0);
  return (
    <Section title={t('netWorth.kinds.title')}>
      {segments.length > 0 && (
        <View aria-hidden style={styles.bar}>
          {segments.map(({ kindTotal: { kind }, share }) => {
            const backgroundColor = colors[ACCOUNT_KIND_APPEARANCE[kind].color];
            return (
              <View
                key={kind}
                style={[styles.segment, { flexGrow: share * 100, backgroundColor }]}
              />
            );
          })}
        </View>
      )}
      {[...assets, ...liabilities].map(({ kindTotal, share }) => (
        <KindRow key={kindTotal.kind} kindTotal={kindTotal} share={share} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 3,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
  },
  segment: { flexBasis: 4, borderRadius: RADIUS.pill },
});
