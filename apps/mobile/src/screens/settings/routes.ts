import type {ScreenComponents} from '../../navigation';
import {CounterPickScreen} from '../account/CounterPickScreen';
import {BillingSettingsScreen} from './BillingSettingsScreen';
import {CountersScreen} from './CountersScreen';
import {SettingsScreen} from './SettingsScreen';
import {ShopFeaturesScreen} from './ShopFeaturesScreen';
import {StoreProfileScreen} from './StoreProfileScreen';
import {TaxRatesScreen} from './TaxRatesScreen';
import {TeamScreen} from './TeamScreen';

export type SettingsParams = {
  Settings: undefined;
  StoreProfile: undefined;
  TaxRates: undefined;
  BillingSettings: undefined;
  ShopFeatures: undefined;
  Counters: undefined;
  Team: undefined;
  ChangeCounter: undefined;
};

export const settingsScreens: ScreenComponents<SettingsParams> = {
  Settings: SettingsScreen,
  StoreProfile: StoreProfileScreen,
  TaxRates: TaxRatesScreen,
  BillingSettings: BillingSettingsScreen,
  ShopFeatures: ShopFeaturesScreen,
  Counters: CountersScreen,
  Team: TeamScreen,
  ChangeCounter: CounterPickScreen,
};
