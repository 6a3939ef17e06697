import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../components/fields/SearchField';
import type { DraftProductLine } from '../../../domain/visitDraft';
import type { StepProps } from '../useOpenVisit';
import { ProductEntryList, type ProductEntryListProps } from './ProductEntryList';
import { StepPage } from './StepPage';

interface ProductStepPageProps<Line> extends StepProps, ProductEntryListProps<Line> {
  /** Pinned below the search field. */
  banners: ReactNode;
  dock?: ReactNode;
}

/** The layout of the order and inventory steps: a searchable product list. */
export function ProductStepPage<Line extends DraftProductLine>({
  visit,
  banners,
  dock,
  ...listProps
}: ProductStepPageProps<Line>): ReactNode {
  const { t } = useTranslation('visit');
  const { entries, search, setSearch } = listProps.products;
  const isCatalogueEmpty = search === '' && entries?.length === 0;
  return (
    <StepPage
      list
      visit={visit}
      dock={dock}
      pinned={
        !isCatalogueEmpty && (
          <>
            <SearchField
              placeholder={t('products.search')}
              value={search}
              onChangeText={(text) => setSearch(text)}
            />
            {banners}
          </>
        )
      }
    >
      <ProductEntryList {...listProps} />
    </StepPage>
  );
}
