import type { ReactNode } from 'react';
import { AdminGuard } from '../../components/AdminGuard';
import type { ImportKind } from '../../domain/imports';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { ImportFrame } from './ImportFrame';
import { PendingRunStep } from './PendingRunStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { useImportLeaveGuard } from './useImportLeaveGuard';
import { useImportWizard, type ImportWizard } from './useImportWizard';

export const CustomerImportScreen = (): ReactNode => <ImportScreen kind="customers" />;
export const ProductImportScreen = (): ReactNode => <ImportScreen kind="products" />;

function ImportScreen({ kind }: { kind: ImportKind }): ReactNode {
  return (
    <AdminGuard namespace="imports">
      <ImportSteps kind={kind} />
    </AdminGuard>
  );
}

function ImportSteps({ kind }: { kind: ImportKind }): ReactNode {
  const wizard = useImportWizard(kind);
  useImportLeaveGuard(wizard);
  return (
    <ImportFrame wizard={wizard}>
      <CurrentStep wizard={wizard} />
    </ImportFrame>
  );
}

function CurrentStep({ wizard }: { wizard: ImportWizard }): ReactNode {
  const { step, draft, run } = wizard.state;
  if (step === 'file') return <FileStep wizard={wizard} />;
  if (step === 'columns') return <ColumnsStep wizard={wizard} draft={draft} />;
  if (!run) return <PendingRunStep wizard={wizard} draft={draft} />;
  if (step === 'preview') return <PreviewStep wizard={wizard} draft={draft} run={run} />;
  return <ResultStep wizard={wizard} run={run} />;
}
