import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ChoiceChip } from '../../../components/chips';
import { TextField } from '../../../components/fields/TextField';
import { CameraCover } from '../../../components/photos/CameraCover';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { Section } from '../../../components/Section';
import { LIMITS } from '../../../domain/limits';
import { isComplete } from '../../../domain/visitChecks';
import { isOutOfRange, withOutcome } from '../../../domain/visitDraft';
import { CHECK_IN_RANGE_M, outcomeSchema } from '../../../domain/visits';
import { colors } from '../../../theme/tokens';
import type { StepProps } from '../useOpenVisit';
import { outcomeName } from '../visitLine';
import { CheckInCard } from './CheckInCard';
import { ChoiceTiles } from './ChoiceTiles';
import { StepPage } from './StepPage';

const OUTCOME_ICONS = { visited: Shop, shop_closed: Lock, phone_order: Call };
const QUICK_REASONS = ['wrongPin', 'moved', 'metElsewhere', 'poorSignal'] as const;

export function CheckInStep({ visit }: StepProps): ReactNode {
  const { t } = useTranslation('visit');
  const { draft, change, set } = visit;
  const [shooting, setShooting] = useState(false);
  return (
    <StepPage visit={visit}>
      <CheckInCard draft={draft} />
      <ChoiceTiles
        label={t('checkIn.outcome')}
        choices={outcomeSchema.options}
        chosen={draft.outcome}
        caption={outcomeName}
        mark={(outcome, color) => {
          const Glyph = OUTCOME_ICONS[outcome];
          return <Glyph size={24} color={colors[color]} />;
        }}
        onChoose={(outcome) =>
          change((last) => withOutcome(last, outcome, t('checkIn.reasons.byPhone')))
        }
      />
      {isOutOfRange(draft) && <RangeReason visit={visit} />}
      <Section title={t('checkIn.photo')}>
        <Card>
          <PhotoGrid
            ids={draft.checkInPhoto ? [draft.checkInPhoto] : []}
            add={
              draft.checkInPhoto
                ? undefined
                : { label: t('addPhoto'), onPress: () => setShooting(true) }
            }
            onRemove={() => set({ checkInPhoto: null })}
          />
        </Card>
      </Section>
      {shooting && (
        <CameraCover
          facing="back"
          onPhotos={([id]) => set({ checkInPhoto: id ?? null })}
          onClose={() => setShooting(false)}
        />
      )}
    </StepPage>
  );
}

function RangeReason({ visit: { draft, set, timesHeldBack } }: StepProps): ReactNode {
  const { t } = useTranslation(['visit', 'rules']);
  const missed = timesHeldBack > 0 && !isComplete(draft, 'checkIn');
  return (
    <Card>
      <TextField
        label={t('checkIn.reason')}
        placeholder={t('checkIn.reasonPlaceholder')}
        value={draft.outOfRangeReason}
        maxLength={LIMITS.freeText}
        enterKeyHint="done"
        error={missed ? t('rules:rangeReason', { limit: CHECK_IN_RANGE_M }) : undefined}
        onChangeText={(outOfRangeReason) => set({ outOfRangeReason })}
      />
      {draft.outcome !== 'phone_order' && (
        <View role="radiogroup" aria-label={t('checkIn.quickReasons')} style={styles.reasons}>
          {QUICK_REASONS.map((key) => t(`checkIn.reasons.${key}`)).map((reason) => (
            <ChoiceChip
              key={reason}
              onCard
              role="radio"
              label={reason}
              selected={draft.outOfRangeReason === reason}
              onPress={() => set({ outOfRangeReason: reason })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -5 },
});
