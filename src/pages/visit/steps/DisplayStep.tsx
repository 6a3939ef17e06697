import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { CameraCover } from '../../../components/photos/CameraCover';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { Section } from '../../../components/Section';
import { Words } from '../../../components/Words';
import { LIMITS } from '../../../domain/limits';
import { withDisplayPhotos } from '../../../domain/visitDraft';
import { usePlatform } from '../../../hooks/contexts';
import { useAction } from '../../../hooks/useAction';
import { useKeepPictures } from '../../../hooks/useKeepPictures';
import type { StepProps } from '../useOpenVisit';
import { ChoiceTiles } from './ChoiceTiles';
import { StepPage } from './StepPage';

const SCORES = [1, 2, 3, 4, 5] as const;

export function DisplayStep({ visit }: StepProps): ReactNode {
  const { t } = useTranslation('visit');
  const { displayPhotos, displayScore } = visit.draft;
  const [shooting, setShooting] = useState(false);
  const room = LIMITS.displayPhotos - displayPhotos.length;
  const heldBack = visit.timesHeldBack > 0;
  const addPhotos = (ids: string[]): void =>
    void visit.change((last) => withDisplayPhotos(last, ids));
  useRecoveredPhotos(addPhotos);

  return (
    <StepPage visit={visit}>
      <Section
        title={t('display.photos', { taken: displayPhotos.length, limit: LIMITS.displayPhotos })}
      >
        <Card>
          <PhotoGrid
            ids={displayPhotos}
            add={room > 0 ? { label: t('addPhoto'), onPress: () => setShooting(true) } : undefined}
            onRemove={(id) =>
              visit.set({ displayPhotos: displayPhotos.filter((one) => one !== id) })
            }
          />
        </Card>
      </Section>
      {heldBack && displayPhotos.length === 0 && (
        <Banner tone="error" message={t('display.needsPhoto')} />
      )}
      <Section title={t('display.score')}>
        <ChoiceTiles
          label={t('display.score')}
          choices={SCORES}
          chosen={SCORES.find((score) => score === displayScore) ?? null}
          caption={(score) => t(`display.scores.${score}`)}
          mark={(score, color) => (
            <Words type="headline" color={color}>
              {score}
            </Words>
          )}
          onChoose={(score) => visit.set({ displayScore: score })}
        />
      </Section>
      {heldBack && displayScore === null && (
        <Banner tone="error" message={t('display.needsScore')} />
      )}
      {shooting && (
        <CameraCover
          facing="back"
          libraryLimit={room}
          onPhotos={addPhotos}
          onClose={() => setShooting(false)}
        />
      )}
    </StepPage>
  );
}

/** Android may kill the app while the picker is open, and hands over what was picked on the next start. */
function useRecoveredPhotos(onPhotos: (ids: string[]) => void): void {
  const { pictures } = usePlatform();
  const keepPictures = useKeepPictures();
  const recover = useAction(async () => {
    const ids = await keepPictures(await pictures.recoverPicked());
    if (ids.length > 0) onPhotos(ids);
  });
  const start = useEffectEvent(() => void recover.run());
  useEffect(() => start(), []);
}
