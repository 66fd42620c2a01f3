import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { DEFAULT_CATEGORIES } from '../../domain/categories';

const EXTRA_ICONS: (keyof typeof MaterialCommunityIcons.glyphMap)[] = [
  'tag-outline',
  'coffee-outline',
  'glass-cocktail',
  'cupcake',
  'food-apple-outline',
  'cart-outline',
  'bus',
  'train',
  'bike',
  'gas-station-outline',
  'airplane',
  'tent',
  'sofa-outline',
  'hammer-wrench',
  'flower-outline',
  'water-outline',
  'wifi',
  'cellphone',
  'laptop',
  'tshirt-crew-outline',
  'content-cut',
  'dumbbell',
  'pill',
  'tooth-outline',
  'baby-face-outline',
  'paw-outline',
  'book-open-outline',
  'music-note-outline',
  'controller-classic-outline',
  'camera-outline',
  'palette-outline',
  'hand-heart-outline',
  'bank-outline',
  'credit-card-outline',
  'piggy-bank-outline',
  'cash-multiple',
  'percent-outline',
  'star-outline',
];

export const CATEGORY_ICONS: string[] = [
  ...Object.values(DEFAULT_CATEGORIES).map(({ icon }) => icon),
  ...EXTRA_ICONS,
];
