import type { Icon } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../theme/tokens';
import { MainButton, SideButton } from './buttons';
import { IconWell } from './IconWell';
import { ThemedText } from './ThemedText';

export interface EmptyNoteProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  body: string;
  action?: { label: string; icon?: Icon; onPress(): void };
  /** Rendered below `action`. */
  secondaryAction?: EmptyNoteProps['action'];
}

/** An empty or failed state: an icon tile, a title, one sentence and a main action. */
export function EmptyNote({
  icon,
  tone,
  title,
  body,
  action,
  secondaryAction,
}: EmptyNoteProps): ReactNode {
  return (
    <View style={styles.note}>
      <IconWell icon={icon} tone={tone} size={72} />
      <View style={styles.words}>
        <ThemedText type="stat" color="heading" centered>
          {title}
        </ThemedText>
        <ThemedText color="secondary" centered>
          {body}
        </ThemedText>
      </View>
      {action && (
        <View style={styles.action}>
          <MainButton {...action} />
          {secondaryAction && <SideButton {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 18,
    paddingVertical: 28,
  },
  words: { gap: 6, maxWidth: 330 },
  action: { width: '100%', maxWidth: 260, gap: space.cards },
});
