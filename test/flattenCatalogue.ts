export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns each string of `catalogue` by its dotted key, such as `common.pageCount_one`. */
export function flattenCatalogue(catalogue: object, keyPrefix = ''): Record<string, string> {
  const entries = Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : Object.entries(flattenCatalogue(value, `${keyPrefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}
