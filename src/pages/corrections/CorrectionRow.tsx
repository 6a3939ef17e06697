import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import type { Correction } from '../../domain/corrections';
import { dayOf } from '../../domain/days';
import { useFormats, useIdentity } from '../../hooks/contexts';
import { useMemberProfile } from '../../hooks/useMemberProfile';
import { joinWithDots } from '../../i18n/formats';
import type { Subject } from '../../services/outbox/entries';
import { SyncChipLine } from '../sync/SyncChipLine';

interface CorrectionRowProps {
  correction: Correction;
  formatTitle(authorName: string): string;
  /** The values that the correction set. */
  changeText: string;
  /** The outbox subject whose sync state is displayed. Set only for a record's last correction. */
  subject?: Subject;
}

/** The author, time, values and reason of `correction`. */
export function CorrectionRow({
  correction,
  formatTitle,
  changeText,
  subject,
}: CorrectionRowProps): ReactNode {
  const { t } = useTranslation('corrections');
  const format = useFormats();
  const { zone } = useIdentity();
  const { authorId, correctedAt, reason } = correction;
  const author = useMemberProfile(authorId);
  return (
    <Row
      leading={<IconWell icon={Edit2} />}
      title={formatTitle(author.name ?? t('unknownAuthor'))}
      body={joinWithDots(format.day(dayOf(correctedAt, zone), 'dated'), format.time(correctedAt))}
    >
      <ThemedText type="link">{changeText}</ThemedText>
      <ThemedText type="status" selectable>
        {reason}
      </ThemedText>
      {subject && <SyncChipLine subject={subject} />}
    </Row>
  );
}
