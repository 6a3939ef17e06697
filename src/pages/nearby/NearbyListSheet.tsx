import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Sheet } from '../../components/Sheet';
import type { Point } from '../../domain/geo';
import { useLocal } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useNow';
import { readLabels } from '../../services/customers/labels';
import { readCustomersByIds } from '../../services/customers/nearby';
import { space } from '../../theme/tokens';
import { CustomerRow } from '../customers/CustomerRow';

const PAGE_SIZE = 40;

interface NearbyListSheetProps {
  title: string;
  customerIds: string[];
  position: Point;
  onSelect(customerId: string): void;
  onClose(): void;
}

/** Lists customers that share one point on the map, or all of them as an alternative to the map. */
export function NearbyListSheet({
  title,
  customerIds,
  position,
  onSelect,
  onClose,
}: NearbyListSheetProps): ReactNode {
  const today = useToday();
  const labels = useLocal(readLabels);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const customers = useLocal(readCustomersByIds, customerIds.slice(0, limit));

  return (
    <Sheet list title={title} onClose={onClose}>
      <FlatList
        style={styles.list}
        data={customers}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CustomerRow
            customer={item}
            labels={labels}
            position={position}
            today={today}
            onPress={onSelect}
          />
        )}
        ItemSeparatorComponent={RowSeparator}
        windowSize={7}
        onEndReached={() => setLimit((customers?.length ?? 0) + PAGE_SIZE)}
      />
    </Sheet>
  );
}

const RowSeparator = (): ReactNode => <Divider style={styles.separator} />;

// Each row has a card's padding, which the sheet already provides.
const styles = StyleSheet.create({
  list: { marginHorizontal: -space.inset },
  separator: { marginHorizontal: space.inset },
});
