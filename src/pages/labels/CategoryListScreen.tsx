import type { ReactNode } from 'react';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { LIMITS } from '../../domain/limits';
import { useLocal } from '../../hooks/useLocal';
import { readLabels } from '../../services/customers/labels';
import { useScreens } from '../navigation';
import { LABEL_ICONS } from './labelIcons';
import { LabelListPage } from './LabelListPage';

export function CategoryListScreen(): ReactNode {
  const screens = useScreens();
  const labels = useLocal(readLabels);
  const categories = labels && [...labels.categories.values()];
  return (
    <LabelListPage
      collection="categories"
      labels={categories}
      isFull={(categories?.length ?? 0) >= LIMITS.categories}
      onAdd={() => screens.navigate('CategoryForm')}
      renderRow={({ id, name }, customerCountText) => (
        <Row
          leading={<IconWell icon={LABEL_ICONS.categories} />}
          title={name}
          body={customerCountText}
          onPress={() => screens.navigate('CategoryForm', { categoryId: id })}
        />
      )}
    />
  );
}
