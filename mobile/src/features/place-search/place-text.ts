import { MAX_NAME_LENGTH, truncateText } from '@waypact/core';

import type { IconName } from '@/components/icon';

const CATEGORIES_BY_ICON: Partial<Record<IconName, string[]>> = {
  triangle: ['peak', 'saddle', 'volcano', 'ridge', 'camp_site'],
  coffee: ['cafe', 'restaurant', 'bar', 'pub', 'fast_food', 'bakery', 'ice_cream'],
  home: ['address', 'alpine_hut', 'wilderness_hut', 'shelter', 'hotel', 'guest_house', 'hostel'],
  map: ['city', 'town', 'village', 'hamlet', 'suburb', 'quarter', 'neighbourhood'],
  droplet: ['water', 'lake', 'river', 'stream', 'waterfall', 'spring', 'drinking_water'],
  anchor: ['marina', 'harbour', 'ferry_terminal'],
  camera: ['viewpoint', 'attraction', 'museum', 'castle', 'monument'],
  'shopping-bag': ['supermarket', 'convenience', 'marketplace', 'mall'],
  'plus-square': ['hospital', 'clinic', 'pharmacy', 'doctors'],
  crosshair: ['coordinates'],
};

export function getCategoryIcon(category: string): IconName {
  const iconNames = Object.keys(CATEGORIES_BY_ICON) as IconName[];
  return iconNames.find((iconName) => CATEGORIES_BY_ICON[iconName]!.includes(category)) ?? 'map-pin';
}

/** `alpine_hut` becomes `Alpine hut`. */
export function formatCategory(category: string): string {
  return category.charAt(0).toUpperCase() + category.slice(1).replaceAll('_', ' ');
}

/** Shortens `name` to the length of a checkpoint name, ending with an ellipsis. */
export function truncateName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;
  return `${truncateText(name, MAX_NAME_LENGTH - 1)}…`;
}
