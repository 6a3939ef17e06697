import Box from 'iconsax-react-nativejs/dist/esm/Box';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyNote } from '../../../components/EmptyNote';
import { SearchField } from '../../../components/fields/SearchField';
import { PageList } from '../../../components/Page';
import { Spinner } from '../../../components/Spinner';
import type { ProductGroup, ProductRow } from '../../../domain/productGroups';
import { space } from '../../../theme/tokens';
import type { StepProps } from '../useOpenVisit';
import { StepPage } from './StepPage';
import type { ProductListView } from './useProductList';

interface ProductStepPageProps extends StepProps {
  products: ProductListView<never>;
  /** Pinned below the search field. */
  banners: ReactNode;
  dock?: ReactNode;
  renderHeading(group: ProductGroup): ReactNode;
  renderRow(row: ProductRow): ReactElement;
}

/** The layout of the order and inventory steps: a searchable product list. */
export function ProductStepPage({
  visit,
  products,
  banners,
  dock,
  renderHeading,
  renderRow,
}: ProductStepPageProps): ReactNode {
  const { t } = useTranslation('visit');
  const { entries, search, setSearch } = products;
  const isSearching = search.trim() !== '';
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
            onChangeText={(text) => setSearch(text)}
          />
          {banners}
        </>
      }
    >
      {entries ? (
        <PageList
          // The key resets the scroll offset when a search starts or ends.
          key={String(isSearching)}
          data={entries}
          // Android blurs an input whose row is clipped when the keyboard opens.
          removeClippedSubviews={false}
          renderItem={({ item, index }) =>
            'row' in item ? (
              renderRow(item.row)
            ) : (
              <View style={index > 0 && styles.subsequentHeading}>{renderHeading(item.key)}</View>
            )
          }
          ListEmptyComponent={
            <EmptyNote
              icon={isSearching ? SearchNormal1 : Box}
              {...t(isSearching ? 'products.noMatch' : 'products.none', { returnObjects: true })}
            />
          }
        />
      ) : (
        <Spinner />
      )}{' '}
    </StepPage>
  );
}

const styles = StyleSheet.create({ subsequentHeading: { marginTop: space.cards } });
