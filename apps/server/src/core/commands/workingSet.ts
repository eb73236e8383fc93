import {
  type EntityName,
  entities,
  entityNames,
  groupBy,
  type Reference,
  type Row,
  RowLayer,
  type Rows,
} from '@teamgoals/domain';
import { type RawBuilder, sql } from 'kysely';
import { instantOf } from '../../adapters/database/instantOf';
import type { Db, Tables } from '../../adapters/database/tables';
import { shapeOf } from '../fieldShape';

export type Receipt = Tables['receipts'];

type Source = EntityName | 'receipt';

interface Need {
  source: Source;
  field: string;
  id: string;
}

type Loaded =
  | { source: EntityName; row: Row }
  | { source: 'receipt'; row: Receipt }
  | { source: 'tombstone'; row: Tables['tombstones'] };

const instantFields = new Map(
  entityNames.map((entity) => [
    entity,
    Object.entries(entities[entity].schema.shape)
      .filter(([, field]) => shapeOf(field).kind === 'instant')
      .map(([name]) => name),
  ]),
);

/**
 * The rows that some commands need. A read of something not yet loaded finds nothing and is noted,
 * so the caller loads and runs the commands again until nothing is missing.
 */
export class WorkingSet implements Rows {
  private readonly rows = new RowLayer();
  private readonly receipts = new Map<string, Receipt>();
  private readonly asked = new Set<string>();
  private missing: Need[] = [];

  constructor(private readonly teamId: string) {}

  get isComplete(): boolean {
    return this.missing.length === 0;
  }

  get<Entity extends EntityName>(entity: Entity, id: string) {
    if (!this.rows.table(entity).has(id)) this.need(entity, 'id', id);

    return this.rows.get(entity, id);
  }

  where<Entity extends EntityName>(entity: Entity, field: Reference<Entity>, id: string) {
    this.need(entity, field, id);

    return this.rows.where(entity, field, id);
  }

  deletedVersion(entity: EntityName, id: string) {
    this.get(entity, id);

    return this.rows.deletedVersion(entity, id);
  }

  receiptFor(commandId: string): Receipt | undefined {
    this.need('receipt', 'commandId', commandId);

    return this.receipts.get(commandId);
  }

  /** Loads all that is missing in one statement. */
  async load(db: Db): Promise<void> {
    const groups = [...groupBy(this.missing, (need) => `${need.source} ${need.field}`)].sort(([a], [b]) =>
      a < b ? -1 : 1,
    );
    const selects = groups.flatMap(([, needs]) => this.selectsFor(needs));
    this.missing = [];

    const { rows } = await sql<Loaded>`${sql.join(selects, sql` union all `)}`.execute(db);
    for (const loaded of rows) this.keep(loaded);
  }

  private need(source: Source, field: string, id: string): void {
    const key = `${source} ${field} ${id}`;
    if (this.asked.has(key)) return;

    this.asked.add(key);
    this.missing.push({ source, field, id });
  }

  private selectsFor(needs: Need[]): RawBuilder<unknown>[] {
    const { source, field } = needs[0] as Need;
    const ids = needs.map((need) => need.id);
    const select = (label: string, table: string) => sql`
      select ${sql.lit(label)} as source, row_to_json(found) as row from ${sql.id(table)} found
      where "teamId" = ${this.teamId} and ${sql.id(field)} = any(${ids}::uuid[])`;

    if (source === 'receipt') return [select(source, 'receipts')];

    const rows = select(source, entities[source].plural);

    return field === 'id'
      ? [rows, sql`${select('tombstone', 'tombstones')} and entity = ${sql.lit(source)}`]
      : [rows];
  }

  private keep({ source, row }: Loaded): void {
    if (source === 'receipt') {
      this.receipts.set(row.commandId, row);
      return;
    }

    const entity = source === 'tombstone' ? row.entity : source;
    const known = this.rows.table(entity).get(row.id);
    if (known && known.version > row.version) return;

    this.rows.put({
      entity,
      id: row.id,
      version: row.version,
      row: source === 'tombstone' ? null : withInstants(source, row),
    });
  }
}

function withInstants(entity: EntityName, row: Row): Row {
  const fields: Record<string, unknown> = row;

  for (const field of instantFields.get(entity) ?? []) {
    const value = fields[field];
    if (typeof value === 'string') fields[field] = instantOf(value);
  }

  return row;
}
