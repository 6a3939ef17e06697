import type { ComponentType } from 'react';
import { AttendanceScreen } from '../pages/attendance/AttendanceScreen';
import { OrderCorrectionScreen } from '../pages/corrections/OrderCorrectionScreen';
import { CustomerFormScreen } from '../pages/customers/CustomerFormScreen';
import { CustomerScreen } from '../pages/customers/CustomerScreen';
import { ExportsScreen } from '../pages/exports/ExportsScreen';
import { FlagsScreen } from '../pages/flags/FlagsScreen';
import { PinMoveScreen } from '../pages/flags/PinMoveScreen';
import { CustomerHandoverScreen } from '../pages/handover/CustomerHandoverScreen';
import { CustomerImportScreen, ProductImportScreen } from '../pages/imports/ImportScreen';
import { InsightMembersScreen } from '../pages/insights/InsightMembersScreen';
import { InsightRecordsScreen } from '../pages/insights/InsightRecordsScreen';
import { InsightsScreen } from '../pages/insights/InsightsScreen';
import { CategoryFormScreen } from '../pages/labels/CategoryFormScreen';
import { CategoryListScreen } from '../pages/labels/CategoryListScreen';
import { GradeFormScreen } from '../pages/labels/GradeFormScreen';
import { GradeListScreen } from '../pages/labels/GradeListScreen';
import { InviteListScreen } from '../pages/members/InviteListScreen';
import { MemberFormScreen } from '../pages/members/MemberFormScreen';
import { MemberListScreen } from '../pages/members/MemberListScreen';
import type { ScreenParams, ScreenProps } from '../pages/navigation';
import { NearbyScreen } from '../pages/nearby/NearbyScreen';
import { AddStopsScreen } from '../pages/plan/AddStopsScreen';
import { PlanScreen } from '../pages/plan/PlanScreen';
import { ProductFormScreen } from '../pages/products/ProductFormScreen';
import { ProductListScreen } from '../pages/products/ProductListScreen';
import { DailyReportScreen } from '../pages/report/DailyReportScreen';
import { SettingsScreen } from '../pages/settings/SettingsScreen';
import { TeamFormScreen } from '../pages/settings/TeamFormScreen';
import { SyncScreen } from '../pages/sync/SyncScreen';
import { MemberDayScreen } from '../pages/team/MemberDayScreen';
import { TeamMapScreen } from '../pages/team/TeamMapScreen';
import { TeamScreen } from '../pages/team/TeamScreen';
import { TargetsScreen } from '../pages/targets/TargetsScreen';
import { VisitRecordScreen } from '../pages/visit/VisitRecordScreen';
import { VisitScreen } from '../pages/visit/VisitScreen';
import { NotFoundScreen } from './NotFoundScreen';

export type StackedName = Exclude<keyof ScreenParams, 'Tabs'>;

/** Each screen that opens over the tabs, with its address. */
export const STACKED_SCREENS: {
  [Name in StackedName]: { path: string; component: ComponentType<ScreenProps<Name>> };
} = {
  AddStops: { path: 'plan/add', component: AddStopsScreen },
  Attendance: { path: 'attendance', component: AttendanceScreen },
  Customer: { path: 'customers/:customerId', component: CustomerScreen },
  CustomerForm: { path: 'customer-form/:customerId?', component: CustomerFormScreen },
  Exports: { path: 'exports', component: ExportsScreen },
  Flags: { path: 'flags', component: FlagsScreen },
  PinMove: { path: 'pin-moves/:pinMoveId', component: PinMoveScreen },
  Nearby: { path: 'nearby', component: NearbyScreen },
  NotFound: { path: 'not-found', component: NotFoundScreen },
  Visit: { path: 'customers/:customerId/visit', component: VisitScreen },
  VisitRecord: { path: 'visits/:visitId', component: VisitRecordScreen },
  OrderCorrection: { path: 'visits/:visitId/correct', component: OrderCorrectionScreen },
  Insights: { path: 'insights', component: InsightsScreen },
  InsightMembers: { path: 'insights/people', component: InsightMembersScreen },
  InsightRecords: { path: 'insights/records/:kind', component: InsightRecordsScreen },
  Targets: { path: 'targets', component: TargetsScreen },
  DailyReport: { path: 'report/:date?', component: DailyReportScreen },
  Team: { path: 'team', component: TeamScreen },
  TeamMap: { path: 'team-map', component: TeamMapScreen },
  MemberDay: { path: 'team/:userId', component: MemberDayScreen },
  MemberPlan: { path: 'team-plan', component: PlanScreen },
  Sync: { path: 'sync', component: SyncScreen },
  Settings: { path: 'settings', component: SettingsScreen },
  TeamForm: { path: 'team-form', component: TeamFormScreen },
  Members: { path: 'members', component: MemberListScreen },
  MemberForm: { path: 'member-form/:memberId', component: MemberFormScreen },
  Invites: { path: 'invites', component: InviteListScreen },
  CustomerHandover: { path: 'handover', component: CustomerHandoverScreen },
  CustomerImport: { path: 'import/customers', component: CustomerImportScreen },
  ProductImport: { path: 'import/products', component: ProductImportScreen },
  Categories: { path: 'categories', component: CategoryListScreen },
  CategoryForm: { path: 'category-form/:categoryId?', component: CategoryFormScreen },
  Grades: { path: 'grades', component: GradeListScreen },
  GradeForm: { path: 'grade-form/:gradeId?', component: GradeFormScreen },
  Products: { path: 'products', component: ProductListScreen },
  ProductForm: { path: 'product-form/:productId?', component: ProductFormScreen },
};
