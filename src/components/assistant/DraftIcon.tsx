import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';

import type { Category } from '../../domain/records';
import { IconBadge } from '../ui/IconBadge';
import { getCategoryColor } from '../ui/recordAppearance';

/** A draft with no category is a transfer. */
export function DraftIcon({ category }: { category: Category | undefined }): ReactNode {
  if (!category) return <IconBadge icon={ArrowLeftRight} />;
  return <IconBadge icon={category.icon} color={getCategoryColor(category)} />;
}
