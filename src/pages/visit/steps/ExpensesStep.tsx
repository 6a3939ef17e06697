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
import { parseExpenseLine, sumExpenseLines } from '../../../domain/visitValidation';
import type { DraftExpense } from '../../../domain/visitDraft';
import { expenseTypeSchema } from '../../../domain/visits';
import { useBook } from '../../../hooks/contexts';
import type { StepProps } from '../useOpenVisit';
import { NextButton, StepPage } from './StepPage';
import { TotalDock } from './TotalDock';

export function ExpensesStep({ visit }: StepProps): ReactNode {
  const { t } = useTranslation('visit');
  const book = useBook();
  const lines = visit.draft.expenseLines;
  const [focusedId, setFocusedId] = useState(() =>
    visit.shouldShowErrors ? lines.find((line) => parseExpenseLine(line).error)?.id : undefined,
  );
  const updateLines = (updater: (current: DraftExpense[]) => DraftExpense[]): void =>
    void visit.updateDraft((previous) => ({
      ...previous,
      expenseLines: updater(previous.expenseLines),
    }));

  function addLine(): void {
    const id = book.newId();
    setFocusedId(id);
    updateLines((current) => [...current, { id, type: 'gift', amount: '', note: '' }]);
  }

  return (
    <StepPage
      visit={visit}
      dock={
        lines.length > 0 ? (
          <TotalDock {...sumExpenseLines(lines)}>
            <NextButton visit={visit} />
          </TotalDock>
        ) : undefined
      }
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
          onChange={(fields) =>
            updateLines((current) =>
              current.map((candidate) =>
                candidate.id === line.id ? { ...candidate, ...fields } : candidate,
              ),
            )
          }
          onRemove={() => updateLines((current) => current.filter(({ id }) => id !== line.id))}
        />
      ))}
      {lines.length < LIMITS.linesPerVisit && (
        <SideButton icon={Add} label={t('expenses.add')} onPress={addLine} />
      )}
    </StepPage>
  );
}

interface ExpenseCardProps {
  line: DraftExpense;
  number: number;
  autoFocus: boolean;
  onChange(fields: Partial<DraftExpense>): void;
  onRemove(): void;
}

function ExpenseCard({ line, number, autoFocus, onChange, onRemove }: ExpenseCardProps): ReactNode {
  const { t } = useTranslation('visit');
  const noteInput = useRef<TextInput>(null);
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
          error={parseExpenseLine(line).error}
          autoFocus={autoFocus}
          inputMode="decimal"
          enterKeyHint="next"
          onChangeText={(amount) => onChange({ amount })}
          onSubmitEditing={() => noteInput.current?.focus()}
        />
        <TextField
          ref={noteInput}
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
