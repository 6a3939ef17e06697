import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { Initials } from '../../components/Initials';
import { Section } from '../../components/Section';
import { Words } from '../../components/Words';
import { useFormats } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { dotted } from '../../i18n/formats';
import { useGuidanceOn } from './useGuidanceOn';

/** What managers wrote about a visit or a report; nothing if they wrote nothing. */
export function GuidanceNotes({ refId }: { refId: string }): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormats();
  const now = useNow();
  const comments = useGuidanceOn(refId);
  if (comments.length === 0) return null;

  return (
    <Section title={t('guidance.title')}>
      <RowGroup>
        {comments.map(({ id, author, createdAt, text }) => {
          const name = author ?? t('guidance.someone');
          return (
            <View key={id} style={styles.comment}>
              <Initials name={name} size={38} />
              <View style={styles.words}>
                <Words type="section" color="secondary">
                  {dotted(name, format.ago(createdAt, now))}
                </Words>
                <Words selectable>{text}</Words>
              </View>
            </View>
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  comment: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  words: { flex: 1, gap: 2 },
});
