import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminGuard } from '../../components/AdminGuard';
import { RowSlice } from '../../components/Card';
import { StyleSheet, View } from 'react-native';
import { EmptyNote } from '../../components/EmptyNote';
import { SearchField } from '../../components/fields/SearchField';
import { Page, PageList } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import { Spinner } from '../../components/Spinner';
import { space } from '../../theme/tokens';
import { useImportAction } from '../imports/useImportAction';
import { useScreens } from '../navigation';
import { ProductRow } from './ProductRow';
import { useProductList } from './useProductList';

export function ProductListScreen(): ReactNode {
  return (
    <AdminGuard namespace="products">
      <ProductList />
    </AdminGuard>
  );
}

function ProductList(): ReactNode {
  const { t } = useTranslation('products');
  const screens = useScreens();
  const { productPage, status, search, setSearch, loadMore } = useProductList();
  const importAction = useImportAction('products');
  const addAction = { icon: Add, label: t('add'), onPress: () => screens.navigate('ProductForm') };

  if (!productPage?.totalCount) {
    return (
      <Page title={t('title')} status={status}>
        {productPage ? (
          <EmptyNote
            icon={Box}
            title={t('empty.title')}
            body={t('empty.body')}
            action={addAction}
            secondaryAction={importAction}
          />
        ) : (
          <Spinner />
        )}
      </Page>
    );
  }
  const { products } = productPage;
  return (
    <Page
      list
      title={t('title')}
      status={status}
      actions={<RoundButton look="accent" {...addAction} />}
      pinned={
        <View style={styles.toolbar}>
          <View style={styles.search}>
            <SearchField placeholder={t('search')} value={search} onChangeText={setSearch} />
          </View>
          <RoundButton {...importAction} />
        </View>
      }
    >
      <PageList
        data={products}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowSlice first={index === 0} last={index === products.length - 1}>
            <ProductRow product={item} />
          </RowSlice>
        )}
        initialNumToRender={14}
        onEndReached={loadMore}
        ListEmptyComponent={
          <EmptyNote
            icon={SearchNormal1}
            title={t('noMatch.title')}
            body={t('noMatch.body')}
            action={addAction}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: space.cards },
  search: { flex: 1 },
});
