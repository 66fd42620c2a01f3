import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { ErrorText } from '../ui/ErrorText';
import { FIELD_ICON_SIZE } from '../ui/FieldRow';
import { IconBadge } from '../ui/IconBadge';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';

interface NoteRowProps {
  note: string;
  isTooLong: boolean;
  onChange(note: string): void;
  onFocus(): void;
}

export function NoteRow({ note, isTooLong, onChange, onFocus }: NoteRowProps): ReactNode {
  const { t } = useI18n();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconBadge icon={Pencil} color="secondaryText" size={FIELD_ICON_SIZE} shape="square" />
        <Text aria-hidden variant="label">
          {t('common.fields.note')}
        </Text>
        <TextInput
          aria-label={t('common.fields.note')}
          placeholder={t('editor.notePlaceholder')}
          value={note}
          onChangeText={onChange}
          onFocus={onFocus}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          style={styles.input}
        />
      </View>
      {isTooLong && (
        <ErrorText align="right">
          {t('editor.errors.tooLong', { count: MAX_NOTE_LENGTH })}
        </ErrorText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  input: { flex: 1, minHeight: 48, paddingVertical: 14, fontSize: 15, textAlign: 'right' },
});
