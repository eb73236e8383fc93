import SchemaBuilder from '@pothos/core';
import type { Context } from './context';

export const builder = new SchemaBuilder<{ Context: Context; DefaultFieldNullability: false }>({
  defaultFieldNullability: false,
});

export type Types = typeof builder.$inferSchemaTypes;

builder.queryType({});
builder.mutationType({});
builder.subscriptionType({});
