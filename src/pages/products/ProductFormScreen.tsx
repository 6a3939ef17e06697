import Barcode from 'iconsax-react-nativejs/dist/esm/Barcode';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Box1 from 'iconsax-react-nativejs/dist/esm/Box1';
import Money from 'iconsax-react-nativejs/dist/esm/Money';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';
import { AdminGuard } from '../../components/AdminGuard';
import { Banner } from '../../components/Banner';
import { MainButton, SideButton } from '../../components/buttons';
import { Card, RowGroup } from '../../components/Card';
import { getNextFieldProps } from '../../components/fields/getNextFieldProps';
import { EmptyNote } from '../../components/EmptyNote';
import { FormField } from '../../components/fields/TextField';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { useIdentity } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { joinWithDots } from '../../i18n/formats';
import { readProduct, type ProductState } from '../../services/products/reads';
import type { ScreenProps } from '../navigation';
import { useProductForm } from './useProductForm';

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>): ReactNode {
  const id = route.params?.productId;
  return (
    <AdminGuard namespace="products">
      {id ? (
        <ExistingProductForm key={id} id={id} />
      ) : (
        <ProductForm product={null} failedOperation={null} />
      )}
    </AdminGuard>
  );
}

function ExistingProductForm({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('products');
  const productState = useLocal(readProduct, id);
  if (productState?.product) return <ProductForm {...productState} />;
  return (
    <Page title={t('form.edit')}>
      {productState ? (
        <EmptyNote icon={Box} title={t('missing.title')} body={t('missing.body')} />
      ) : (
        <Spinner />
      )}
    </Page>
  );
}

function ProductForm({ product, failedOperation }: ProductState): ReactNode {
  const { t } = useTranslation(['products', 'common']);
  const { currency } = useIdentity().team;
  const sync = useSyncSummary();
  const { form, save } = useProductForm(product);
  const { control } = form;
  const active = useController({ control, name: 'active' }).field;
  const saveAndClose = (): void => void save.run('close');

  return (
    <Page
      title={t(product ? 'form.edit' : 'form.new')}
      status={joinWithDots(t('title'), sync.text)}
      dock={
        <>
          {!product && (
            <SideButton fill label={t('form.another')} onPress={() => save.run('addAnother')} />
          )}
          <MainButton
            fill
            label={t('common:save')}
            icon={TickCircle}
            busy={save.busy}
            onPress={saveAndClose}
          />
        </>
      }
    >
      {failedOperation && (
        <Banner
          tone="error"
          message={t('form.refused', { message: failedOperation.error?.message ?? '' })}
        />
      )}
      <Card>
        <FormField
          control={control}
          name="name"
          label={t('form.name')}
          icon={Box}
          autoFocus={!product}
          autoComplete="off"
          {...getNextFieldProps(form, 'sku')}
        />
        <FormField
          control={control}
          name="sku"
          label={t('form.sku')}
          icon={Barcode}
          placeholder={t('form.optional')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          {...getNextFieldProps(form, 'unit')}
        />
        <FormField
          control={control}
          name="unit"
          label={t('form.unit')}
          icon={Box1}
          placeholder={t('form.optional')}
          hint={t('form.unitExample')}
          autoCapitalize="none"
          {...getNextFieldProps(form, 'unitPrice')}
        />
        <FormField
          control={control}
          name="unitPrice"
          label={t('form.price')}
          icon={Money}
          hint={t('form.priceHint', { currency })}
          inputMode="decimal"
          autoComplete="off"
          selectTextOnFocus
          enterKeyHint="done"
          onSubmitEditing={saveAndClose}
        />
      </Card>
      <RowGroup>
        <Row
          title={t('form.active')}
          body={t(active.value ? 'form.activeBody' : 'form.inactiveBody')}
          trailing={
            <Switch
              aria-label={t('form.active')}
              value={active.value}
              onValueChange={active.onChange}
            />
          }
        />
      </RowGroup>
    </Page>
  );
}
