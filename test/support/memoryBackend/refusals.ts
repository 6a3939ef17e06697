import { createInstance } from 'i18next';
import type { z } from 'zod';
import {
  FieldProblem,
  Problem,
  PROBLEM_STATUS,
  problemMessage,
} from '../../../src/domain/problems';
import { brokenRule } from '../../../src/domain/rules';
import { problems, rules, terms } from '../../../src/domain/wording/en';

const wording = createInstance();
void wording.init({
  lng: 'en',
  resources: { en: { problems, rules, terms } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function checked<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const issue = result.error.issues[0]!;
  throw new FieldProblem(issue.path.join('.') || 'record', brokenRule(issue));
}

/** The status and body that the server answers a problem with. Any other error is a bug, and is thrown on. */
export function answerTo(problem: unknown) {
  if (!(problem instanceof Problem)) throw problem;
  const message = problemMessage(problem, (key, values) => wording.t(key, values));
  return { status: PROBLEM_STATUS[problem.code], error: { code: problem.code, message } };
}
