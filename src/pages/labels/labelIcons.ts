import Category from 'iconsax-react-nativejs/dist/esm/Category';
import Medal from 'iconsax-react-nativejs/dist/esm/Medal';

export const LABEL_ICONS = { categories: Category, grades: Medal } as const;
