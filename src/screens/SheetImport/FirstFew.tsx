import { type ReactNode, useState } from 'react';
import { formatNumber } from '../../../domain/text';
import { Button } from '../../components/common';

interface Props<Item> {
  items: Item[];
  atFirst: number;
  children(item: Item, index: number): ReactNode;
}

/** A sheet may have thousands of rows, so they are drawn as they are asked for. */
export function FirstFew<Item>({ items, atFirst, children }: Props<Item>) {
  const [count, setCount] = useState(atFirst);
  return (
    <>
      {items.slice(0, count).map(children)}
      {items.length > count && (
        <Button
          kind="plain"
          label={`Show more (${formatNumber(items.length - count)} left)`}
          onPress={() => setCount(count + 200)}
        />
      )}
    </>
  );
}
