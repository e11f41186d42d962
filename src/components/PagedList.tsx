import { useState, type ReactNode } from 'react';
import { Button } from './Button';

type Props<Item> = {
  items: readonly Item[];
  /** Returns an element with a `key`. */
  renderItem(item: Item, index: number): ReactNode;
  /** Selects the items that are shown even if their page is not. */
  isPinned?(item: Item): boolean;
};

const PAGE_SIZE = 25;

/**
 * A list inside a scrolling screen that mounts more items on request. Unlike a virtualized list, it
 * never recycles or unmounts an item, so a text field in one keeps its focus and selection.
 */
export function PagedList<Item>({ items, renderItem, isPinned }: Props<Item>) {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const elements = items.flatMap((item, index) =>
    index < shownCount || isPinned?.(item) ? [renderItem(item, index)] : [],
  );
  const hiddenCount = items.length - elements.length;
  const showMoreButton = hiddenCount > 0 && (
    <Button
      key="showMore"
      label={`Show more (${hiddenCount.toLocaleString('en')} left)`}
      icon="chevron-down"
      onPress={() => setShownCount(shownCount * 2)}
    />
  );
  return [...elements.slice(0, shownCount), showMoreButton, ...elements.slice(shownCount)];
}
