import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { EmptyNote, type EmptyNoteProps } from './EmptyNote';
import { ScreenBackground } from './ScreenBackground';

/** A whole page that says why the app cannot go on, and what to do. */
export function Notice(props: EmptyNoteProps): ReactNode {
  // After a failed start, this page is shown instead of a navigator.
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ScreenBackground>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyNote {...props} />
      </ScrollView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: space.gutter } });
