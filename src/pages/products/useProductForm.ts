import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { productFields, type Product } from '../../domain/catalogue';
import { typedAmount } from '../../domain/fields';
import { showSuccessToast, showErrorToast } from '../../feedback/toast';
import { useBook } from '../../hooks/contexts';
import { useAction, type Task } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import {
  saveProduct,
  DuplicateSkuError,
  type ProductDetails,
} from '../../services/products/saveProduct';
import { useScreens } from '../navigation';

const formSchema = z.object({ ...productFields, unitPrice: typedAmount(productFields.unitPrice) });

const DEFAULT_VALUES: ProductDetails = { name: '', sku: '', unit: '', unitPrice: '', active: true };

interface ProductForm {
  form: UseFormReturn<ProductDetails, unknown, ProductDetails>;
  save: Task<[afterSave: 'close' | 'addAnother']>;
}

/** Form state for editing `product`, or for creating one if it is null. */
export function useProductForm(product: Product | null): ProductForm {
  const { t } = useTranslation('products');
  const book = useBook();
  const screens = useScreens();
  // Edits are diffed against this snapshot, so that a save does not revert concurrently pulled changes.
  const [initialProduct] = useState(product);
  const [id, setId] = useState(() => initialProduct?.id ?? book.newId());
  const form = useForm<ProductDetails, unknown, ProductDetails>({
    resolver: zodResolver(formSchema),
    defaultValues: initialProduct ?? DEFAULT_VALUES,
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  const save: ProductForm['save'] = useAction(
    async (afterSave) => {
      let isSaved = false;
      await form.handleSubmit(async (details) => {
        await saveProduct(book, id, details, initialProduct);
        showSuccessToast(t('form.saved', { name: details.name }));
        isSaved = true;
      })();
      if (!isSaved) return;
      if (afterSave === 'close') {
        allowLeaving();
        if (screens.isFocused()) screens.goBack();
      } else {
        setId(book.newId());
        form.reset(DEFAULT_VALUES, { keepFieldsRef: true });
        form.setFocus('name');
      }
    },
    (message, error) => {
      if (!(error instanceof DuplicateSkuError)) return showErrorToast(message);
      form.setError(
        'sku',
        { message: t('form.skuTaken', { name: error.conflictingProduct.name }) },
        { shouldFocus: true },
      );
    },
  );
  return { form, save };
}
