import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Grade } from '../domain/catalogue';
import { IconWell, Well } from './IconWell';
import { ThemedText } from './ThemedText';

/** A customer's grade as its letter on a wash of its colour, or a shop where there is none. */
export const GradeTile = memo(function GradeTile({
  grade,
}: {
  grade: Grade | null | undefined;
}): ReactNode {
  const { t } = useTranslation('customers');
  if (!grade) return <IconWell icon={Shop} tone="neutral" />;
  return (
    <Well role="img" aria-label={t('grade', { code: grade.code })} color={grade.color}>
      <ThemedText type="strong" style={{ color: grade.color }}>
        {grade.code}
      </ThemedText>
    </Well>
  );
});
