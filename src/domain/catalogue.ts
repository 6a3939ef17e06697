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

/** The colours that the app offers. Each is legible as text on its own tint, and under white text. */
export const GRADE_COLORS = {
  green: '#047857',
  teal: '#155E75',
  blue: '#1D4ED8',
  purple: '#6D28D9',
  red: '#BE123C',
  rust: '#A34A08',
  grey: '#57534E',
} as const;

export const STARTING_GRADES = [
  { code: 'A', color: GRADE_COLORS.green, visitIntervalDays: null },
  { code: 'B', color: GRADE_COLORS.blue, visitIntervalDays: null },
  { code: 'C', color: GRADE_COLORS.rust, visitIntervalDays: null },
  { code: 'D', color: GRADE_COLORS.purple, visitIntervalDays: null },
  { code: 'E', color: GRADE_COLORS.grey, visitIntervalDays: null },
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
type ProductInput = z.infer<typeof productInputSchema>;

export function applyProduct(stored: Product | null, input: ProductInput, teamId: string): Product {
  if (stored) return { ...stored, ...input };
  const { name, unitPrice } = input;
  if (name === undefined) throw new FieldProblem('name', { rule: 'required' });
  if (unitPrice === undefined) throw new FieldProblem('unitPrice', { rule: 'required' });
  return { teamId, sku: '', unit: '', active: true, ...input, name, unitPrice };
}
