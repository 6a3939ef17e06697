import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import Money from 'iconsax-react-nativejs/dist/esm/Money';
import People from 'iconsax-react-nativejs/dist/esm/People';
import { useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoiceField } from '../../components/fields/FormChoiceField';
import { FormField } from '../../components/fields/TextField';
import { wallClock } from '../../domain/days';
import type { NewTeam } from '../../domain/teams';
import { useNow } from '../../hooks/useNow';
import { buildCurrencyChoices, buildZoneChoices } from './teamChoices';

interface TeamFieldsProps {
  control: Control<NewTeam, unknown, NewTeam>;
  currencyHint?: string;
  isCurrencyLocked?: boolean;
}

export function TeamFields({
  control,
  currencyHint,
  isCurrencyLocked,
}: TeamFieldsProps): ReactNode {
  const { t } = useTranslation('auth');
  const now = useNow();
  const [timeZone, currency] = useWatch({ control, name: ['timeZone', 'currency'] });
  const [zoneChoices] = useState(() => buildZoneChoices(timeZone));
  const [currencyChoices] = useState(() => buildCurrencyChoices(currency));
  const localTime = timeZone && wallClock(now, timeZone).toISOString().slice(11, 16);
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('create.name')}
        icon={People}
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FormChoiceField
        control={control}
        name="timeZone"
        label={t('create.zone')}
        icon={Clock}
        placeholder={t('create.choose')}
        hint={localTime && t('create.zoneTime', { time: localTime })}
        options={zoneChoices}
      />
      <FormChoiceField
        control={control}
        name="currency"
        label={t('create.currency')}
        icon={isCurrencyLocked ? Lock : Money}
        placeholder={t('create.choose')}
        hint={currencyHint}
        disabled={isCurrencyLocked}
        options={currencyChoices}
      />
    </>
  );
}
