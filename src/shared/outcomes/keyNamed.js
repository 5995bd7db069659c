const plain = (name) => name.normalize('NFKC').trim().toLowerCase();

/** The key of the account's metric or outcome that goes by `name`, if any. */
export const keyNamed = (name, { table, format }) =>
  Object.keys(table).find((key) => plain(format.name(key)) === plain(name));
