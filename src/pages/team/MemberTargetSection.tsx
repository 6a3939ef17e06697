import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import type { MemberDay } from '../../domain/memberDay';
import { useFormats } from '../../hooks/contexts';
import { useManagedMemberIds } from '../corrections/useManagedMemberIds';
import { useScreens } from '../navigation';
import { TargetBars } from '../targets/TargetBars';

/** The member's progress in the month of `day`, and for their manager a link to the target form. */
export function MemberTargetSection({ day }: { day: MemberDay }): ReactNode {
  const { t } = useTranslation(['team', 'home']);
  const format = useFormats();
  const screens = useScreens();
  const { userId, monthProgress, timeZone } = day;
  const { month } = monthProgress;
  const isManager = useManagedMemberIds()?.has(userId);
  return (
    <Section
      title={t('home:targets.title', { month: format.day(month, 'month') })}
      action={
        isManager && (
          <LinkButton
            label={t('day.editTargets')}
            onPress={() => screens.navigate('Targets', { month, userId })}
          />
        )
      }
    >
      <Card style={styles.card}>
        <TargetBars {...monthProgress} timeZone={timeZone} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: 9 } });
