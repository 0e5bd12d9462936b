import { CreateTables } from './1799280000000-create-tables';

/** A released migration never changes. Each must run on both SQLite and PostgreSQL. */
export const MIGRATIONS = [CreateTables];
