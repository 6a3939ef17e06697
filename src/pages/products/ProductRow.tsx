import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StateChip } from '../../components/chips';
import { Row } from '../../components/Row';
import { SyncChip } from '../../components/SyncChip';
import { Words } from '../../components/Words';
import type { Product } from '../../domain/catalogue';
import { useFormats } from '../../hooks/contexts';
import { dotted } from '../../i18n/formats';
import { subjectOf } from '../../services/outbox/entries';
import { useScreens } from '../navigation';

export function ProductRow({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation('products');
  const formats = useFormats();
  const screens = useScreens();
  const color = product.active ? 'ink' : 'secondary';
  return (
    <Row
      title={product.name}
      titleColor={color}
      body={dotted(product.sku, product.unit)}
      lines={3}
      trailing={
        <Words type="strong" color={color} figures>
          {formats.money(product.unitPrice)}
        </Words>
      }
      onPress={() => screens.navigate('ProductForm', { productId: product.id })}
    >
      <View style={styles.chips}>
        {!product.active && <StateChip tone="neutral" label={t('inactive')} />}
        <SyncChip subject={subjectOf('products', product.id)} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, top: 2 },
});
