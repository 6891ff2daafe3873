import {
  Fragment,
  useMemo,
  useRef,
  type MouseEvent,
  type ReactNode,
} from 'react';
import { useShortcuts } from '../hooks/useShortcuts';
import './DataTable.css';

const STICKY_HEADER_HEIGHT = 36;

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

/** A refetch keeps the identity of an unchanged `row`, so only changed rows render again. */
function TableRow<Row>({ row, columns }: { row: Row; columns: Column<Row>[] }) {
  return useMemo(
    () => (
      <tr onClick={openRowLink}>
        {columns.map(column => (
          <td key={column.header} className={getCellClassName(column)}>
            {column.render(row)}
          </td>
        ))}
      </tr>
    ),
    [row, columns],
  );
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
    // Without a focused row, the first one in view takes the focus, so the list keeps its scroll position.
    const nextLink =
      index >= 0
        ? links[index + offset]
        : links.find(
            link => link.getBoundingClientRect().top >= STICKY_HEADER_HEIGHT,
          );
    nextLink?.focus();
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
            <TableRow row={row} columns={columns} />
          </Fragment>
        ))}
      </tbody>
    </table>
  );
}
