/** Lists a record of labels as options, in the record's order. */
export function toOptions<
  Value extends string,
  Details extends { label: string },
>(record: Record<Value, Details>): (Details & { value: Value })[] {
  // `Object.keys` widens the key type to string.
  return (Object.keys(record) as Value[]).map(value => ({
    ...record[value],
    value,
  }));
}
