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
import { isStepValid } from '../../../domain/visitValidation';
import { isOutOfRange, setOutcome } from '../../../domain/visitDraft';
import { CHECK_IN_RANGE_M, outcomeSchema } from '../../../domain/visits';
import { colors } from '../../../theme/tokens';
import type { StepProps } from '../useOpenVisit';
import { CheckInCard } from './CheckInCard';
import { ChoiceTiles } from './ChoiceTiles';
import { StepPage } from './StepPage';

const OUTCOME_ICONS = { visited: Shop, shop_closed: Lock, phone_order: Call };
const QUICK_REASONS = ['wrongPin', 'moved', 'metElsewhere', 'poorSignal'] as const;

export function CheckInStep({ visit }: StepProps): ReactNode {
  const { t } = useTranslation('visit');
  const { draft, updateDraft, setFields } = visit;
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  return (
    <StepPage visit={visit}>
      <CheckInCard draft={draft} />
      <ChoiceTiles
        label={t('checkIn.outcome')}
        choices={outcomeSchema.options}
        value={draft.outcome}
        getCaption={(outcome) => t(`outcomes.${outcome}`)}
        renderIcon={(outcome, color) => {
          const OutcomeIcon = OUTCOME_ICONS[outcome];
          return <OutcomeIcon size={24} color={colors[color]} />;
        }}
        onChange={(outcome) =>
          updateDraft((previous) => setOutcome(previous, outcome, t('checkIn.reasons.byPhone')))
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
                : { label: t('addPhoto'), onPress: () => setIsCameraOpen(true) }
            }
            onRemove={() => setFields({ checkInPhoto: null })}
          />
        </Card>
      </Section>
      {isCameraOpen && (
        <CameraCover
          facing="back"
          onPhotos={([id]) => setFields({ checkInPhoto: id ?? null })}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </StepPage>
  );
}

function RangeReason({ visit: { draft, setFields, shouldShowErrors } }: StepProps): ReactNode {
  const { t } = useTranslation(['visit', 'rules']);
  const isReasonMissing = shouldShowErrors && !isStepValid(draft, 'checkIn');
  return (
    <Card>
      <TextField
        label={t('checkIn.reason')}
        placeholder={t('checkIn.reasonPlaceholder')}
        value={draft.outOfRangeReason}
        maxLength={LIMITS.freeText}
        // On a small screen the field can be below the fold, and focusing it scrolls it into view.
        autoFocus={isReasonMissing}
        enterKeyHint="done"
        error={isReasonMissing ? t('rules:rangeReason', { limit: CHECK_IN_RANGE_M }) : undefined}
        onChangeText={(outOfRangeReason) => setFields({ outOfRangeReason })}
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
              onPress={() => setFields({ outOfRangeReason: reason })}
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
