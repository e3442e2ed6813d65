import { RowGroup } from './Card';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem extends Omit<ListRowProps, 'trailing'> {
  onPress(): unknown;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose(): void;
}

/** Closes itself, and then runs the item that was chosen. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  function choose(item: MenuItem) {
    onClose();
    return item.onPress();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map((item, index) => (
          <ListRow key={index} {...item} trailing={null} onPress={() => choose(item)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
