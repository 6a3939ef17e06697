import type { Instant } from '../../src/domain/days';
import type { UserSession } from './accounts';
import { createOperation, type Operation } from './apiClient';
import type { Shop } from './shops';

export function createCustomerOperation(
  owner: UserSession,
  shop: Shop,
  createdAt: Instant,
): Operation {
  const { pin, category, grade, streetPoint, typicalOrder, ...fields } = shop;
  const { categories, grades } = owner.snapshot;
  return createOperation('customers', shop.id, {
    ...fields,
    ...pin,
    ownerId: owner.userId,
    categoryId: categories.find(({ name }) => name === category)?.id ?? null,
    gradeId: grades.find(({ code }) => code === grade)?.id ?? null,
    createdAt,
  });
}
