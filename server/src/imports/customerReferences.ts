// The categories, grades and owners that customer rows name.
import { randomUUID } from 'node:crypto';
import type { Customer } from '../../../src/domain/customers';
import { foldText } from '../../../src/domain/text';
import { saveCategory } from '../labels/saveLabels';
import type { Ledger } from '../ledger/ledger';
import { assertTeamLimit } from '../teams/limits';
import type { Translator } from '../wording';
import type { ParsedRow } from './parser/parseFile';
import type { RowValues } from './parser/parseValues';

export type ReferenceIds = Partial<Pick<Customer, 'categoryId' | 'gradeId' | 'ownerId'>>;

export interface CustomerReferences {
  /** Returns the ids of what `values` names, and creates its category if that is new. */
  resolveIds(
    values: RowValues,
    currentOwnerId?: string,
  ): Promise<ReferenceIds | { errorMessage: string }>;
  /** The inverse of `resolveIds`. */
  resolveNames(ids: ReferenceIds): Pick<RowValues, 'category' | 'grade' | 'owner'>;
}

export async function loadReferences(
  ledger: Ledger,
  rows: readonly ParsedRow[],
  t: Translator,
): Promise<CustomerReferences> {
  const categories = await ledger.categories.find({ deleted: false });
  const grades = await ledger.grades.find({ deleted: false });
  const members = rows.some(({ values }) => values.owner)
    ? await ledger.members.findAny([{ active: true }, { active: false }])
    : [];
  // The exact name takes precedence, because a team can have both "Cafe" and "Café".
  const categoryIdsByName = new Map(categories.map(({ id, name }) => [name, id]));
  const categoryIdsByKey = new Map(categories.map(({ id, name }) => [foldText(name), id]));
  const categoryNamesById = new Map(categories.map(({ id, name }) => [id, name]));
  const membersByEmail = new Map(members.map((member) => [member.email, member]));
  const emailsById = new Map(members.map(({ id, email }) => [id, email]));

  async function findOrCreateCategory(name: string): Promise<string> {
    const existingId = categoryIdsByName.get(name) ?? categoryIdsByKey.get(foldText(name));
    if (existingId) return existingId;
    const { id } = await saveCategory(ledger, { id: randomUUID(), name });
    categoryIdsByKey.set(foldText(name), id);
    categoryNamesById.set(id, name);
    return id;
  }

  return {
    async resolveIds({ category, grade, owner }, currentOwnerId) {
      const ids: ReferenceIds = {};
      if (grade) {
        ids.gradeId = grades.find(({ code }) => code === grade)?.id;
        if (!ids.gradeId) return { errorMessage: t('imports:unknownGrade', { grade }) };
      }
      if (owner) {
        const member = membersByEmail.get(owner);
        if (!member) return { errorMessage: t('imports:unknownOwner', { owner }) };
        if (!member.active && member.id !== currentOwnerId)
          return { errorMessage: t('imports:inactiveOwner', { owner }) };
        ids.ownerId = member.id;
      }
      if (category) ids.categoryId = await findOrCreateCategory(category);
      return ids;
    },

    resolveNames: ({ categoryId, gradeId, ownerId }) => ({
      category: categoryNamesById.get(categoryId ?? ''),
      grade: grades.find(({ id }) => id === gradeId)?.code,
      owner: emailsById.get(ownerId ?? ''),
    }),
  };
}

/** Throws if creating the missing ones of `categoryKeys` would take the team past its limit. */
export async function checkCategoryLimit(
  ledger: Ledger,
  categoryKeys: Iterable<string>,
): Promise<void> {
  const categories = await ledger.categories.find({ deleted: false });
  const keys = new Set([...categories.map(({ name }) => foldText(name)), ...categoryKeys]);
  assertTeamLimit('categories', keys.size);
}
