import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DraftAmount } from './DraftAmount';
import { DraftChips } from './DraftChips';
import { DraftIcon } from './DraftIcon';
import { type DraftPickerName, DraftPickers } from './DraftPickers';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { MIN_TARGET_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { useTheme } from '../../contexts/theme';
import type { DraftChanges } from '../../domain/draftEdits';
import type { Draft } from '../../domain/drafts';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';

/** A short note leaves more of its line to the amount. */
const NOTE_WIDTHS = { short: 68, long: 112 };
const MAX_SHORT_NOTE_LENGTH = 7;

interface DraftCardProps {
  draft: Draft;
  onChange(changes: DraftChanges): void;
  onRemove(): void;
}

/** Explains what a draft lacks when its chips cannot. */
function useDraftHint(draft: Draft): string | null {
  const { t } = useI18n();
  const { activeAccounts } = useReferenceData();
  if (draft.type === 'transfer' && activeAccounts.length === 1) {
    return t('assistant.draft.secondAccountNeeded');
  }
  if (draft.statedAmount !== null && draft.amount === null) {
    return t('assistant.draft.noRate', { from: draft.statedCurrency, to: draft.currency });
  }
  return null;
}

export function DraftCard({ draft, onChange, onRemove }: DraftCardProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const category = useReferenceData().categoryById.get(draft.categoryId ?? '');
  const hint = useDraftHint(draft);
  const [pickerName, setPickerName] = useState<DraftPickerName | null>(null);
  const title = draft.note || (category?.name ?? t('common.transactionTypes.transfer'));
  const { fontScale } = useWindowDimensions();
  const isNoteShort = draft.note !== '' && draft.note.length <= MAX_SHORT_NOTE_LENGTH;
  const noteWidth = NOTE_WIDTHS[isNoteShort ? 'short' : 'long'] * fontScale;
  return (
    <View role="group" aria-label={title} style={[styles.card, { borderColor: colors.outline }]}>
      <View style={styles.header}>
        <DraftIcon category={category} />
        <View style={styles.fields}>
          <TextInput
            aria-label={t('common.fields.note')}
            placeholder={t('assistant.draft.addNote')}
            value={draft.note}
            maxLength={MAX_NOTE_LENGTH}
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            onChangeText={(note) => onChange({ note })}
            style={[styles.note, { width: noteWidth }]}
          />
          <DraftAmount draft={draft} onOpenPicker={setPickerName} />
        </View>
        <IconButton
          variant="plain"
          icon={X}
          label={t('assistant.draft.remove', { note: title })}
          onPress={onRemove}
        />
      </View>
      <View style={styles.details}>
        <DraftChips draft={draft} onOpenPicker={setPickerName} />
        {hint !== null && (
          <Text variant="caption" color="warning" style={styles.hint}>
            {hint}
          </Text>
        )}
      </View>
      <DraftPickers
        draft={draft}
        openPickerName={pickerName}
        onChange={onChange}
        onClose={() => setPickerName(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  // An amount too wide to stand beside the note wraps below it.
  fields: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginLeft: SPACING.md,
  },
  note: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingVertical: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    fontFamily: TYPOGRAPHY.row.fontFamily,
  },
  details: { paddingRight: SPACING.sm },
  hint: { padding: SPACING.xs },
});
