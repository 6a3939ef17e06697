import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { MainButton } from '../../components/buttons';
import { EmptyNote } from '../../components/EmptyNote';
import { SearchField } from '../../components/fields/SearchField';
import { Page } from '../../components/Page';
import { QueryFallback } from '../../components/QueryFallback';
import { Section } from '../../components/Section';
import { hasSubmittedOrder } from '../../domain/orderCorrections';
import { sumOrderLines } from '../../domain/visitValidation';
import { isOrder, orderReference, type Visit } from '../../domain/visits';
import { joinWithDots } from '../../i18n/formats';
import type { ScreenProps } from '../navigation';
import { useVisit } from '../visit/record/useVisit';
import { OrderRow } from '../visit/steps/OrderRow';
import { ProductEntryList } from '../visit/steps/ProductEntryList';
import { TotalDock } from '../visit/steps/TotalDock';
import { OrderReasonSheet } from './OrderReasonSheet';
import { useManagedMemberIds } from './useManagedMemberIds';
import { useOrderCorrection } from './useOrderCorrection';

export function OrderCorrectionScreen({ route }: ScreenProps<'OrderCorrection'>): ReactNode {
  const { t } = useTranslation(['corrections', 'problems', 'visit']);
  const { visit, error, isNotFound, isFetching, refetch } = useVisit(route.params.visitId);
  const managedMemberIds = useManagedMemberIds();

  function renderUnavailable(reason: string): ReactNode {
    return (
      <Page title={t('order.correct')}>
        <EmptyNote icon={Lock} title={t('order.unavailable')} body={reason} />
      </Page>
    );
  }

  if (!visit && isNotFound) return renderUnavailable(t('visit:record.not_found.body'));
  if (!visit || !managedMemberIds) {
    return (
      <Page title={t('order.correct')}>
        <QueryFallback
          errorTitle={t('visit:record.notHere')}
          errorMessage={visit || isFetching ? undefined : error?.message}
          onRetry={refetch}
        />
      </Page>
    );
  }
  // A deep link can name the user's own visit, or one without an order.
  if (!managedMemberIds.has(visit.userId)) return renderUnavailable(t('problems:managers_only'));
  if (!hasSubmittedOrder(visit)) return renderUnavailable(t('problems:not_an_order'));
  return <OrderEditor key={visit.id} visit={visit} />;
}

function OrderEditor({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation(['corrections', 'visit']);
  const correction = useOrderCorrection(visit);
  const { draftLines, products, errorMessage } = correction;
  return (
    <Page
      list
      title={t(isOrder(visit) ? 'order.correct' : 'order.reinstate')}
      status={joinWithDots(visit.customerName, orderReference(visit))}
      pinned={
        <>
          <SearchField
            placeholder={t('visit:products.search')}
            value={products.search}
            onChangeText={(text) => products.setSearch(text)}
          />
          {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
        </>
      }
      dock={
        <TotalDock {...sumOrderLines(draftLines)}>
          <MainButton fill label={t('order.continue')} onPress={correction.requestReason} />
        </TotalDock>
      }
    >
      <ProductEntryList
        products={products}
        lines={draftLines}
        renderHeading={(group) => <Section title={t(`visit:order.groups.${group}`)} />}
        renderRow={(row, line) => (
          <OrderRow {...row} isCorrection line={line} actions={correction.actions} />
        )}
      />
      {correction.isReasonSheetOpen && (
        <OrderReasonSheet
          visit={visit}
          orderLines={correction.orderLines}
          onSaved={correction.leaveAfterSave}
          onClose={correction.closeReasonSheet}
        />
      )}
    </Page>
  );
}
