import type {
  Account,
  PasswordChange,
  ProfileChange,
  SignedIn,
  SignIn,
  SignUp,
  SignUpVerification,
  Verification,
} from '../domain/accounts';
import type { Month } from '../domain/days';
import type { PullPage, PullQuery } from '../domain/feed';
import type { Point } from '../domain/geo';
import type { VisitPage, VisitQuery, WorkedMonth, WorkedMonthQuery } from '../domain/history';
import type { MapInfo, ReverseGeocodeResult } from '../domain/mapData';
import type { Push, PushAnswer } from '../domain/operations';
import type { PlanList, PlanQuery } from '../domain/plans';
import type { DailyReport } from '../domain/reports';
import type { TargetList } from '../domain/targets';
import type { Invite, Membership, NewInvite, NewTeam } from '../domain/teams';
import type { Visit } from '../domain/visits';
import type { ActivityCalls } from './activityCalls';
import type { AdminCalls } from './adminCalls';
import type { OrderBatchCalls } from './exportCalls';
import type { FileCalls } from './fileCalls';
import type { FlagCalls } from './flagCalls';
import type { GuidanceCalls } from './guidanceCalls';
import type { InsightCalls } from './insightCalls';
import type { ImportCalls } from './importCalls';
import type { LabelCalls } from './labelCalls';

export interface AccountCalls {
  /** Resolves if a Roundbook server answers at this address. */
  checkHealth(): Promise<void>;
  signUp(details: SignUp): Promise<void>;
  verify(details: SignUpVerification): Promise<SignedIn>;
  signIn(details: SignIn): Promise<SignedIn>;
  /** Mails a code, which `resetPassword` takes. */
  forgotPassword(email: string): Promise<void>;
  resetPassword(details: Verification): Promise<SignedIn>;
  /** Ends every token of the account, and answers with a new one. */
  changePassword(change: PasswordChange): Promise<SignedIn>;
  getAccount(): Promise<Account>;
  changeProfile(change: ProfileChange): Promise<Account>;
  signOut(): Promise<void>;
  createTeam(team: NewTeam): Promise<Membership>;
  createInvite(invite: NewInvite): Promise<Invite>;
  redeemInvite(code: string): Promise<Membership>;
}

export interface SyncCalls {
  push(push: Push): Promise<PushAnswer>;
  pull(query: PullQuery): Promise<PullPage>;
  uploadPhoto(id: string, jpeg: Uint8Array): Promise<void>;
  downloadPhoto(id: string): Promise<Uint8Array>;
}

export interface HistoryCalls extends ActivityCalls, InsightCalls {
  listPlanItems(query: PlanQuery): Promise<PlanList>;
  listTargets(month: Month): Promise<TargetList>;
  visits(query: VisitQuery): Promise<VisitPage>;
  visit(id: string): Promise<Visit>;
  report(id: string): Promise<DailyReport>;
  workedMonth(query: WorkedMonthQuery): Promise<WorkedMonth>;
}

export interface MapCalls {
  /** Describes the tiles at `/map/tiles/{z}/{x}/{y}`. Needs no token. */
  getMapInfo(): Promise<MapInfo>;
  reverseGeocode(point: Point): Promise<ReverseGeocodeResult>;
}

/** The server as the app sees it. A call that fails rejects with a `BackendError`. */
export type Backend = AccountCalls &
  AdminCalls &
  SyncCalls &
  HistoryCalls &
  FileCalls &
  FlagCalls &
  GuidanceCalls &
  ImportCalls &
  OrderBatchCalls &
  LabelCalls &
  MapCalls;

export interface Connection {
  serverUrl: string;
  token?: string;
}

export type Connect = (connection: Connection) => Backend;
