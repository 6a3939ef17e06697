import { z } from 'zod';
import * as field from './fields';
import { LIMITS } from './limits';
import { FieldProblem } from './problems';

export const categorySchema = z.object({ id: z.string(), teamId: z.string(), name: z.string() });
export type Category = z.infer<typeof categorySchema>;

export const gradeSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  code: z.string(),
  color: z.string(),
  visitIntervalDays: z.number().nullable().describe('Null if its customers are never due.'),
});
export type Grade = z.infer<typeof gradeSchema>;

export const STARTING_CATEGORIES = [
  'Grocery',
  'Kiosk',
  'Minimarket',
  'Pharmacy',
  'Wholesale',
] as const;

export const STARTING_GRADES = [
  { code: 'A', color: '#047857', visitIntervalDays: null },
  { code: 'B', color: '#1D4ED8', visitIntervalDays: null },
  { code: 'C', color: '#A34A08', visitIntervalDays: null },
  { code: 'D', color: '#6D28D9', visitIntervalDays: null },
  { code: 'E', color: '#57534E', visitIntervalDays: null },
] as const;

export const productSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  name: z.string(),
  sku: z.string(),
  unit: z.string(),
  unitPrice: z.string(),
  active: z.boolean(),
});
export type Product = z.infer<typeof productSchema>;

export const productFields = {
  name: field.text(200).min(1),
  sku: field.text(LIMITS.code),
  unit: field.text(LIMITS.code),
  unitPrice: field.money,
  active: z.boolean(),
};

/** The id and the fields to set. */
export const productInputSchema = z.object(productFields).partial().extend({ id: field.id });
export type ProductInput = z.infer<typeof productInputSchema>;

export function applyProduct(stored: Product | null, input: ProductInput, teamId: string): Product {
  if (stored) return { ...stored, ...input };
  const { name, unitPrice } = input;
  if (name === undefined) throw new FieldProblem('name', { rule: 'required' });
  if (unitPrice === undefined) throw new FieldProblem('unitPrice', { rule: 'required' });
  return { teamId, sku: '', unit: '', active: true, ...input, name, unitPrice };
}
