import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Customer } from '../../domain/customers';
import { Problem } from '../../domain/problems';
import { showSuccessToast, showErrorToast } from '../../feedback/toast';
import { useBook, usePlatform } from '../../hooks/contexts';
import { useAction, type Task } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { customerFormSchema, saveCustomer } from '../../services/customers/actions';
import { findLookalikes, type Lookalike } from '../../services/customers/lookalikes';
import { useScreens } from '../navigation';
import { usePin, type PinDraft } from './usePin';

const typedSchema = customerFormSchema.omit({ lat: true, lng: true });
export type Typed = z.infer<typeof typedSchema>;

interface CustomerForm {
  form: UseFormReturn<Typed>;
  pin: PinDraft;
  isPinMissing: boolean;
  /** Likely duplicates, which the user is being asked about. */
  lookalikes: Lookalike[];
  dismissLookalikes(): void;
  save: Task<[{ despiteLookalikes: boolean }]>;
}

function typedOf(customer: Customer | null): Typed {
  const { name = '', code = '', contact = '', phone = '', address = '' } = customer ?? {};
  const { notes = '', categoryId = null, gradeId = null } = customer ?? {};
  return { name, code, contact, phone, address, notes, categoryId, gradeId };
}

/** `opened` is the customer as the form first showed it, or null for a new one. */
export function useCustomerForm(opened: Customer | null, deletedMeanwhile: boolean): CustomerForm {
  const { t } = useTranslation('customers');
  const book = useBook();
  const { haptic } = usePlatform();
  const screens = useScreens();
  const pin = usePin(opened);
  const [newId] = useState(() => book.newId());
  const [isPinMissing, setIsPinMissing] = useState(false);
  const [lookalikes, setLookalikes] = useState<Lookalike[]>([]);
  const form = useForm({ resolver: zodResolver(typedSchema), defaultValues: typedOf(opened) });
  const markSaved = useLeaveGuard(form.formState.isDirty || Boolean(opened && pin.newPin));

  async function submit(typed: Typed, despiteLookalikes: boolean): Promise<void> {
    if (!(await pin.waitForPoint())) await pin.locate.run();
    const point = await pin.waitForPoint();
    setIsPinMissing(!point);
    if (!point || !screens.isFocused()) return;

    const before = deletedMeanwhile ? null : opened;
    const id = before?.id ?? newId;
    const values = { ...typed, lat: point.lat, lng: point.lng };
    const alike = despiteLookalikes
      ? []
      : await book.db.read((sql) => findLookalikes(sql, { id, ...values }, before));
    setLookalikes(alike);
    if (alike.length > 0) return;

    await saveCustomer(book, id, values, before);
    markSaved();
    haptic('success');
    showSuccessToast(t('form.saved'));
    screens.popTo('Customer', { customerId: id });
  }

  const save = useAction(
    ({ despiteLookalikes }: { despiteLookalikes: boolean }) =>
      form.handleSubmit((typed) => submit(typed, despiteLookalikes))(),
    (message, error) => {
      if (!(error instanceof Problem) || error.code !== 'taken') return showErrorToast(message);
      const taken = t('form.codeTaken', { holder: String(error.values.holder) });
      form.setError('code', { message: taken }, { shouldFocus: true });
    },
  );

  return { form, pin, isPinMissing, lookalikes, dismissLookalikes: () => setLookalikes([]), save };
}
