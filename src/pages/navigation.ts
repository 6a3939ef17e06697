import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Day, Month } from '../domain/days';
import type { FlagStatus } from '../domain/flagReview';
import type { InsightQuery, InsightRecordFilter } from '../domain/insights';
import type { PlanKey } from '../domain/plans';

export type TabParams = {
  Home: undefined;
  /** `userId` defaults to the user, and `date` to today. */
  Plan: Partial<PlanKey> | undefined;
  /** `customerId` selects the customer in the split view. */
  Customers: { customerId?: string } | undefined;
};

/** The screens of a signed-in member, with what each is opened with. */
export type ScreenParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Takes the same parameters as `Plan`. */
  AddStops: Partial<PlanKey> | undefined;
  /** With `clockIn`, clocking starts as the screen opens. */
  Attendance: { clockIn?: boolean } | undefined;
  Customer: { customerId: string };
  /** Without an id, a new customer. */
  CustomerForm: { customerId?: string } | undefined;
  Exports: undefined;
  /** The flags of everyone below the user. `status` defaults to unseen. */
  Flags: { status?: FlagStatus } | undefined;
  PinMove: { pinMoveId: string };
  Nearby: undefined;
  /** Opened by a link with an unknown path or a malformed parameter. */
  NotFound: undefined;
  /** Starts a visit to the customer, or resumes the open one. */
  Visit: { customerId: string };
  /** A visit as it was recorded, read-only. */
  VisitRecord: { visitId: string };
  OrderCorrection: { visitId: string };
  /** `month` defaults to the current month, here and in the next two screens. */
  Insights: Partial<InsightQuery> | undefined;
  InsightMembers: Partial<InsightQuery> | undefined;
  InsightRecords: Partial<InsightRecordFilter> & Pick<InsightRecordFilter, 'kind'>;
  /** `month` defaults to the current month. */
  Targets: { month?: Month; userId?: string } | undefined;
  /** The user's report for `date` (default: today), or the report `reportId` from the server. */
  DailyReport: { date?: Day; reportId?: string } | undefined;
  /** The parameters select a member's day in the split view. */
  Team: { userId?: string; date?: Day } | undefined;
  TeamMap: undefined;
  /** `date` defaults to the current date in the member's time zone. */
  MemberDay: { userId: string; date?: Day };
  /** `Plan` as a stacked screen, so that Back returns to the member's day. */
  MemberPlan: Partial<PlanKey> | undefined;
  Sync: undefined;
  Settings: undefined;
  TeamForm: undefined;
  Members: undefined;
  MemberForm: { memberId: string };
  /** With `create`, the screen opens with the sheet for a new invite. */
  Invites: { create?: boolean } | undefined;
  /** `ownerId` is the initial value of the owner filter. */
  CustomerHandover: { ownerId?: string } | undefined;
  CustomerImport: undefined;
  ProductImport: undefined;
  Categories: undefined;
  /** Without an id, a new category. */
  CategoryForm: { categoryId?: string } | undefined;
  Grades: undefined;
  /** Without an id, a new grade. */
  GradeForm: { gradeId?: string } | undefined;
  Products: undefined;
  /** Without an id, a new product. */
  ProductForm: { productId?: string } | undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<
  ScreenParams,
  Name
>;

export const useScreens = (): NativeStackNavigationProp<ScreenParams> =>
  useNavigation<NativeStackNavigationProp<ScreenParams>>();
