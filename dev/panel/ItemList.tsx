import type { ReactNode } from 'react';

export interface ListItem {
  key: string | number;
  title: string;
  detail: string;
  actions?: ReactNode;
}

interface ItemListProps {
  items: ListItem[];
  emptyText: string;
}

export function ItemList({ items, emptyText }: ItemListProps) {
  if (items.length === 0) {
    return <p className="hint">{emptyText}</p>;
  }
  return (
    <ul className="items" tabIndex={0}>
      {items.map(({ key, title, detail, actions }) => (
        <li key={key}>
          <span>
            <strong>{title}</strong>
            {detail}
          </span>
          {actions}
        </li>
      ))}
    </ul>
  );
}
