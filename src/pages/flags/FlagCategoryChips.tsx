import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipStrip, ChoiceChip } from '../../components/chips';
import { FLAG_CATEGORIES } from '../../domain/flagReview';
import { useFormats } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import type { FlagReviewState } from './useFlagReview';

/** A chip with a count for each category that has flags or is selected. */
export function FlagCategoryChips({ review }: { review: FlagReviewState }): ReactNode {
  const { t } = useTranslation('flags');
  const format = useFormats();
  const { counts, totalCount, category: selectedCategory, selectCategory } = review;
  const categories = FLAG_CATEGORIES.filter(
    (category) => counts[category] || category === selectedCategory,
  );
  if (categories.length === 0) return null;
  return (
    <ChipStrip>
      <ChoiceChip
        role="radio"
        label={joinWithDots(t('all'), format.number(totalCount))}
        selected={selectedCategory === undefined}
        onPress={() => selectCategory(undefined)}
      />
      {categories.map((category) => (
        <ChoiceChip
          key={category}
          role="radio"
          label={joinWithDots(t(`categories.${category}`), format.number(counts[category] ?? 0))}
          selected={category === selectedCategory}
          onPress={() => selectCategory(category)}
        />
      ))}
    </ChipStrip>
  );
}
