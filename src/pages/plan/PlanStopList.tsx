import HamburgerMenu from 'iconsax-react-nativejs/dist/esm/HamburgerMenu';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { LinkButton } from '../../components/buttons';
import { RowSlice } from '../../components/Card';
import { usePageListStyle } from '../../components/Page';
import { Section } from '../../components/Section';
import type { VisitDraft } from '../../domain/visitDraft';
import { useBook, usePlatform } from '../../hooks/contexts';
import { usePosition } from '../../hooks/usePosition';
import type { Stop } from '../../services/plans/reads';
import { stopKey } from '../../services/store/tables';
import { colors, sizes, space } from '../../theme/tokens';
import { StopHandoverSheet } from '../handover/StopHandoverSheet';
import { CopySheet } from './CopySheet';
import { PlanMapCard } from './PlanMapCard';
import { StopRow } from './StopRow';
import { StopSheet } from './StopSheet';
import { createStopViews } from './stopViews';
import type { PlanState } from './usePlan';
import { useStopOrder } from './useStopOrder';
import { useStopSelection } from './useStopSelection';

/** Starts the automatic scrolling of a drag above the floating tab bar. */
const AUTOSCROLL_OFFSET = { end: sizes.tabBar + sizes.tabBarInset };

/** The route card and the reorderable stops of a plan that is not empty. */
export function PlanStopList({
  plan,
  storedStops,
  openVisit,
}: {
  plan: PlanState;
  storedStops: Stop[];
  openVisit: VisitDraft | null | undefined;
}): ReactNode {
  const { t } = useTranslation(['plan', 'handover']);
  const contentStyle = usePageListStyle();
  const userPosition = usePosition();
  const [openSheet, setOpenSheet] = useState<'copy' | 'handover' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const { userId, date, today } = plan;
  const isOwnPlan = userId === useBook().userId;
  const isReorderable = date >= today && !plan.isPartial;
  const position = isOwnPlan && date >= today ? userPosition : null;
  const openVisitCustomerId = isOwnPlan && date === today ? openVisit?.customerId : undefined;
  const order = useStopOrder(storedStops);
  const stops = createStopViews(order.stops, position, openVisitCustomerId);
  const { selectedStop, openStop, clearSelection } = useStopSelection(stops);

  return (
    <>
      <ReorderableList
        // Selected by a rule in public/index.html.
        id="reorderable-list"
        data={stops}
        keyExtractor={stopKey}
        windowSize={7}
        autoscrollThresholdOffset={AUTOSCROLL_OFFSET}
        contentContainerStyle={contentStyle}
        onReorder={({ from, to }) => order.moveStop(from, to)}
        ListHeaderComponent={
          <View style={styles.header}>
            <PlanMapCard
              stops={stops}
              position={position}
              isOwnPlan={isOwnPlan}
              isReorderable={isReorderable}
              onSelectStop={openStop}
            />
            <Section
              title={t('list.title')}
              action={
                <View style={styles.links}>
                  {isReorderable && plan.subordinates.length > 0 && (
                    <LinkButton
                      label={t('handover:stops.title')}
                      onPress={() => setOpenSheet('handover')}
                    />
                  )}
                  <LinkButton
                    label={t('list.copy')}
                    disabled={plan.isPartial}
                    onPress={() => setOpenSheet('copy')}
                  />
                </View>
              }
            />
          </View>
        }
        renderItem={({ item: stop, index }) => {
          const isDraggable = isReorderable && stop.displayStatus === 'planned';
          return (
            <RowSlice first={index === 0} last={index === stops.length - 1}>
              <View testID="plan-stop" style={styles.item}>
                <View style={styles.row}>
                  <StopRow
                    stop={stop}
                    stopNumber={index + 1}
                    today={today}
                    timeZone={plan.timeZone}
                    hasStatusChip={!isDraggable}
                    onSelect={openStop}
                  />
                </View>
                {isDraggable && <DragHandle />}
              </View>
            </RowSlice>
          );
        }}
      />
      {selectedStop && (
        <StopSheet
          stop={selectedStop}
          stops={stops}
          today={today}
          isReorderable={isReorderable}
          onClose={clearSelection}
        />
      )}
      {openSheet === 'handover' && (
        <StopHandoverSheet userId={userId} date={date} today={today} onClose={closeSheet} />
      )}
      {openSheet === 'copy' && (
        <CopySheet userId={userId} date={date} stops={stops} today={today} onClose={closeSheet} />
      )}
    </>
  );
}

/** Hidden from screen readers and the keyboard, which use the move buttons of <StopSheet>. */
function DragHandle(): ReactNode {
  const startDrag = useReorderableDrag();
  const { haptic } = usePlatform();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="drag-handle"
      onPressIn={() => {
        haptic('tap');
        startDrag();
      }}
      style={styles.handle}
    >
      <HamburgerMenu size={18} color={colors.secondary} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: { gap: 4 },
  links: { flexDirection: 'row', gap: space.sections },
  item: { flexDirection: 'row' },
  row: { flex: 1 },
  handle: {
    width: sizes.touch,
    marginRight: -space.inset,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
