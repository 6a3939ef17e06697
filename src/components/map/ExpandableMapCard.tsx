import Maximize4 from 'iconsax-react-nativejs/dist/esm/Maximize4';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../RoundButton';
import { Sheet } from '../Sheet';
import { MapCard } from './MapCard';
import type { MapContent } from './mapContent';

interface ExpandableMapCardProps extends MapContent {
  sheetTitle: string;
  height?: number;
  /** Called after the sheet closes, if it was open. */
  onMarkerPress(markerId: string): void;
  /** The info strip under the map. */
  children?: ReactNode;
}

/** A static map with a button that opens the same content as an interactive map in a sheet. */
export function ExpandableMapCard({
  sheetTitle,
  height,
  onMarkerPress,
  children,
  ...mapContent
}: ExpandableMapCardProps): ReactNode {
  const { t } = useTranslation('map');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <MapCard {...mapContent} height={height} onMarkerPress={onMarkerPress}>
        {children}
      </MapCard>
      <View style={styles.expandButton}>
        <RoundButton icon={Maximize4} label={t('expand')} onPress={() => setIsExpanded(true)} />
      </View>
      {isExpanded && (
        <Sheet list title={sheetTitle} onClose={() => setIsExpanded(false)}>
          <MapCard
            {...mapContent}
            height="fill"
            isInteractive
            onMarkerPress={(markerId) => {
              setIsExpanded(false);
              onMarkerPress(markerId);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ expandButton: { position: 'absolute', top: 6, right: 6 } });
