export function isKeyOf<Table extends object>(
  table: Table,
  key: PropertyKey,
): key is keyof Table {
  return Object.keys(table).includes(String(key));
}
