import Box from 'iconsax-react-nativejs/dist/esm/Box';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyNote } from '../../../components/EmptyNote';
import { SearchField } from '../../../components/fields/SearchField';
import { PageList } from '../../../components/Page';
import type { ProductGroup, ProductRow } from '../../../domain/productGroups';
import { space } from '../../../theme/tokens';
import type { StepProps } from '../useOpenVisit';
import { StepPage } from './StepPage';
import type { ProductListView } from './useProductList';

interface ProductStepPageProps extends StepProps {
  products: ProductListView<never>;
  /** Banners, which stay in view under the search field. */
  notes: ReactNode;
  dock?: ReactNode;
  heading(group: ProductGroup): ReactNode;
  row(row: ProductRow): ReactElement;
}

/** A step that is a searchable list of products. */
export function ProductStepPage({
  visit,
  products,
  notes,
  dock,
  heading,
  row,
}: ProductStepPageProps): ReactNode {
  const { t } = useTranslation('visit');
  const { entries, search, arrange } = products;
  const searching = search.trim() !== '';
  return (
    <StepPage
      list
      visit={visit}
      dock={dock}
      pinned={
        <>
          <SearchField
            placeholder={t('products.search')}
            value={search}
            onChangeText={(text) => arrange(text)}
          />
          {notes}
        </>
      }
    >
      {entries && (
        <PageList
          // A search, and the whole list after it, start from the top.
          key={String(searching)}
          data={entries}
          // Android takes the focus from an input whose row it clips as the keyboard opens.
          removeClippedSubviews={false}
          renderItem={({ item, index }) =>
            'row' in item ? (
              row(item.row)
            ) : (
              <View style={index > 0 && styles.laterHeading}>{heading(item.key)}</View>
            )
          }
          ListEmptyComponent={
            <EmptyNote
              icon={searching ? SearchNormal1 : Box}
              {...t(searching ? 'products.noMatch' : 'products.none', { returnObjects: true })}
            />
          }
        />
      )}
    </StepPage>
  );
}

const styles = StyleSheet.create({ laterHeading: { marginTop: space.cards } });
