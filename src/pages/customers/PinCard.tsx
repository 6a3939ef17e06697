import Location from 'iconsax-react-nativejs/dist/esm/Location';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { LinkButton } from '../../components/buttons';
import { IconWell } from '../../components/IconWell';
import { LocationPrompt } from '../../components/LocationPrompt';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { useFormats } from '../../hooks/contexts';
import { usePosition } from '../../hooks/usePosition';
import { dotted } from '../../i18n/formats';
import type { Tone } from '../../theme/tokens';
import { distanceTo } from './distanceTo';
import type { PinDraft } from './usePin';

/** Where the pin stands and how good it is. It is `missed` once a save was tried without one. */
export function PinCard({
  pin: { kept, taken, take, fix },
  missed,
}: {
  pin: PinDraft;
  missed: boolean;
}): ReactNode {
  const { t } = useTranslation('customers');
  const format = useFormats();
  const position = usePosition();

  function describe(): { tone: Tone; title: string; body: string; action?: string } {
    if (take.busy) return { tone: 'accent', title: t('locating'), body: t('pin.locatingBody') };
    if (taken) {
      const { accuracyM, weak } = taken;
      const accuracy =
        accuracyM !== null && t('pin.accuracy', { distance: format.distance(accuracyM) });
      return {
        tone: weak ? 'warning' : 'good',
        title: t(weak ? 'pin.weak' : 'pin.here'),
        body: dotted(accuracy, weak && t('pin.weakBody')),
        action: t('pin.again'),
      };
    }
    if (!kept)
      return {
        tone: 'warning',
        title: t('needsPin'),
        body: t('pin.noneBody'),
        action: t('pin.set'),
      };
    const distance = distanceTo(kept, position, format);
    const body = distance ? t('pin.fromYou', { distance }) : '';
    return { tone: 'accent', title: t('pin.kept'), body, action: t('pin.move') };
  }

  const { tone, title, body, action } = describe();
  return (
    <>
      <Row
        card
        leading={<IconWell icon={Location} tone={tone} />}
        title={title}
        body={body}
        trailing={action ? <LinkButton pill label={action} onPress={take.run} /> : <Spinner />}
      />
      {missed && !taken && <Banner tone="error" message={t('pin.required')} />}
      <LocationPrompt fix={fix} onRetry={take.run} />
    </>
  );
}
