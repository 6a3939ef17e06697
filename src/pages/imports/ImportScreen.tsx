import type { ReactNode } from 'react';
import { AdminGuard } from '../../components/AdminGuard';
import type { ImportKind } from '../../domain/imports';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PendingRunStep } from './PendingRunStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { useImportLeaveGuard } from './useImportLeaveGuard';
import { useImportWizard } from './useImportWizard';

export const CustomerImportScreen = (): ReactNode => <ImportScreen kind="customers" />;
export const ProductImportScreen = (): ReactNode => <ImportScreen kind="products" />;

function ImportScreen({ kind }: { kind: ImportKind }): ReactNode {
  return (
    <AdminGuard namespace="imports">
      <CurrentStep kind={kind} />
    </AdminGuard>
  );
}

function CurrentStep({ kind }: { kind: ImportKind }): ReactNode {
  const wizard = useImportWizard(kind);
  useImportLeaveGuard(wizard);
  const { step, draft, run } = wizard.state;
  if (step === 'file') return <FileStep wizard={wizard} />;
  if (step === 'columns') return <ColumnsStep wizard={wizard} draft={draft} />;
  if (!run) return <PendingRunStep wizard={wizard} draft={draft} />;
  if (step === 'preview') return <PreviewStep wizard={wizard} draft={draft} run={run} />;
  return <ResultStep wizard={wizard} run={run} />;
}
