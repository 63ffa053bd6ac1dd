import {moveElement} from '../../utils/arrays';

/** The user's edits to the Today list, as item keys. */
export interface TodayLayout {
  /** An item that is not listed follows those that are. */
  order: string[];
  hiddenKeys: string[];
}

interface Keyed {
  key: string;
}

/** Splits `items` by visibility, each part in the user's order. */
export function arrangeItems<Item extends Keyed>(
  items: readonly Item[],
  {order, hiddenKeys}: TodayLayout,
): {visibleItems: Item[]; hiddenItems: Item[]} {
  const getRank = ({key}: Keyed): number =>
    order.includes(key) ? order.indexOf(key) : order.length;
  const sortedItems = [...items].sort((a, b) => getRank(a) - getRank(b));
  return {
    visibleItems: sortedItems.filter(({key}) => !hiddenKeys.includes(key)),
    hiddenItems: sortedItems.filter(({key}) => hiddenKeys.includes(key)),
  };
}

export function hideItem(layout: TodayLayout, key: string): TodayLayout {
  return {...layout, hiddenKeys: [...layout.hiddenKeys, key]};
}

export function showItem(layout: TodayLayout, key: string): TodayLayout {
  return {
    ...layout,
    hiddenKeys: layout.hiddenKeys.filter(hiddenKey => hiddenKey !== key),
  };
}

/** Moves the item at `index` of `visibleItems` by `offset` positions. */
export function moveItem(
  layout: TodayLayout,
  visibleItems: readonly Keyed[],
  index: number,
  offset: -1 | 1,
): TodayLayout {
  const keys = visibleItems.map(({key}) => key);
  return {...layout, order: moveElement(keys, index, offset)};
}
