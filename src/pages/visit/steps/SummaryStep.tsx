import Bag2 from 'iconsax-react-nativejs/dist/esm/Bag2';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import EmptyWallet from 'iconsax-react-nativejs/dist/esm/EmptyWallet';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../../components/buttons';
import { Card, RowGroup } from '../../../components/Card';
import { TextField } from '../../../components/fields/TextField';
import { IconWell } from '../../../components/IconWell';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ThemedText } from '../../../components/ThemedText';
import { LIMITS } from '../../../domain/limits';
import type { StepProps } from '../useOpenVisit';
import { StepPage } from './StepPage';
import { useCheckOut } from './useCheckOut';
import { useStepSummaries } from './useStepSummaries';

const STEP_ICONS = {
  checkIn: Location,
  display: Camera,
  expenses: EmptyWallet,
  order: Bag2,
  inventory: Box,
};

export function SummaryStep({ visit }: StepProps): ReactNode {
  const { t } = useTranslation('visit');
  const stepSummaries = useStepSummaries(visit.draft);
  const checkOut = useCheckOut(visit);
  return (
    <StepPage
      visit={visit}
      dock={
        <MainButton
          fill
          label={t('summary.checkOut')}
          icon={TickCircle}
          disabled={!checkOut.isEnabled}
          busy={checkOut.busy}
          onPress={checkOut.run}
        />
      }
    >
      <Card>
        <TextField
          multiline
          label={t('steps.summary')}
          placeholder={t('summary.placeholder')}
          value={visit.draft.summary}
          maxLength={LIMITS.freeText}
          hint={
            visit.draft.summary.length >= LIMITS.freeText
              ? t('summary.limitReached', { limit: LIMITS.freeText })
              : undefined
          }
          onChangeText={(summary) => visit.setFields({ summary })}
        />
      </Card>
      <Section title={t('summary.recap')}>
        <RowGroup>
          {stepSummaries.map(({ step, isValid, body }) => (
            <Row
              key={step}
              leading={<IconWell icon={STEP_ICONS[step]} tone={isValid ? 'accent' : 'error'} />}
              title={t(`steps.${step}`)}
              body={isValid ? body : undefined}

              onPress={() => (isValid ? visit.goToStep(step) : visit.showStepErrors(step))}
            >
              {!isValid && (
                <ThemedText type="section" color="error">
                  {t('summary.unfinished')}
                </ThemedText>
              )}
            </Row>
          ))}
        </RowGroup>
      </Section>
      <ThemedText type="detail" color="secondary" centered>
        {t('summary.final')}
      </ThemedText>
    </StepPage>
  );
}
