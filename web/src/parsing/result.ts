/** A parsed value, or a message for the user that names what is wrong. */
export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };

export type FormResult<Value> =
  | { value: Value; errors?: undefined }
  | { value?: undefined; errors: Record<string, string> };

type ParsedValues<Results> = {
  [Name in keyof Results]: Exclude<Results[Name], { error: string }> extends {
    value: infer Value;
  }
    ? Value
    : never;
};

/** Joins the results of a form's fields into all their values, or all their errors. */
export function combineResults<
  Results extends Record<string, ParseResult<unknown>>,
>(results: Results): FormResult<ParsedValues<Results>> {
  const values: Record<string, unknown> = {};
  const errors: Record<string, string> = {};
  for (const [name, result] of Object.entries(results)) {
    if (result.error === undefined) {
      values[name] = result.value;
    } else {
      errors[name] = result.error;
    }
  }
  // `values` has every key of `results` here, which the loop cannot express in types.
  return Object.keys(errors).length > 0
    ? { errors }
    : { value: values as ParsedValues<Results> };
}

/** Returns the entries of `values` that differ from their result in `initialResults`. */
export function pickChangedValues<Values extends object>(
  values: Values,
  initialResults: Record<keyof Values, ParseResult<unknown>>,
): Partial<Values> {
  const changedValues: Partial<Values> = {};
  for (const name in values) {
    if (
      JSON.stringify(values[name]) !==
      JSON.stringify(initialResults[name].value)
    ) {
      changedValues[name] = values[name];
    }
  }
  return changedValues;
}

/** Returns null for blank `text`, and the result of `parse` otherwise. */
export function parseOptional<Value>(
  text: string,
  parse: (text: string) => ParseResult<Value>,
): ParseResult<Value | null> {
  return text.trim() ? parse(text) : { value: null };
}

/** Returns null for a field that the form currently hides. */
export function parseIf<Value>(
  isShown: boolean,
  result: ParseResult<Value>,
): ParseResult<Value | null> {
  return isShown ? result : { value: null };
}

/** Accepts any non-empty `text` exactly as typed or chosen. */
export function requireValue(
  text: string,
  emptyError: string,
): ParseResult<string> {
  return text ? { value: text } : { error: emptyError };
}

export function requireItems<Item>(
  items: Item[],
  emptyError: string,
): ParseResult<Item[]> {
  return items.length > 0 ? { value: items } : { error: emptyError };
}

/** Keeps only the error of a field that feeds another one and is not sent itself. */
export function discardValue({
  error,
}: ParseResult<unknown>): ParseResult<undefined> {
  return error === undefined ? { value: undefined } : { error };
}
