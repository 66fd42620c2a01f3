import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CategoryActions } from './CategoryActions';
import { CategoryTypeControl } from './CategoryTypeControl';
import { IconSheet } from './IconSheet';
import { KeywordField } from './KeywordField';
import { RADIUS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import type { NamedCategory } from '../../contexts/referenceData';
import type { CategoryType } from '../../domain/records';
import { useCategoryForm } from '../../hooks/useCategoryForm';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { navigateBack } from '../ui/navigateBack';
import { getCategoryColor } from '../ui/recordAppearance';
import { Screen, ScreenFooter, ScreenScrollView } from '../ui/Screen';
import { EditorHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

interface CategoryEditorProps {
  /** Absent for a new category. */
  category?: NamedCategory;
  initialType: CategoryType;
}

export function CategoryEditor({ category, initialType }: CategoryEditorProps): ReactNode {
  const { t } = useI18n();
  const form = useCategoryForm(category, initialType);
  const { values, changeValues } = form;
  const allowLeaving = useDiscardConfirmation(form.hasChanges);
  const [isIconSheetOpen, setIsIconSheetOpen] = useState(false);
  const color = getCategoryColor({ id: category?.id ?? '', type: values.type });

  function closeEditor(): void {
    allowLeaving();
    navigateBack();
  }

  return (
    <Screen>
      <EditorHeader title={t(category ? 'categories.editTitle' : 'categories.newTitle')} />
      <ScreenScrollView>
        {!category && (
          <CategoryTypeControl value={values.type} onChange={(type) => changeValues({ type })} />
        )}
        <Card isPadded>
          <Touchable
            aria-label={t('categories.changeIcon')}
            onPress={() => setIsIconSheetOpen(true)}
            style={styles.iconButton}
          >
            <IconBadge icon={values.icon} color={color} size={72} />
            <Text variant="captionStrong" color="primary">
              {t('categories.changeIcon')}
            </Text>
          </Touchable>
          <TextField
            label={t('categories.name')}
            value={values.name}
            onChangeText={(name) => changeValues({ name })}
            error={form.nameError}
            returnKeyType="done"
          />
        </Card>
        <KeywordField form={form} />
        {category && <CategoryActions id={category.id} onDeleted={closeEditor} />}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('common.save')}
          isLoading={form.isSaving}
          onPress={() => form.saveCategory(closeEditor)}
        />
      </ScreenFooter>
      <IconSheet
        isOpen={isIconSheetOpen}
        onClose={() => setIsIconSheetOpen(false)}
        icon={values.icon}
        color={color}
        onSelect={(icon) => changeValues({ icon })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  iconButton: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
