import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { CameraCover } from '../../../components/photos/CameraCover';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { Section } from '../../../components/Section';
import { ThemedText } from '../../../components/ThemedText';
import { LIMITS } from '../../../domain/limits';
import { addDisplayPhotos } from '../../../domain/visitDraft';
import { usePlatform } from '../../../hooks/contexts';
import { useAction } from '../../../hooks/useAction';
import { useSavePhotos } from '../../../hooks/useSavePhotos';
import type { StepProps } from '../useOpenVisit';
import { ChoiceTiles } from './ChoiceTiles';
import { StepPage } from './StepPage';

const SCORES = [1, 2, 3, 4, 5] as const;
const SCORE_LABEL_KEYS = { 1: 'poor', 2: 'weak', 3: 'fair', 4: 'good', 5: 'great' } as const;

export function DisplayStep({ visit }: StepProps): ReactNode {
  const { t } = useTranslation('visit');
  const { displayPhotos, displayScore } = visit.draft;
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const remainingPhotoCount = LIMITS.displayPhotos - displayPhotos.length;
  const { shouldShowErrors } = visit;
  const addPhotos = (ids: string[]): void =>
    void visit.updateDraft((previous) => addDisplayPhotos(previous, ids));
  useRecoveredPhotos(addPhotos);

  return (
    <StepPage visit={visit}>
      <Section
        title={t('display.photos', { taken: displayPhotos.length, limit: LIMITS.displayPhotos })}
      >
        <Card>
          <PhotoGrid
            ids={displayPhotos}
            add={
              remainingPhotoCount > 0
                ? { label: t('addPhoto'), onPress: () => setIsCameraOpen(true) }
                : undefined
            }
            onRemove={(id) =>
              visit.setFields({ displayPhotos: displayPhotos.filter((photoId) => photoId !== id) })
            }
          />
        </Card>
      </Section>
      {shouldShowErrors && displayPhotos.length === 0 && (
        <Banner tone="error" message={t('display.needsPhoto')} />
      )}
      <Section title={t('display.score')}>
        <ChoiceTiles
          label={t('display.score')}
          choices={SCORES}
          value={SCORES.find((score) => score === displayScore) ?? null}
          getCaption={(score) => t(`display.scores.${SCORE_LABEL_KEYS[score]}`)}
          renderIcon={(score, color) => (
            <ThemedText type="headline" color={color}>
              {score}
            </ThemedText>
          )}
          onChange={(score) => visit.setFields({ displayScore: score })}
        />
      </Section>
      {shouldShowErrors && displayScore === null && (
        <Banner tone="error" message={t('display.needsScore')} />
      )}
      {isCameraOpen && (
        <CameraCover
          facing="back"
          libraryLimit={remainingPhotoCount}
          onPhotos={addPhotos}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </StepPage>
  );
}

/** Android may kill the process while the picker is open; its result is delivered after the restart. */
function useRecoveredPhotos(onPhotos: (ids: string[]) => void): void {
  const { pictures } = usePlatform();
  const savePhotos = useSavePhotos();
  const recoveryTask = useAction(async () => {
    const ids = await savePhotos(await pictures.recoverPicked());
    if (ids.length > 0) onPhotos(ids);
  });
  const recoverPhotos = useEffectEvent(() => void recoveryTask.run());
  useEffect(() => recoverPhotos(), []);
}
