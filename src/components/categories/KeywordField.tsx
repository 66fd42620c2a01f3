import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import type { CategoryFormState } from '../../hooks/useCategoryForm';
import { Card } from '../ui/Card';
import { Chip, ChipRow } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function KeywordField({ form }: { form: CategoryFormState }): ReactNode {
  const { t } = useI18n();
  const { keywords, keywordText } = form.values;
  const removeKeyword = (keyword: string): void =>
    form.changeValues({ keywords: keywords.filter((other) => other !== keyword) });
  return (
    <Card isPadded>
      <TextField
        label={t('categories.keywords')}
        placeholder={t('categories.keywordPlaceholder')}
        value={keywordText}
        onChangeText={(text) => form.changeValues({ keywordText: text })}
        onSubmitEditing={form.addKeywords}
        submitBehavior="submit"
        autoCapitalize="none"
        autoCorrect={false}
        error={form.keywordError}
        trailing={
          <IconButton
            variant="plain"
            color="primary"
            icon={Plus}
            label={t('categories.addKeyword')}
            isDisabled={keywordText.trim() === ''}
            onPress={form.addKeywords}
          />
        }
      />
      {keywords.length > 0 && (
        <ChipRow>
          {keywords.map((keyword) => (
            <Chip
              key={keyword}
              icon={X}
              label={keyword}
              accessibilityLabel={t('categories.removeKeyword', { keyword })}
              onPress={() => removeKeyword(keyword)}
            />
          ))}
        </ChipRow>
      )}
      <Text variant="caption" color="secondaryText">
        {t('categories.keywordsHint')}
      </Text>
    </Card>
  );
}
