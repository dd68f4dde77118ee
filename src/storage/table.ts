/**
 * Maps records to the rows of one table. Records cross the native bridge as JSON, so a write of any
 * number of rows is one statement, and text that contains NUL is not cut short as a C string is.
 */
import { selectJson } from "./database";
import type { SqlDatabase, SqlParameter } from "./database";

/** A `json` column holds JSON text: an array, an object, or a number with all of its digits. */
type ColumnType = "scalar" | "boolean" | "json";

export interface TableColumn<Entity> {
  name: string;
  type?: ColumnType;
  /** Computes a column that exists only for queries and is not read back. */
  derive?: (record: Entity, index: number) => SqlParameter;
}

export interface TableDefinition<Entity> {
  name: string;
  /** By record field, or by any other name for a derived column. */
  columns: Record<keyof Entity, TableColumn<Entity>> & Record<string, TableColumn<Entity>>;
}

function getReadExpression(columnName: string, type: ColumnType): string {
  switch (type) {
    case "scalar":
      return columnName;
    case "boolean":
      return `json(iif(${columnName}, 'true', 'false'))`;
    case "json":
      return `json(${columnName})`;
  }
}

export function defineTable<Entity extends object>(definition: TableDefinition<Entity>) {
  const tableName = definition.name;
  const columns = Object.entries<TableColumn<Entity>>(definition.columns).map(
    ([field, column]) => ({ field: field as keyof Entity & string, ...column }),
  );
  const columnNames = columns.map((column) => column.name).join(", ");
  const readExpressions = columns
    .filter((column) => column.derive === undefined)
    .map(({ field, name, type = "scalar" }) => {
      return `'${field}', ${getReadExpression(`${tableName}.${name}`, type)}`;
    })
    .join(", ");
  const writeExpressions = columns
    .map((column, index) => `value ${column.type === "json" ? "->" : "->>"} ${index}`)
    .join(", ");
  const inputRows = `SELECT ${writeExpressions} FROM json_each(?1)`;

  function serializeRecords(records: Entity[]): string {
    return JSON.stringify(
      records.map((record, index) =>
        columns.map(({ field, derive }) => (derive ? derive(record, index) : record[field])),
      ),
    );
  }

  async function writeRecords(database: SqlDatabase, verb: string, records: Entity[]) {
    if (records.length > 0) {
      const sql = `${verb} INTO ${tableName} (${columnNames}) ${inputRows}`;
      await database.runAsync(sql, [serializeRecords(records)]);
    }
  }

  return {
    name: tableName,

    /** `clauses` is the SQL that follows `FROM <table>`. */
    selectRecords(database: SqlDatabase, clauses: string, parameters: SqlParameter[] = []) {
      const sql = `SELECT json_object(${readExpressions}) AS json FROM ${tableName} ${clauses}`;
      return selectJson<Entity>(database, sql, parameters);
    },

    insertRecords: (database: SqlDatabase, records: Entity[]) =>
      writeRecords(database, "INSERT", records),

    /** REPLACE deletes the old row first, so it suits only tables that no foreign key references. */
    replaceRecords: (database: SqlDatabase, records: Entity[]) =>
      writeRecords(database, "REPLACE", records),

    /** Resolves to false when no row has the record's `id`. */
    async updateRecord(database: SqlDatabase, record: Entity & { id: string }) {
      const sql = `UPDATE ${tableName} SET (${columnNames}) = (${inputRows}) WHERE id = ?2`;
      const { changes } = await database.runAsync(sql, [serializeRecords([record]), record.id]);
      return changes > 0;
    },
  };
}

export type Table<Entity extends object> = ReturnType<typeof defineTable<Entity>>;
