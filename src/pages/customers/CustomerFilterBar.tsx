import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ChipStrip, ChoiceChip } from '../../components/chips';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { SearchField } from '../../components/fields/SearchField';
import { LocationPrompt } from '../../components/LocationPrompt';
import { useAction } from '../../hooks/useAction';
import { useFix } from '../../hooks/useFix';
import { colors } from '../../theme/tokens';
import type { CustomerSearch, Sort } from './useCustomerSearch';
import { useLabelChoices, type LabelField } from './useLabelChoices';

const SORTS: readonly Sort[] = ['distance', 'name', 'lastVisit'];
const FILTERS: readonly LabelField[] = ['categoryId', 'gradeId', 'ownerId'];

/** The search field, and the chips that sort and filter. */
export function CustomerFilterBar({ search }: { search: CustomerSearch }): ReactNode {
  const { t } = useTranslation('customers');
  const { filter, narrow } = search;
  const choices = useLabelChoices(search.labels);
  const [asking, setAsking] = useState<LabelField | null>(null);

  return (
    <>
      <SearchField
        placeholder={t('list.search')}
        value={filter.search}
        onChangeText={(text) => narrow({ search: text })}
      />
      <ChipStrip>
        <View role="radiogroup" aria-label={t('list.sortBy')} style={styles.sorts}>
          {SORTS.map((sort) => (
            <ChoiceChip
              key={sort}
              role="radio"
              label={t(`list.sorts.${sort}`)}
              selected={search.sort === sort}
              onPress={() => search.sortBy(sort)}
            />
          ))}
        </View>
        <View style={styles.divider} />
        {FILTERS.map((field) => {
          const name = t(`fields.${field}`);
          const chosen = choices[field].find(({ value }) => value === filter[field])?.label;
          return (
            <ChoiceChip
              key={field}
              label={chosen ?? name}
              aria-label={chosen ? `${name}: ${chosen}` : name}
              selected={filter[field] !== null}
              onPress={() => setAsking(field)}
            />
          );
        })}
        <ChoiceChip
          role="checkbox"
          label={t('archived')}
          selected={filter.archived}
          onPress={() => narrow({ archived: !filter.archived })}
        />
      </ChipStrip>
      {search.sort !== search.order && <NoPosition />}
      {asking && (
        <ChoiceSheet
          title={t(`fields.${asking}`)}
          options={[{ value: null, label: t(`list.any.${asking}`) }, ...choices[asking]]}
          value={filter[asking]}
          onChange={(value) => narrow({ [asking]: value })}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}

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

const styles = StyleSheet.create({
  sorts: { flexDirection: 'row', gap: 6 },
  divider: { alignSelf: 'center', width: 1, height: 22, backgroundColor: colors.hairline },
});
