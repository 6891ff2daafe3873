import {
  Fragment,
  useRef,
  type ComponentProps,
  type MouseEvent,
  type ReactNode,
} from 'react';
import { useShortcuts } from '../hooks/useShortcuts';
import { Avatar } from './Badge';
import './DataTable.css';

export interface Column<Row> {
  header: string;
  render: (row: Row) => ReactNode;
  width?: number | string;
  align?: 'end';
  /** Hides the column at tablet width. */
  isOptional?: boolean;
}

export interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  /** Consecutive rows with the same label share a heading row. */
  getGroupLabel?: (row: Row) => string;
}

/** Makes a whole row open its `.row-link`, which stays a real link for the keyboard. */
function openRowLink(event: MouseEvent<HTMLTableRowElement>) {
  const isOnControl =
    event.target instanceof Element &&
    event.target.closest('a, button, input, dialog');
  if (!isOnControl && !window.getSelection()?.toString()) {
    event.currentTarget.querySelector<HTMLElement>('.row-link')?.click();
  }
}

function getCellClassName<Row>({ align, isOptional }: Column<Row>): string {
  return `${align ? 'table__end' : ''} ${isOptional ? 'table__optional' : ''}`;
}

export function DataTable<Row extends { id: string | number }>({
  label,
  columns,
  rows,
  getGroupLabel,
}: DataTableProps<Row>) {
  const tableRef = useRef<HTMLTableElement>(null);
  const groupLabels = rows.map(row => getGroupLabel?.(row));

  function moveFocus(offset: number) {
    const links = [
      ...(tableRef.current?.querySelectorAll<HTMLElement>('.row-link') ?? []),
    ];
    const index = links.findIndex(link => link === document.activeElement);
    links[Math.max(index + offset, 0)]?.focus();
  }
  useShortcuts({ j: () => moveFocus(1), k: () => moveFocus(-1) });

  return (
    <table ref={tableRef} className="table" aria-label={label}>
      <thead>
        <tr>
          {columns.map(column => (
            <th
              key={column.header}
              scope="col"
              className={getCellClassName(column)}
              style={{ width: column.width }}
            >
              {column.header}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row, index) => (
          <Fragment key={row.id}>
            {groupLabels[index] !== groupLabels[index - 1] && (
              <tr className="table__group">
                <td colSpan={2}>{groupLabels[index]}</td>
              </tr>
            )}
            <tr onClick={openRowLink}>
              {columns.map(column => (
                <td key={column.header} className={getCellClassName(column)}>
                  {column.render(row)}
                </td>
              ))}
            </tr>
          </Fragment>
        ))}
      </tbody>
    </table>
  );
}

/** A cell's main line over its supporting line. */
export function TwoLineCell({
  children,
  caption,
}: {
  children: ReactNode;
  caption?: ReactNode;
}) {
  return (
    <>
      <div className="truncate">{children}</div>
      {caption && <div className="caption truncate">{caption}</div>}
    </>
  );
}

/** A `TwoLineCell` after the initials of `name`. */
export function NameCell({
  name,
  ...cellProps
}: ComponentProps<typeof TwoLineCell> & { name: string }) {
  return (
    <div className="name-cell">
      <Avatar name={name} />
      <div>
        <TwoLineCell {...cellProps} />
      </div>
    </div>
  );
}
