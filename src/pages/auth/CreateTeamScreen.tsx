import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Money from 'iconsax-react-nativejs/dist/esm/Money';
import People from 'iconsax-react-nativejs/dist/esm/People';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { FormField } from '../../components/fields/TextField';
import { wallClock } from '../../domain/days';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNow } from '../../hooks/useNow';
import type { GuestProps } from './navigation';
import { RequestErrorBanner } from './RequestErrorBanner';
import { GuestPage } from './GuestPage';
import { useCreateTeamForm } from './useCreateTeamForm';

export function CreateTeamScreen({ navigation }: GuestProps<'CreateTeam'>): ReactNode {
  const { t } = useTranslation(['auth', 'rules']);
  const { form, zones, currencies } = useCreateTeamForm();
  const zone = useController({ control: form.control, name: 'timeZone' });
  const currency = useController({ control: form.control, name: 'currency' });
  const now = useNow();
  const localTime =
    zone.field.value && wallClock(now, zone.field.value).toISOString().slice(11, 16);
  useLeaveGuard(form.formState.isDirty);

  return (
    <GuestPage title={t('create.title')} subtitle={t('create.subtitle')} onBack={navigation.goBack}>
      <Card headline>
        <RequestErrorBanner request={form} />
        <FormField
          control={form.control}
          name="name"
          label={t('create.name')}
          icon={People}
          autoComplete="organization"
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <ChoiceField
          label={t('create.zone')}
          icon={Clock}
          placeholder={t('create.choose')}
          hint={localTime && t('create.zoneTime', { time: localTime })}
          error={zone.fieldState.error && t('rules:required')}
          options={zones}
          value={zone.field.value}
          onChange={zone.field.onChange}
        />
        <ChoiceField
          label={t('create.currency')}
          icon={Money}
          placeholder={t('create.choose')}
          error={currency.fieldState.error && t('rules:required')}
          options={currencies}
          value={currency.field.value}
          onChange={currency.field.onChange}
        />
        <MainButton label={t('create.action')} busy={form.busy} onPress={form.submit} />
      </Card>
    </GuestPage>
  );
}
