import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ChipStrip, ChoiceChip } from '../../components/chips';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { SearchField } from '../../components/fields/SearchField';
import { LocationPrompt } from '../../components/LocationPrompt';
import { useAction } from '../../hooks/useAction';
import { useFix } from '../../hooks/useFix';
import type { CustomerSearch, Sort } from './useCustomerSearch';
import { useLabelChoices, type LabelField } from './useLabelChoices';

type SheetName = LabelField | 'sort';

const SORTS: readonly Sort[] = ['distance', 'name', 'lastVisit'];

/** The search field, and the chips that sort and filter. */
export function CustomerFilterBar({ search }: { search: CustomerSearch }): ReactNode {
  const { t } = useTranslation('customers');
  const { filter, updateFilter, prefetchFilter, dueCount } = search;
  const choices = useLabelChoices(search.labels);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const setSearchText = useCallback(
    (text: string) => updateFilter({ search: text }),
    [updateFilter],
  );
  const dueToggle = { dueOn: filter.dueOn ? null : search.dueDay };
  const sortLabel = t(`list.sorts.${search.sort}`);
  const grades = [...(search.labels?.grades.values() ?? [])];
  const hasVisitIntervals = grades.some(({ visitIntervalDays }) => visitIntervalDays !== null);

  function renderLabelChip(field: LabelField): ReactNode {
    const name = t(`fields.${field}`);
    const selectedLabel = choices[field].find(({ value }) => value === filter[field])?.label;
    return (
      <SheetChip
        label={selectedLabel ?? name}
        aria-label={selectedLabel ? `${name}: ${selectedLabel}` : name}
        selected={filter[field] !== null}
        sheet={field}
        onOpen={setOpenSheet}
      />
    );
  }

  return (
    <>
      <SearchField
        placeholder={t('list.search')}
        value={filter.search}
        onChangeText={setSearchText}
      />
      <ChipStrip>
        <SheetChip
          selected
          label={sortLabel}
          aria-label={`${t('list.sortBy')}: ${sortLabel}`}
          sheet="sort"
          onOpen={setOpenSheet}
        />
        {renderLabelChip('categoryId')}
        {renderLabelChip('gradeId')}
        {(hasVisitIntervals || filter.dueOn !== null) && (
          <ChoiceChip
            role="checkbox"
            label={dueCount === undefined ? t('due') : t('list.dueCount', { count: dueCount })}
            selected={filter.dueOn !== null}
            onPressIn={() => prefetchFilter(dueToggle)}
            onPress={() => updateFilter(dueToggle)}
          />
        )}
        {renderLabelChip('ownerId')}
        <ChoiceChip
          role="checkbox"
          label={t('archived')}
          selected={filter.archived}
          onPress={() => updateFilter({ archived: !filter.archived })}
        />
      </ChipStrip>
      {search.sort !== search.order && <NoPosition />}
      {openSheet === 'sort' && (
        <ChoiceSheet
          title={t('list.sortBy')}
          options={SORTS.map((sort) => ({ value: sort, label: t(`list.sorts.${sort}`) }))}
          value={search.sort}
          onOptionPressIn={search.prefetchSort}
          onChange={search.sortBy}
          onClose={closeSheet}
        />
      )}
      {openSheet !== null && openSheet !== 'sort' && (
        <ChoiceSheet
          title={t(`fields.${openSheet}`)}
          options={[{ value: null, label: t(`list.any.${openSheet}`) }, ...choices[openSheet]]}
          value={filter[openSheet]}
          onOptionPressIn={(value) => prefetchFilter({ [openSheet]: value })}
          onChange={(value) => updateFilter({ [openSheet]: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

interface SheetChipProps {
  sheet: SheetName;
  label: string;
  'aria-label': string;
  selected: boolean;
  onOpen(sheet: SheetName): void;
}

const SheetChip = memo(function SheetChip({
  sheet,
  onOpen,
  ...chipProps
}: SheetChipProps): ReactNode {
  return <ChoiceChip {...chipProps} onPress={() => onOpen(sheet)} />;
});

function NoPosition(): ReactNode {
  const { t } = useTranslation('customers');
  const fix = useFix();
  const locate = useAction(fix.take);
  return (
    <>
      <Banner
        tone="accent"
        icon={Gps}
        message={t(locate.busy ? 'locating' : 'list.noPosition')}
        action={locate.busy ? undefined : { label: t('list.locate'), onPress: locate.run }}
      />
      <LocationPrompt fix={fix} onRetry={locate.run} />
    </>
  );
}
