class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slots = new Proxy({}, { get: (_, name) => new Slot(name) });

/** One slot for each column, for `values` and `set`. */
export const slotsFor = (columns) =>
  Object.fromEntries(columns.map((column) => [column, slots[column]]));

/**
 * A query on a hot path, built and compiled once for each engine. `build(db, $)` writes `$.name` for
 * a value; the result is called as `(db, { name })` and gives the rows.
 */
export function prepared(build) {
  const compiledByAdapter = new WeakMap();
  return async (db, values) => {
    const executor = db.getExecutor();
    if (!compiledByAdapter.has(executor.adapter))
      compiledByAdapter.set(executor.adapter, build(db, slots).compile());
    const compiled = compiledByAdapter.get(executor.adapter);
    const parameters = compiled.parameters.map((each) =>
      each instanceof Slot ? values[each.name] : each,
    );
    // SQLite answers in less time than Kysely's chain of promises takes, so it offers a way past that.
    return (
      db.runAtOnce?.(compiled.sql, parameters) ??
      (await executor.executeQuery({ ...compiled, parameters })).rows
    );
  };
}

/** Inserts a row, or overwrites the one with the same `keys`. */
export const preparedUpsert = (table, keys, columns) =>
  prepared((db) =>
    db
      .insertInto(table)
      .values(slotsFor([...keys, ...columns]))
      .onConflict((conflict) =>
        conflict
          .columns(keys)
          .doUpdateSet((eb) =>
            Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)])),
          ),
      ),
  );

export const preparedInsert = (table, columns) =>
  prepared((db) => db.insertInto(table).values(slotsFor(columns)));
