import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { type NamedCategory, useReferenceData } from '../../contexts/referenceData';
import type { CategoryType } from '../../domain/records';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { getCategoryColor } from '../ui/recordAppearance';
import { Section } from '../ui/Section';

const PREVIEW_KEYWORD_COUNT = 4;

function CategoryRow({ category }: { category: NamedCategory }): ReactNode {
  const { id, name, icon, keywords, status } = category;
  const ellipsis = keywords.length > PREVIEW_KEYWORD_COUNT ? '…' : '';
  const color = status === 'archived' ? 'secondaryText' : getCategoryColor(category);
  return (
    <ListRow
      title={name}
      subtitle={keywords.slice(0, PREVIEW_KEYWORD_COUNT).join(', ') + ellipsis}
      leading={<IconBadge icon={icon} color={color} />}
      hasChevron
      onPress={() => router.navigate({ pathname: '/category-editor', params: { id } })}
    />
  );
}

export function CategoryList({ type }: { type: CategoryType }): ReactNode {
  const { t } = useI18n();
  const { categories } = useReferenceData();
  const renderRows = (status: NamedCategory['status']): ReactNode[] =>
    categories
      .filter((category) => category.type === type && category.status === status)
      .map((category) => <CategoryRow key={category.id} category={category} />);
  const archivedRows = renderRows('archived');
  return (
    <>
      <Card>{renderRows('active')}</Card>
      {archivedRows.length > 0 && (
        <Section title={t('categories.archived')}>{archivedRows}</Section>
      )}
    </>
  );
}
