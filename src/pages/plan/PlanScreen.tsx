import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { EmptyNote } from '../../components/EmptyNote';
import { Page } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import { Spinner } from '../../components/Spinner';
import type { Day } from '../../domain/days';
import type { PlanKey } from '../../domain/plans';
import { useIdentity, usePlatform } from '../../hooks/contexts';
import { buildMemberChoice } from '../members/memberChoices';
import { useLocal } from '../../hooks/useLocal';
import { readOpenVisit } from '../../services/visits/openVisit';
import { useScreens } from '../navigation';
import { PlanStopList } from './PlanStopList';
import { RemotePlanBanner } from './RemotePlanBanner';
import { usePlan } from './usePlan';
import { WeekStrip } from './WeekStrip';

/** The props that the `Plan` tab and the stacked `MemberPlan` screen have in common. */
interface PlanScreenProps {
  route: { params?: Partial<PlanKey> };
  navigation: { setParams(params: Partial<PlanKey>): void };
}

export function PlanScreen({ route, navigation }: PlanScreenProps): ReactNode {
  const { t } = useTranslation(['plan', 'common']);
  const { DateTimePicker } = usePlatform();
  const { user } = useIdentity();
  const screens = useScreens();
  const [openPicker, setOpenPicker] = useState<'date' | 'owner' | null>(null);
  // Read before the plan, so that its result does not render the stops and the map a second time.
  const openVisit = useLocal(readOpenVisit);
  const plan = usePlan(route.params);
  const { userId, date, today, subordinates, isNotFound } = plan;
  const dayPlan = isNotFound ? undefined : plan.dayPlan;
  const stops = dayPlan?.stops ?? [];
  const isEditable = date >= today && !isNotFound;

  // Without a `date` parameter, the tab follows the current date past midnight.
  const selectDate = (day: Day): void =>
    navigation.setParams({ date: day === today ? undefined : day });
  const selectOwner = (id: string): void =>
    navigation.setParams({ userId: id === user.id ? undefined : id });
  const openOwnPlan = (): void => selectOwner(user.id);
  const openAddStops = (): void => screens.navigate('AddStops', { userId, date });
  const closePicker = (): void => setOpenPicker(null);

  function getStatusText(): string {
    if (!dayPlan || plan.isPartial) return '';
    if (stops.length === 0) return t('noStops');
    if (date > today) return t('stopCount', { count: stops.length });
    const visitedCount = stops.filter(({ status }) => status === 'visited').length;
    return t('progress', { visitedCount, stopCount: stops.length });
  }

  function renderContent(): ReactNode {
    if (isNotFound)
      return (
        <EmptyNote
          icon={Profile2User}
          tone="neutral"
          title={t('notFound.title')}
          body={t('notFound.body')}
          action={{ label: t('owner.mine'), onPress: openOwnPlan }}
        />
      );
    if (!dayPlan) return <Spinner />;
    if (stops.length > 0)
      return <PlanStopList plan={plan} storedStops={stops} openVisit={openVisit} />;

    const action = isEditable
      ? { label: t('empty.action'), icon: Add, onPress: openAddStops }
      : undefined;
    return plan.isPartial ? (
      <EmptyNote
        icon={CloudCross}
        tone="warning"
        title={t('empty.unavailableTitle')}
        body={t('empty.unavailableBody')}
        action={action}
      />
    ) : (
      <EmptyNote
        icon={Routing}
        title={t('empty.title')}
        body={t(isEditable ? 'empty.body' : 'empty.pastBody')}
        action={action}
      />
    );
  }

  return (
    <>
      <Page
        list={stops.length > 0}
        title={t('common:sections.plan')}
        status={getStatusText()}
        actions={
          <>
            {subordinates.length > 0 && (
              <RoundButton
                icon={Profile2User}
                label={t('owner.choose')}
                onPress={() => setOpenPicker('owner')}
              />
            )}
            <RoundButton
              icon={Calendar}
              label={t('chooseDate')}
              onPress={() => setOpenPicker('date')}
            />
            <RoundButton
              icon={Add}
              label={t('add.title')}
              disabled={!isEditable}
              onPress={openAddStops}
            />
          </>
        }
        pinned={
          <>
            <RemotePlanBanner plan={plan} onOpenOwnPlan={openOwnPlan} />
            <WeekStrip
              date={date}
              today={today}
              plannedDates={dayPlan?.plannedDates}
              onNavigate={selectDate}
              onSelect={selectDate}
            />
          </>
        }
      >
        {renderContent()}
      </Page>
      {openPicker === 'date' && (
        <DateTimePicker
          mode="date"
          title={t('chooseDate')}
          value={date}
          onChange={selectDate}
          onClose={closePicker}
        />
      )}
      {openPicker === 'owner' && (
        <ChoiceSheet
          title={t('owner.choose')}
          options={[
            { ...buildMemberChoice(user), label: t('owner.mine') },
            ...subordinates.map(buildMemberChoice),
          ]}
          value={userId}
          onChange={selectOwner}
          onClose={closePicker}
        />
      )}
    </>
  );
}
