// Column modifiers for Kysely's addColumn. Released migrations depend on them: never change one.

export const setPrimaryKey = (column) => column.primaryKey().notNull();

export const setNotNull = (column) => column.notNull();

export const setDefaultZero = (column) => column.notNull().defaultTo(0);
