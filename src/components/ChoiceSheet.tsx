import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { foldText } from '../domain/text';
import { colors } from '../theme/tokens';
import { SearchField } from './fields/SearchField';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { ThemedText } from './ThemedText';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

export interface Choices<Value> {
  options: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

interface ChoiceSheetProps<Value> extends Choices<Value> {
  title: string;
  onClose(): void;
  onOptionPressIn?(value: Value): void;
}

/** More options than this get a search field. */
const SHORT_LIST = 9;

/** Picks one of several options, then closes. */
export function ChoiceSheet<Value>({
  title,
  onClose,
  options,
  value,
  onChange,
  onOptionPressIn,
}: ChoiceSheetProps<Value>): ReactNode {
  const drawOption = (option: Choice<Value>, index: number): ReactElement => (
    <View key={String(option.value)}>
      {index > 0 && <Divider />}
      <Row
        role="radio"
        aria-checked={option.value === value}
        title={option.label}
        body={option.detail}
        leading={option.leading}
        trailing={
          option.value === value && <TickCircle variant="Bold" size={22} color={colors.accent} />
        }
        chevron={false}
        onPressIn={() => onOptionPressIn?.(option.value)}
        onPress={() => {
          onClose();
          onChange(option.value);
        }}
      />
    </View>
  );
  const long = options.length > SHORT_LIST;
  return (
    <Sheet title={title} onClose={onClose} list={long}>
      {long ? (
        <SearchedOptions options={options} draw={drawOption} />
      ) : (
        <View role="radiogroup">{options.map(drawOption)}</View>
      )}
    </Sheet>
  );
}

function SearchedOptions<Value>({
  options,
  draw,
}: {
  options: readonly Choice<Value>[];
  draw(option: Choice<Value>, index: number): ReactElement;
}): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const wanted = foldText(search);
  return (
    <>
      <SearchField onCard placeholder={t('search')} value={search} onChangeText={setSearch} />
      <FlatList
        role="radiogroup"
        keyboardShouldPersistTaps="handled"
        data={options.filter(({ label, detail = '' }) =>
          foldText(`${label} ${detail}`).includes(wanted),
        )}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item, index }) => draw(item, index)}
        ListEmptyComponent={
          <ThemedText color="secondary" centered>
            {t('noMatch')}
          </ThemedText>
        }
      />
    </>
  );
}
