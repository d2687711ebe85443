import { bigint, customType, type PgBigInt53BuilderInitial } from 'drizzle-orm/pg-core';

/** Sealed values and keyed hashes. */
export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Milliseconds since 1970, as everywhere else in Pado. */
export const instant = (): PgBigInt53BuilderInitial<''> => bigint({ mode: 'number' });
