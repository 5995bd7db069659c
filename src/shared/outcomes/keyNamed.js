const plain = (name) => name.normalize('NFKC').trim().toLowerCase();

export const isSameName = (one, other) => plain(one) === plain(other);

/** The key of the account's metric or outcome that goes by `name`, if any. */
export const keyNamed = (name, { table, format }) =>
  Object.keys(table).find((key) => isSameName(format.name(key), name));
