import type { ReactNode } from 'react';
import type { ScreenProps } from '../navigation';
import { MemberDayPage } from './MemberDayPage';

export function MemberDayScreen({ route, navigation }: ScreenProps<'MemberDay'>): ReactNode {
  return (
    <MemberDayPage
      userId={route.params.userId}
      requestedDate={route.params.date}
      onDateChange={(date) => navigation.setParams({ date })}
    />
  );
}
