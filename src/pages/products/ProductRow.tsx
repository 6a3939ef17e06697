import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StateChip } from '../../components/chips';
import { Row } from '../../components/Row';
import { SyncChip } from '../../components/SyncChip';
import { ThemedText } from '../../components/ThemedText';
import type { Product } from '../../domain/catalogue';
import { useFormats } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import { subjectOf } from '../../services/outbox/entries';
import { useScreens } from '../navigation';

export function ProductRow({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation('products');
  const formats = useFormats();
  const screens = useScreens();
  return (
    <Row
      title={product.name}
      titleColor={product.active ? 'ink' : 'secondary'}
      lines={3}
      onPress={() => screens.navigate('ProductForm', { productId: product.id })}
    >
      <View style={styles.details}>
        <ThemedText
          type="link"
          color={product.active ? 'accentText' : 'secondary'}
          figures
          style={styles.detail}
        >
          {formats.money(product.unitPrice)}
        </ThemedText>
        <ThemedText type="detail" color="secondary" style={styles.detail}>
          {joinWithDots(product.unit, product.sku)}
        </ThemedText>
        {!product.active && <StateChip tone="neutral" label={t('inactive')} />}
        <SyncChip subject={subjectOf('products', product.id)} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  detail: { maxWidth: '100%' },
});
