/**
 * For queries on the path of every sync, where building the SQL costs more than running it.
 * `build(db, slot)` makes the query, with `slot('name')` for every value. Returns `(db, values) => rows`.
 */
export function compileOnce(build) {
  const compiledByDialect = new Map();
  return async (db, values) => {
    const dialect = db.getExecutor().adapter.constructor;
    if (!compiledByDialect.has(dialect)) compiledByDialect.set(dialect, build(db, (name) => name).compile());
    const query = compiledByDialect.get(dialect);
    const parameters = query.parameters.map((name) => values[name]);
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}
