import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RequiredPart } from '../rules/offers/netCost';
import type { Pool } from '../rules/pools';
import type { Day } from '../types/day';

export type ProfileSection = 'about' | 'grades' | 'budget';
export type ShortlistView = 'pools' | 'timeline' | 'deadlines';

export type TabRoutes = {
  Path: undefined;
  /** `askedAt` tells two requests for the same pool apart, so that each starts a fresh search. */
  Explore: { pool: Pool; askedAt: number } | undefined;
  Shortlist: { view: ShortlistView } | undefined;
  Offers: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ProfileSetup: { step: number };
  ProfileEdit: { section: ProfileSection };
  University: { id: string };
  SideBySide: undefined;
  Scholarships: undefined;
  Scholarship: { id: string };
  DeadlineForm: { id?: string; due?: Day } | undefined;
  OfferForm: { id: string; focus?: RequiredPart } | undefined;
  Compare: undefined;
  WhatIf: undefined;
  AidOptimizer: undefined;
  Vault: undefined;
  Document: { id: string };
  DocumentForm: { id: string };
  ParentDashboard: undefined;
  Settings: undefined;
  Sources: undefined;
  DeleteData: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = { route: { params?: TabRoutes[Name] } };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackRoutes {}
  }
}
