import type { Category, Grade } from '../domain/catalogue';
import type {
  CategoryInput,
  GradeInput,
  LabelCollection,
  LabelRemoval,
  LabelRemovalResult,
} from '../domain/labels';

export interface LabelCalls {
  saveCategory(input: CategoryInput): Promise<Category>;
  saveGrade(input: GradeInput): Promise<Grade>;
  /** Moves one chunk of the label's customers. Call it again while the result has `hasMore`. */
  removeLabel(
    collection: LabelCollection,
    id: string,
    removal: LabelRemoval,
  ): Promise<LabelRemovalResult>;
}

export function createLabelCalls(post: <T>(url: string, body: object) => Promise<T>): LabelCalls {
  return {
    saveCategory: (input) => post('/categories', input),
    saveGrade: (input) => post('/grades', input),
    removeLabel: (collection, id, removal) =>
      post(`/${collection}/${encodeURIComponent(id)}/remove`, removal),
  };
}
