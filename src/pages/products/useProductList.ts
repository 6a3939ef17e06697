import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocal } from '../../hooks/useLocal';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { joinWithDots } from '../../i18n/formats';
import { readProductPage, type ProductPage } from '../../services/products/reads';

const INITIAL_ROW_LIMIT = 100;

interface ProductList {
  productPage: ProductPage | undefined;
  status: string;
  search: string;
  setSearch(text: string): void;
  loadMore(): void;
}

export function useProductList(): ProductList {
  const { t } = useTranslation('products');
  const [{ search, limit }, setQuery] = useState({ search: '', limit: INITIAL_ROW_LIMIT });
  const productPage = useLocal(readProductPage, search, limit);
  const sync = useSyncSummary();
  const { totalCount = 0, inactiveCount = 0 } = productPage ?? {};
  return {
    productPage,
    status: joinWithDots(
      productPage && t('count', { count: totalCount }),
      inactiveCount > 0 && t('inactiveCount', { count: inactiveCount }),
      sync.text,
    ),
    search,
    setSearch: (text) => setQuery({ search: text, limit: INITIAL_ROW_LIMIT }),
    loadMore() {
      if (productPage?.products.length === limit) setQuery({ search, limit: limit * 2 });
    },
  };
}
