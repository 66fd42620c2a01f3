import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { CategoryList } from '../src/components/categories/CategoryList';
import { CategoryTypeControl } from '../src/components/categories/CategoryTypeControl';
import { IconButton } from '../src/components/ui/IconButton';
import { Screen, ScreenScrollView } from '../src/components/ui/Screen';
import { ScreenHeader } from '../src/components/ui/ScreenHeader';
import { useI18n } from '../src/contexts/i18n';
import type { CategoryType } from '../src/domain/records';

export default function CategoriesScreen(): ReactNode {
  const { t } = useI18n();
  const [type, setType] = useState<CategoryType>('expense');
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        overline={t('common.tabs.settings')}
        title={t('categories.title')}
      >
        <IconButton
          icon={Plus}
          label={t('categories.add')}
          onPress={() => router.navigate({ pathname: '/category-editor', params: { type } })}
        />
      </ScreenHeader>
      <ScreenScrollView>
        <CategoryTypeControl value={type} onChange={setType} />
        <CategoryList type={type} />
      </ScreenScrollView>
    </Screen>
  );
}
