import { z } from 'zod';
import * as field from '../domain/fields';

function getParamSchema(name: string): z.ZodType {
  if (name.endsWith('Id')) return field.id;
  if (name === 'date') return field.day;
  if (name === 'month') return field.month;
  return z.string();
}

/** Validates the route `params` parsed from a URL. A parameter's name determines its schema. */
export function hasValidParams({ params = {} }: { params?: object }): boolean {
  return Object.entries(params).every(
    ([name, value]) => getParamSchema(name).optional().safeParse(value).success,
  );
}
