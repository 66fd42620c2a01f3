import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { CategoryEditor } from '../src/components/categories/CategoryEditor';
import { NotFoundScreen } from '../src/components/ui/QueryState';
import { useReferenceData } from '../src/contexts/referenceData';

export default function CategoryEditorScreen(): ReactNode {
  const { id, type } = useLocalSearchParams<{ id?: string; type?: string }>();
  const { categoryById } = useReferenceData();
  // Held from the first render, so that a delete does not change the screen while it closes.
  const [category] = useState(categoryById.get(id ?? ''));
  if (id !== undefined && !category) return <NotFoundScreen />;
  return <CategoryEditor category={category} initialType={type === 'income' ? type : 'expense'} />;
}
