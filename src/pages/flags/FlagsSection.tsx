import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/buttons';
import { RowGroup } from '../../components/Card';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useFormats } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import { useScreens } from '../navigation';
import { FlagRow } from './FlagRow';
import type { FlagListState } from './useFlagList';

const PREVIEW_ROW_COUNT = 2;

/** The number of unseen flags and the newest of them. `flags` must have loaded or failed. */
export function FlagsSection({ flags }: { flags: FlagListState }): ReactNode {
  const { t } = useTranslation('flags');
  const format = useFormats();
  const screens = useScreens();
  const { items, totalCount } = flags;
  const newestItems = items
    ?.filter(({ status }) => status === 'unseen')
    .slice(0, PREVIEW_ROW_COUNT);

  return (
    <Section
      title={joinWithDots(t('title.unseen'), totalCount > 0 && format.number(totalCount))}
      action={
        <LinkButton
          label={t('seeAll')}
          aria-label={t('seeAllLabel')}
          onPress={() => screens.navigate('Flags')}
        />
      }
    >
      <RowGroup>
        {newestItems?.map((item) => (
          <FlagRow key={item.id} item={item} />
        ))}
        {items && totalCount === 0 && (
          <Row
            leading={<IconWell icon={TickCircle} tone="good" />}
            title={t('empty.unseen.title')}
          />
        )}
        {!items && (
          <Row leading={<IconWell icon={CloudCross} tone="warning" />} title={t('unavailable')} />
        )}
      </RowGroup>
    </Section>
  );
}
