import Box from 'iconsax-react-nativejs/dist/esm/Box';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyNote } from '../../../components/EmptyNote';
import { PageList } from '../../../components/Page';
import { Spinner } from '../../../components/Spinner';
import {
  getEntryKey,
  isProductEntry,
  type ProductGroup,
  type ProductRow,
} from '../../../domain/productGroups';
import type { DraftProductLine } from '../../../domain/visitDraft';
import { findLine } from '../../../domain/visitLines';
import { space } from '../../../theme/tokens';
import type { ProductListView } from './useProductGroups';

/** The entries that fill a phone's screen. */
const INITIAL_ENTRY_COUNT = 8;

/** Passes the lines to the rows, so that editing one does not re-render the list. */
const LinesContext = createContext<readonly DraftProductLine[]>([]);

export interface ProductEntryListProps<Line> {
  products: ProductListView<Line>;
  lines: readonly Line[];
  renderHeading(group: ProductGroup): ReactNode;
  renderRow(row: ProductRow, line: Line | undefined): ReactNode;
}

/** The group headings and rows of `products`, as the content of a <Page list>. */
export function ProductEntryList<Line extends DraftProductLine>({
  products: { entries, search },
  lines,
  renderHeading,
  renderRow,
}: ProductEntryListProps<Line>): ReactNode {
  const { t } = useTranslation('visit');
  if (!entries) return <Spinner />;
  const isSearching = search.trim() !== '';
  return (
    <LinesContext value={lines}>
      <PageList
        // The key resets the scroll offset when a search starts or ends.
        key={String(isSearching)}
        data={entries}
        keyExtractor={getEntryKey}
        initialNumToRender={INITIAL_ENTRY_COUNT}
        // Android blurs an input whose row is clipped when the keyboard opens.
        removeClippedSubviews={false}
        renderItem={({ item, index }) =>
          isProductEntry(item) ? (
            <ProductCell
              product={item}
              first={!isProductEntry(entries[index - 1])}
              last={!isProductEntry(entries[index + 1])}
              renderRow={renderRow}
            />
          ) : (
            <View style={index > 0 && styles.subsequentHeading}>{renderHeading(item)}</View>
          )
        }
        ListEmptyComponent={
          <EmptyNote
            icon={isSearching ? SearchNormal1 : Box}
            {...t(isSearching ? 'products.noMatch' : 'products.none', { returnObjects: true })}
          />
        }
      />
    </LinesContext>
  );
}

function ProductCell<Line extends DraftProductLine>({
  renderRow,
  ...row
}: ProductRow & Pick<ProductEntryListProps<Line>, 'renderRow'>): ReactNode {
  const lines = useContext(LinesContext) as readonly Line[];
  return renderRow(row, findLine(lines, row.product.id));
}

const styles = StyleSheet.create({ subsequentHeading: { marginTop: space.cards } });
