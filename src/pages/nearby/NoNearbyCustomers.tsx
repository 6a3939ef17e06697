import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/buttons';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { useScreens } from '../navigation';

interface NoNearbyCustomersProps {
  /** The formatted radius. */
  radius: string;
  /** Undefined at the largest radius, where the action is to add a customer. */
  onWiden?(): void;
}

export function NoNearbyCustomers({ radius, onWiden }: NoNearbyCustomersProps): ReactNode {
  const { t } = useTranslation(['map', 'customers']);
  const screens = useScreens();
  return (
    <Row
      card
      leading={<IconWell icon={Shop} />}
      title={t('nearby.empty', { radius })}
      trailing={
        <LinkButton
          pill
          label={t(onWiden ? 'nearby.widen' : 'customers:add')}
          onPress={onWiden ?? (() => screens.push('CustomerForm'))}
        />
      }
    />
  );
}
