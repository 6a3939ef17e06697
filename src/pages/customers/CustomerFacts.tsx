import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import NoteText from 'iconsax-react-nativejs/dist/esm/NoteText';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import User from 'iconsax-react-nativejs/dist/esm/User';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/buttons';
import { GradeTile } from '../../components/GradeTile';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { leadsPeople } from '../../domain/access';
import { pinOf } from '../../domain/geo';
import { showErrorToast } from '../../feedback/toast';
import { useFormats, useIdentity, usePlatform } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { joinWithDots } from '../../i18n/formats';
import type { CustomerDetails } from '../../services/customers/details';
import type { Labels } from '../../services/customers/labels';
import { subjectOf } from '../../services/outbox/entries';
import { CustomerHandoverButton } from '../handover/CustomerHandoverButton';
import { useScreens } from '../navigation';
import { SyncChipLine } from '../sync/SyncChipLine';
import { CustomerMapCard } from './CustomerMapCard';
import { DirectionsButton } from './DirectionsButton';

/** Shows a customer's map and fields. The name is repeated because the header truncates it. */
export function CustomerFacts({
  details: { customer, pinMoves },
  labels,
}: {
  details: CustomerDetails;
  labels: Labels | undefined;
}): ReactNode {
  const { t } = useTranslation('customers');
  const format = useFormats();
  const { user } = useIdentity();
  const { handoff } = usePlatform();
  const screens = useScreens();
  const { name, address, code, contact, phone, notes } = customer;
  // `call` rejects on a device without a dialer, and on iOS when the user cancels the prompt.
  const call = useAction(
    () => handoff.call(phone),
    () => showErrorToast(t('detail.callNotStarted', { phone })),
  );
  const owner = labels?.members.get(customer.ownerId);
  const grade = labels?.grades.get(customer.gradeId);
  const pin = pinOf(customer);

  return (
    <CustomerMapCard customer={customer} grade={grade}>
      <Row
        leading={<GradeTile grade={grade} />}
        title={name}
        body={
          owner && t(owner.id === user.id ? 'detail.yours' : 'detail.owner', { name: owner.name })
        }
        trailing={leadsPeople(user) && <CustomerHandoverButton customer={customer} />}
      >
        <SyncChipLine subject={subjectOf('customers', customer.id)} />
      </Row>
      <Row
        leading={<IconWell icon={Location} />}
        title={address || t('detail.noAddress')}
        titleColor={address ? 'ink' : 'secondary'}
        body={code && t('detail.code', { code })}
        trailing={pin && <DirectionsButton destination={pin} />}
      />
      {Boolean(contact || phone) && (
        <Row
          leading={<IconWell icon={phone ? Call : User} />}
          title={contact || phone}
          body={contact && phone}
          trailing={phone !== '' && <LinkButton label={t('detail.call')} onPress={call.run} />}
        />
      )}
      {notes !== '' && (
        <Row leading={<IconWell icon={NoteText} />} title={t('fields.notes')} body={notes} />
      )}
      {pinMoves.map(({ id, date, distanceM }) => (
        <Row
          key={id}
          leading={<IconWell icon={Routing} tone="warning" />}
          title={t('detail.pinMoved', { distance: format.distance(distanceM) })}
          body={joinWithDots(format.day(date, 'short'), t('detail.pinMoveSeen'))}
          onPress={() => screens.navigate('PinMove', { pinMoveId: id })}
        />
      ))}
    </CustomerMapCard>
  );
}
