import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { StateChip } from '../../components/chips';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import type { SetupSteps } from '../../services/home/setupStatus';
import { ImportSetupRow } from '../imports/entryRows';
import { useScreens } from '../navigation';

/** The steps that the admin of an empty team completes before the first visit. */
export function SetupChecklist({
  steps,
  onClockIn,
}: {
  steps: SetupSteps;
  onClockIn(): void;
}): ReactNode {
  const { t } = useTranslation('home');
  const screens = useScreens();
  const items = [
    { step: 'product', icon: Box, onPress: () => screens.navigate('ProductForm') },
    { step: 'customer', icon: Shop, onPress: () => screens.navigate('CustomerForm') },
    { step: 'member', icon: UserAdd, onPress: () => screens.navigate('Invites', { create: true }) },
    { step: 'clockIn', icon: Clock, onPress: onClockIn },
  ] as const;
  return (
    <Section title={t('setup.title')}>
      <RowGroup>
        {items.map(({ step, icon, onPress }) => (
          <Row
            key={step}
            title={t(`setup.${step}.title`)}
            body={t(`setup.${step}.body`)}
            leading={
              steps[step] ? <IconWell icon={TickCircle} tone="good" /> : <IconWell icon={icon} />
            }
            trailing={steps[step] && <StateChip tone="good" label={t('setup.done')} />}
            onPress={steps[step] ? undefined : onPress}
          />
        ))}
        {!(steps.product && steps.customer) && <ImportSetupRow />}
      </RowGroup>
    </Section>
  );
}
