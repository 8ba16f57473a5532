import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { HistoryKind } from '../domain/queries/history';
import type { CashCount } from '../domain/records/fields';
import type { EntryType, PartyType } from '../domain/records/schema';
import type { ReportName } from '../domain/reports/catalogue';
import type { FilterChoice } from '../hooks/useFilter';

/** A form edits the record with `id`, or makes a new one from what else is given. */
type FormParams<Known = unknown> = ({ id?: string } & Partial<Known>) | undefined;
type Parties = { shopId: string; srId: string };

export type TabRoutes = Record<'Home' | 'Shops' | 'Srs' | 'Cash' | 'More', undefined>;

export type Routes = {
  SignIn: undefined;
  CreateAccount: undefined;
  ResetPassword: { email: string };
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Shop: { id: string };
  Sr: { id: string };
  Team: { id: string };
  Entry: { id: string };
  Markets: undefined;
  Teams: undefined;
  MarketForm: FormParams<{ name: string }>;
  TeamForm: FormParams<{ name: string }>;
  SrForm: FormParams<{ name: string; teamId: string }>;
  ShopForm: FormParams<{ name: string }>;
  DueForm: FormParams<Parties>;
  CollectionForm: FormParams<Parties & { dueId: string }>;
  CashReceiptForm: FormParams<{ srId: string }>;
  DepositForm: FormParams<{ denominations: CashCount }>;
  GoodsForm: FormParams;
  ReturnForm: FormParams<Parties>;
  TransferForm: FormParams;
  Settle: { srId: string };
  Statement: { id: string };
  History: { kind: HistoryKind; filter?: Partial<FilterChoice> };
  Reports: undefined;
  Report: { name: ReportName; filter?: Partial<FilterChoice> };
  Review: undefined;
  Settings: undefined;
  SignInAgain: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const FORM_ROUTES = {
  market: 'MarketForm',
  team: 'TeamForm',
  sr: 'SrForm',
  shop: 'ShopForm',
  due: 'DueForm',
  collection: 'CollectionForm',
  cashReceipt: 'CashReceiptForm',
  deposit: 'DepositForm',
  goodsReceipt: 'GoodsForm',
  return: 'ReturnForm',
  marketTransfer: 'TransferForm',
} as const satisfies Record<PartyType | EntryType, keyof Routes>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
