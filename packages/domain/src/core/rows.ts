import type { EntityName, Row } from './entities';

/** The fields of a row that hold the id of another row. */
export type Reference<Entity extends EntityName> = Extract<keyof Row<Entity>, `${string}Id`>;

/** One team's data, as a command reads it. */
export interface Rows {
  get<Entity extends EntityName>(entity: Entity, id: string): Row<Entity> | undefined;
  where<Entity extends EntityName>(entity: Entity, field: Reference<Entity>, id: string): Row<Entity>[];
  /** The version of the row's tombstone, if it was deleted. */
  deletedVersion(entity: EntityName, id: string): number | undefined;
}

/** A row at one version. No row means that this version deleted it. */
export interface RowVersion<Entity extends EntityName = EntityName> {
  entity: Entity;
  id: string;
  version: number;
  row: Row<Entity> | null;
}

export interface Change<Entity extends EntityName = EntityName> extends RowVersion<Entity> {
  before: Row<Entity> | null;
}

export const isAbout = <Entity extends EntityName>(
  change: Change,
  entity: Entity,
): change is Change<Entity> => change.entity === entity;

/** Rows in memory, laid over the rows below, which it never changes. */
export class RowLayer implements Rows {
  private readonly tables = new Map<EntityName, Map<string, RowVersion>>();

  constructor(private readonly below?: Rows) {}

  get<Entity extends EntityName>(entity: Entity, id: string): Row<Entity> | undefined {
    const own = this.table(entity).get(id);

    return own ? (own.row ?? undefined) : this.below?.get(entity, id);
  }

  where<Entity extends EntityName>(entity: Entity, field: Reference<Entity>, id: string): Row<Entity>[] {
    const table = this.table(entity);
    const found = this.below?.where(entity, field, id).filter((row) => !table.has(row.id)) ?? [];

    for (const { row } of table.values()) {
      if (row && row[field] === id) found.push(row);
    }

    return found;
  }

  deletedVersion(entity: EntityName, id: string): number | undefined {
    const own = this.table(entity).get(id);
    if (!own) return this.below?.deletedVersion(entity, id);

    return own.row ? undefined : own.version;
  }

  put(version: RowVersion): void {
    this.table(version.entity).set(version.id, version);
  }

  /** What this layer itself holds of one entity, by id. */
  table<Entity extends EntityName>(entity: Entity): Map<string, RowVersion<Entity>> {
    const table = this.tables.get(entity) ?? new Map();
    this.tables.set(entity, table);

    return table;
  }
}
