import { useBottomSheetInternal } from '@gorhom/bottom-sheet';

import { useTheme } from '../../contexts/theme';

/** The fill of a field or chip. On a screen's background, a gray fill alone would be too faint. */
export function useControlStyle(): { backgroundColor: string; borderColor: string } {
  const { colors } = useTheme();
  return useBottomSheetInternal(true)
    ? { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant }
    : { backgroundColor: colors.control, borderColor: colors.outline };
}
