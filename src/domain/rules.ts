import type { z } from 'zod';
import type { rules } from './wording/en';

/** A way in which one field can be wrong. Forms and the server put it into words from one catalogue. */
export type Rule = keyof typeof rules;

export interface BrokenRule {
  rule: Rule;
  limit?: string | number;
}

/** The options for a zod refinement that stands for `rule`. */
export function breaks(rule: Rule, limit?: string | number): { params: BrokenRule; abort: true } {
  return { params: { rule, limit }, abort: true };
}

export function brokenRule(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): BrokenRule {
  switch (issue.code) {
    case 'custom':
      return (issue.params as BrokenRule | undefined) ?? { rule: 'invalid' };
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return { rule: 'required' };
      return issue.expected === 'int'
        ? { rule: 'wholeNumber' }
        : { rule: 'wrongType', limit: issue.expected };
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'array') return { rule: 'tooFew', limit };
      if (issue.origin !== 'string') return { rule: 'tooSmall', limit };
      return limit === 1 ? { rule: 'required' } : { rule: 'tooShort', limit };
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'array') return { rule: 'tooMany', limit };
      return { rule: issue.origin === 'string' ? 'tooLong' : 'tooLarge', limit };
    }
    case 'invalid_value':
      return { rule: 'oneOf', limit: issue.values.map(String).join(', ') };
    case 'invalid_format':
      return { rule: FORMAT_RULES[issue.format] ?? 'invalid' };
    default:
      return { rule: 'invalid' };
  }
}

const FORMAT_RULES: Record<string, Rule> = {
  email: 'email',
  guid: 'id',
  date: 'day',
  datetime: 'instant',
};
