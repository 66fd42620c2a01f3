import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { useTheme } from '../../contexts/theme';
import { isAmountValid } from '../../domain/drafts';
import type { IndexedDraft } from '../../hooks/useDrafts';
import { useFormatDay } from '../../hooks/useFormatDay';
import { DraftIcon } from '../assistant/DraftIcon';
import { formatDraftAmount } from '../assistant/formatDraftAmount';
import { Card } from '../ui/Card';
import { ListRow, type ListRowProps } from '../ui/ListRow';

/** Read-only rows of what the parser made of a phrase. */
export function DraftPreview({ drafts }: { drafts: IndexedDraft[] }): ReactNode {
  const { t, formatMoney } = useI18n();
  const { colors } = useTheme();
  const { categoryById } = useReferenceData();
  const formatDay = useFormatDay();

  function describeAmount(draft: IndexedDraft): Pick<ListRowProps, 'value' | 'valueColor'> {
    const { type, statedAmount, statedCurrency } = draft;
    if (statedAmount === null) {
      return { value: t('assistant.draft.amountNeeded'), valueColor: 'warning' };
    }
    if (!isAmountValid(statedAmount, statedCurrency)) {
      return { value: t('assistant.draft.amountTooLarge'), valueColor: 'warning' };
    }
    return {
      value: formatDraftAmount(type, statedAmount, statedCurrency, formatMoney),
      valueColor: type === 'income' ? 'income' : 'text',
    };
  }

  return (
    <>
      <View aria-hidden style={styles.sparkles}>
        <Sparkles size={26} color={colors.primary} />
      </View>
      {drafts.map((draft) => {
        const category = categoryById.get(draft.categoryId ?? '');
        const categoryName = category?.name ?? t('common.transactionTypes.transfer');
        return (
          <Card key={draft.index}>
            <ListRow
              leading={<DraftIcon category={category} />}
              title={draft.note || categoryName}
              subtitle={`${categoryName} · ${formatDay(draft.date)}`}
              {...describeAmount(draft)}
            />
          </Card>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ sparkles: { alignSelf: 'center' } });
