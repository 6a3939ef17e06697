import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactNode } from 'react';
import { RoundButton } from './RoundButton';
import { Section } from './Section';

interface StepAction {
  label: string;
  disabled?: boolean;
  onPress(): void;
}

interface PeriodSectionProps {
  title: string;
  previous: StepAction;
  next: StepAction;
  /** Rendered before the two arrows. */
  accessory?: ReactNode;
  children?: ReactNode;
}

/** A <Section> for a day, week or month, with arrows to the adjacent periods. */
export function PeriodSection({
  previous,
  next,
  accessory,
  ...sectionProps
}: PeriodSectionProps): ReactNode {
  return (
    <Section
      {...sectionProps}
      action={
        <>
          {accessory}
          <RoundButton look="bare" icon={ArrowLeft2} {...previous} />
          <RoundButton look="bare" icon={ArrowRight2} {...next} />
        </>
      }
    />
  );
}
