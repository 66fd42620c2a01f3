import { useState } from 'react';

import { useLedgerMutation } from './useLedger';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
} from '../constants/limits';
import { useI18n } from '../contexts/i18n';
import { type NamedCategory, useReferenceData } from '../contexts/referenceData';
import { createCategory, updateCategory } from '../db/categories';
import { appendKeywords, findKeywordError, findNameError } from '../domain/categoryForm';
import type { CategoryType } from '../domain/records';
import { playSuccessHaptic } from '../services/haptics';

const NEW_CATEGORY_ICON = 'tag-outline';

export interface CategoryValues {
  name: string;
  type: CategoryType;
  icon: string;
  keywords: string[];
  /** Typed but not yet added. Saving adds it. */
  keywordText: string;
}

export interface CategoryFormState {
  values: CategoryValues;
  nameError: string | undefined;
  keywordError: string | undefined;
  hasChanges: boolean;
  isSaving: boolean;
  changeValues(changes: Partial<CategoryValues>): void;
  addKeywords(): void;
  saveCategory(onSaved: () => void): void;
}

/** Edits category, or a new category of initialType. */
export function useCategoryForm(
  category: NamedCategory | undefined,
  initialType: CategoryType,
): CategoryFormState {
  const { t } = useI18n();
  const { categories } = useReferenceData();
  const [initialValues] = useState<CategoryValues>({
    name: category?.name ?? '',
    type: category?.type ?? initialType,
    icon: category?.icon ?? NEW_CATEGORY_ICON,
    keywords: category?.keywords ?? [],
    keywordText: '',
  });
  const [values, setValues] = useState(initialValues);
  const [isNameErrorShown, setIsNameErrorShown] = useState(false);
  const changeValues = (changes: Partial<CategoryValues>): void =>
    setValues((current) => ({ ...current, ...changes }));

  const keywords = appendKeywords(values.keywords, values.keywordText);
  // An unchanged name is not written, so that a default category keeps its translations.
  const isNameKept = category !== undefined && values.name.trim() === initialValues.name;
  const otherNames = categories
    .filter(({ id, type }) => id !== category?.id && type === values.type)
    .map(({ name }) => name);
  const nameError = isNameKept ? null : findNameError(values.name, otherNames);
  const keywordError = findKeywordError(keywords);

  const save = useLedgerMutation((session) => {
    const { name, type, icon } = values;
    return category
      ? updateCategory(session, category.id, {
          name: isNameKept ? undefined : name,
          icon,
          keywords,
        })
      : createCategory(session, { name, type, icon, keywords });
  });

  const nameMessages = {
    required: t('categories.errors.nameRequired'),
    tooLong: t('categories.errors.tooLong', { max: MAX_CATEGORY_NAME_LENGTH }),
    taken: t('categories.errors.nameTaken'),
  };
  const keywordMessages = {
    tooLong: t('categories.errors.tooLong', { max: MAX_KEYWORD_LENGTH }),
    tooMany: t('categories.errors.tooManyKeywords', { max: MAX_KEYWORD_COUNT }),
  };

  return {
    values,
    nameError: isNameErrorShown && nameError ? nameMessages[nameError] : undefined,
    keywordError: keywordError ? keywordMessages[keywordError] : undefined,
    hasChanges: JSON.stringify(values) !== JSON.stringify(initialValues),
    isSaving: save.isPending,
    changeValues,
    addKeywords() {
      if (!keywordError) changeValues({ keywords, keywordText: '' });
    },
    saveCategory(onSaved) {
      setIsNameErrorShown(nameError !== null);
      if (nameError || keywordError) return;
      save.mutate(undefined, () => {
        playSuccessHaptic();
        onSaved();
      });
    },
  };
}
