import Add from 'iconsax-react-nativejs/dist/esm/Add';
import EmptyWallet from 'iconsax-react-nativejs/dist/esm/EmptyWallet';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { LinkButton, SideButton } from '../../../components/buttons';
import { Card } from '../../../components/Card';
import { ChoiceChip } from '../../../components/chips';
import { EmptyNote } from '../../../components/EmptyNote';
import { TextField } from '../../../components/fields/TextField';
import { Section } from '../../../components/Section';
import { LIMITS } from '../../../domain/limits';
import { readExpense, tallyExpenses } from '../../../domain/visitChecks';
import type { DraftExpense } from '../../../domain/visitDraft';
import { expenseTypeSchema } from '../../../domain/visits';
import { useBook } from '../../../hooks/contexts';
import type { StepProps } from '../useOpenVisit';
import { StepPage } from './StepPage';
import { TotalDock } from './TotalDock';

export function ExpensesStep({ visit }: StepProps): ReactNode {
  const { t } = useTranslation('visit');
  const book = useBook();
  const lines = visit.draft.expenseLines;
  const [focusedId, setFocusedId] = useState(() =>
    visit.timesHeldBack > 0 ? lines.find((line) => readExpense(line).error)?.id : undefined,
  );
  const rewrite = (edit: (held: DraftExpense[]) => DraftExpense[]): void =>
    void visit.change((last) => ({ ...last, expenseLines: edit(last.expenseLines) }));

  function add(): void {
    const id = book.newId();
    setFocusedId(id);
    rewrite((held) => [...held, { id, type: 'gift', amount: '', note: '' }]);
  }

  return (
    <StepPage
      visit={visit}
      dock={lines.length > 0 ? <TotalDock visit={visit} {...tallyExpenses(lines)} /> : undefined}
    >
      {lines.length === 0 && (
        <EmptyNote icon={EmptyWallet} title={t('expenses.none')} body={t('expenses.noneBody')} />
      )}
      {lines.map((line, index) => (
        <ExpenseCard
          key={line.id}
          line={line}
          number={index + 1}
          autoFocus={line.id === focusedId}
          onChange={(typed) =>
            rewrite((held) => held.map((one) => (one.id === line.id ? { ...one, ...typed } : one)))
          }
          onRemove={() => rewrite((held) => held.filter(({ id }) => id !== line.id))}
        />
      ))}
      {lines.length < LIMITS.linesPerVisit && (
        <SideButton icon={Add} label={t('expenses.add')} onPress={add} />
      )}
    </StepPage>
  );
}

interface ExpenseCardProps {
  line: DraftExpense;
  number: number;
  autoFocus: boolean;
  onChange(typed: Partial<DraftExpense>): void;
  onRemove(): void;
}

function ExpenseCard({ line, number, autoFocus, onChange, onRemove }: ExpenseCardProps): ReactNode {
  const { t } = useTranslation('visit');
  const note = useRef<TextInput>(null);
  return (
    <Section
      title={t('expenses.line', { number })}
      action={
        <LinkButton
          destructive
          label={t('expenses.remove')}
          aria-label={t('expenses.removeLine', { number })}
          onPress={onRemove}
        />
      }
    >
      <Card>
        <View role="radiogroup" aria-label={t('expenses.type')} style={styles.types}>
          {expenseTypeSchema.options.map((type) => (
            <ChoiceChip
              key={type}
              onCard
              role="radio"
              label={t(`expenses.types.${type}`)}
              selected={type === line.type}
              onPress={() => onChange({ type })}
            />
          ))}
        </View>
        <TextField
          label={t('expenses.amount')}
          value={line.amount}
          error={readExpense(line).error}
          autoFocus={autoFocus}
          inputMode="decimal"
          enterKeyHint="next"
          onChangeText={(amount) => onChange({ amount })}
          onSubmitEditing={() => note.current?.focus()}
        />
        <TextField
          ref={note}
          label={t('expenses.note')}
          value={line.note}
          maxLength={LIMITS.freeText}
          enterKeyHint="done"
          onChangeText={(text) => onChange({ note: text })}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  types: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -5 },
});
