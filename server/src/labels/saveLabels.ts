import type { Category, Grade } from '../../../src/domain/catalogue';
import type { CategoryInput, GradeInput } from '../../../src/domain/labels';
import { Problem } from '../../../src/domain/problems';
import { uniqueKey } from '../../../src/domain/text';
import type { Ledger } from '../ledger/ledger';
import { assertTeamLimit } from '../teams/limits';

export async function saveCategory(ledger: Ledger, input: CategoryInput): Promise<Category> {
  const stored = await ledger.categories.one({ id: input.id });
  if (stored?.deleted) throw new Problem('not_found', { field: 'id' });

  const categories = await ledger.categories.find({ deleted: false });
  if (
    categories.some(({ id, name }) => id !== input.id && uniqueKey(name) === uniqueKey(input.name))
  )
    throw new Problem('label_taken', { value: input.name });
  if (!stored) assertTeamLimit('categories', categories.length + 1);

  const category = { ...input, teamId: ledger.teamId };
  ledger.categories.put({ ...category, deleted: false, replacementId: null });
  return category;
}

export async function saveGrade(ledger: Ledger, input: GradeInput): Promise<Grade> {
  const stored = await ledger.grades.one({ id: input.id });
  if (stored?.deleted) throw new Problem('not_found', { field: 'id' });

  const gradeWithCode = await ledger.grades.one({ code: input.code, deleted: false });
  if (gradeWithCode && gradeWithCode.id !== input.id)
    throw new Problem('label_taken', { value: input.code });

  const { visitIntervalDays = stored?.visitIntervalDays ?? null } = input;
  const grade = { ...input, visitIntervalDays, teamId: ledger.teamId };
  ledger.grades.put({ ...grade, deleted: false, replacementId: null });
  return grade;
}
