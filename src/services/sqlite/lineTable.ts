import type {Line} from '../../types/records';
import type {Sql} from './sql';

interface Owner {
  id: string;
  lines: readonly Line[];
}

/** A table of items and quantities that belong to another row: a reservation's lines, or a set's parts. */
export interface LineTable {
  /** A subquery that gives the lines of the row with this id, as JSON. */
  jsonFor(ownerId: string): string;
  add(sql: Sql, owners: readonly Owner[]): Promise<void>;
  replace(sql: Sql, owners: readonly Owner[]): Promise<void>;
}

export function lineTable(table: string, ownerColumn: string): LineTable {
  const add: LineTable['add'] = (sql, owners) =>
    sql.insert(
      table,
      owners.flatMap(({id, lines}) =>
        lines.map((line, position) => ({
          [ownerColumn]: id,
          item_id: line.itemId,
          position,
          qty: line.qty,
        })),
      ),
    );
  return {
    jsonFor: ownerId =>
      `(SELECT json_group_array(json_object('itemId', item_id, 'qty', qty) ORDER BY position)
        FROM ${table} WHERE ${ownerColumn} = ${ownerId})`,
    add,
    async replace(sql, owners) {
      await sql.run(
        `DELETE FROM ${table} WHERE ${ownerColumn} IN (SELECT value FROM json_each(?))`,
        JSON.stringify(owners.map(owner => owner.id)),
      );
      await add(sql, owners);
    },
  };
}
