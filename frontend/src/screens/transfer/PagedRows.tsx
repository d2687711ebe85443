import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useT } from '../../i18n/useT';

const PAGE_LENGTH = 30;

interface PagedRowsProps<Item> {
  items: Item[];
  /** How many to show at first. */
  first?: number;
  children: (item: Item, index: number) => ReactElement;
}

/** Rows for a list whose length is up to a file, which could run to thousands. */
export function PagedRows<Item>({
  items,
  first = PAGE_LENGTH,
  children,
}: PagedRowsProps<Item>): ReactElement {
  const t = useT('importing');
  const [length, setLength] = useState(first);
  return (
    <>
      {items.slice(0, length).map(children)}
      {items.length > length && (
        <ListRow
          label={t('showMore')}
          trailing={<Icon of={ChevronDown} tone="muted" />}
          onPress={() => setLength(length + PAGE_LENGTH)}
        />
      )}
    </>
  );
}
