import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';
import { MainButton } from '../../components/buttons';
import { ChoiceSheet, type Choice } from '../../components/ChoiceSheet';
import { NumberBadge } from '../../components/NumberBadge';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { UncheckedCircle } from '../../components/UncheckedCircle';
import { ThemedText } from '../../components/ThemedText';
import {
  MULTI_COLUMN_IMPORT_FIELDS,
  type ImportField,
  type ImportInspection,
} from '../../domain/imports';
import { joinWithDots } from '../../i18n/formats';
import { colors } from '../../theme/tokens';
import type { ImportDraft } from './useImportWizard';

interface ColumnSheetProps {
  field: ImportField;
  draft: ImportDraft;
  onChange(headers: string[]): void;
  onClose(): void;
}

/** Returns the file's columns, starting with those that the server suggests for `field`. */
function listColumnChoices(inspection: ImportInspection, field: ImportField): Choice<string>[] {
  const suggestedHeaders = inspection.candidates[field] ?? inspection.columns[field] ?? [];
  const choices = inspection.headers.map(({ header, samples }) => ({
    value: header,
    label: header,
    detail: joinWithDots(...samples),
  }));
  return [
    ...choices.filter(({ value }) => suggestedHeaders.includes(value)),
    ...choices.filter(({ value }) => !suggestedHeaders.includes(value)),
  ];
}

/** Selects the column of `field`, or its columns in order if it accepts several. */
export function ColumnSheet({ field, draft, onChange, onClose }: ColumnSheetProps): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const title = t(`fields.${field}`);
  const choices = listColumnChoices(draft.inspection, field);
  const selectedHeaders = draft.columns[field] ?? [];

  if (!MULTI_COLUMN_IMPORT_FIELDS.includes(field)) {
    return (
      <ChoiceSheet<string | null>
        title={title}
        options={[{ value: null, label: t('columns.none') }, ...choices]}
        value={selectedHeaders[0] ?? null}
        onChange={(header) => onChange(header === null ? [] : [header])}
        onClose={onClose}
      />
    );
  }

  const toggleHeader = (header: string): void =>
    onChange(
      selectedHeaders.includes(header)
        ? selectedHeaders.filter((selected) => selected !== header)
        : [...selectedHeaders, header],
    );

  return (
    <Sheet list title={title} onClose={onClose}>
      <ThemedText color="secondary">{t('columns.joinHint')}</ThemedText>
      <FlatList
        data={choices}
        keyExtractor={({ value }) => value}
        ItemSeparatorComponent={() => <Divider />}
        renderItem={({ item }) => {
          const position = selectedHeaders.indexOf(item.value) + 1;
          return (
            <Row
              role="checkbox"
              aria-checked={position > 0}
              lines={2}
              title={item.label}
              body={item.detail}
              trailing={
                position > 0 ? (
                  <NumberBadge value={position} color={colors.action} size={28} />
                ) : (
                  <UncheckedCircle />
                )
              }
              chevron={false}
              onPress={() => toggleHeader(item.value)}
            />
          );
        }}
      />
      <MainButton icon={TickCircle} label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
}
