import type { Icon } from 'iconsax-react-nativejs';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import ClipboardTick from 'iconsax-react-nativejs/dist/esm/ClipboardTick';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import Message from 'iconsax-react-nativejs/dist/esm/Message';
import ReceiptEdit from 'iconsax-react-nativejs/dist/esm/ReceiptEdit';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import { useFormats } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import type { ChangeSummary, ChangeType } from '../../services/queue/summaries';
import type { Tone } from '../../theme/tokens';
import { formatChangeType } from './queueText';

const ICONS: Record<ChangeType, Icon> = {
  customerAdded: Shop,
  customerEdited: Shop,
  customerArchived: Shop,
  customerRestored: Shop,
  customerDeleted: Shop,
  productAdded: Box,
  productEdited: Box,
  clockIn: Clock,
  clockOut: Clock,
  checkIn: ClipboardTick,
  visit: ClipboardTick,
  visitDiscarded: ClipboardTick,
  orderCorrected: ReceiptEdit,
  orderCancelled: ReceiptEdit,
  attendanceCorrected: Clock,
  orderBatchDownloaded: DocumentText,
  report: DocumentText,
  plan: Calendar,
  target: Flag,
  flagSeen: Flag,
  flagUnseen: Flag,
  guidance: Message,
  guidanceRead: Message,
  pings: Routing,
  photos: Gallery,
};

interface ChangeRowProps {
  summary: ChangeSummary;
  tone?: Tone;
  children?: ReactNode;
}

/** One unsent change. The title is the record's name, or the change type if it has no name. */
export function ChangeRow({ summary, tone, children }: ChangeRowProps): ReactNode {
  const { i18n } = useTranslation();
  const format = useFormats();
  const { type, name, date, month, at, orderTotal, text } = summary;
  const typeText = formatChangeType(summary, i18n);
  return (
    <Row
      leading={<IconWell icon={ICONS[type]} tone={tone} />}
      title={name ?? typeText}
      body={joinWithDots(
        name && typeText,
        orderTotal && format.money(orderTotal),
        month && format.day(month, 'monthAndYear'),
        date && format.day(date, 'short'),
        at && format.time(at),
      )}
    >
      {text ? (
        <ThemedText type="detail" selectable>
          {text}
        </ThemedText>
      ) : null}
      {children}
    </Row>
  );
}
