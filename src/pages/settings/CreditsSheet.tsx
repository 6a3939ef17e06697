import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SideButton } from '../../components/buttons';
import { DividedRows } from '../../components/Card';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { ThemedText } from '../../components/ThemedText';
import { joinWithDots } from '../../i18n/formats';

const CREDITS = [
  {
    subject: 'map',
    source: '© OpenStreetMap contributors',
    license: 'ODbL',
    url: 'openstreetmap.org/copyright',
  },
  { subject: 'towns', source: 'GeoNames', license: 'CC BY 4.0', url: 'geonames.org' },
  { subject: 'font', source: 'Inter', license: 'SIL OFL 1.1', url: 'github.com/rsms/inter' },
  {
    subject: 'icons',
    source: 'Iconsax',
    license: 'MIT',
    url: 'github.com/rendinjast/iconsax-react',
  },
] as const;

export function CreditsSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Sheet title={t('credits.title')} onClose={onClose}>
      <View>
        <DividedRows>
          {CREDITS.map(({ subject, source, license, url }) => (
            <Row key={subject} title={source} body={joinWithDots(t(`credits.${subject}`), license)}>
              <ThemedText type="detail" color="secondary" selectable>
                {url}
              </ThemedText>
            </Row>
          ))}
        </DividedRows>
      </View>
      <SideButton onCard label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
}
