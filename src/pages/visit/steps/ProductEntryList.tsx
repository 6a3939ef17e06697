import Box from 'iconsax-react-nativejs/dist/esm/Box';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyNote } from '../../../components/EmptyNote';
import { PageList } from '../../../components/Page';
import { Spinner } from '../../../components/Spinner';
import type { ProductGroup, ProductRow } from '../../../domain/productGroups';
import { space } from '../../../theme/tokens';
import type { ProductListView } from './useProductList';

/** The entries that fill a phone's screen. */
const INITIAL_ENTRY_COUNT = 8;

export interface ProductEntryListProps {
  products: ProductListView<never>;
  renderHeading(group: ProductGroup): ReactNode;
  renderRow(row: ProductRow): ReactElement;
}

/** The group headings and rows of `products`, as the content of a <Page list>. */
export function ProductEntryList({
  products: { entries, search },
  renderHeading,
  renderRow,
}: ProductEntryListProps): ReactNode {
  const { t } = useTranslation('visit');
  if (!entries) return <Spinner />;
  const isSearching = search.trim() !== '';
  return (
    <PageList
      // The key resets the scroll offset when a search starts or ends.
      key={String(isSearching)}
      data={entries}
      initialNumToRender={INITIAL_ENTRY_COUNT}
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
  );
}

const styles = StyleSheet.create({ subsequentHeading: { marginTop: space.cards } });
