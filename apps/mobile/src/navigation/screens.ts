import type { ComponentType } from 'react';

import { type Message, msg } from '@parchi/rules';
import type { IconName } from '@parchi/widgets';

import { BackupScreen } from '../screens/Backup/BackupScreen';
import { RestoreScreen } from '../screens/Backup/RestoreScreen';
import { CustomerScreen } from '../screens/Customers/CustomerScreen';
import { CustomersScreen } from '../screens/Customers/CustomersScreen';
import { ShopDashboardScreen } from '../screens/Dashboard/ShopDashboardScreen';
import { EditIntakeScreen } from '../screens/Intake/EditIntakeScreen';
import { NewJobScreen } from '../screens/Intake/NewJobScreen';
import { JobScreen } from '../screens/Job/JobScreen';
import { JobsScreen } from '../screens/Jobs/JobsScreen';
import { DayMoneyScreen } from '../screens/Money/DayMoneyScreen';
import { PremiumScreen } from '../screens/Premium/PremiumScreen';
import { ScanScreen } from '../screens/Scan/ScanScreen';
import { ChecklistLabelsScreen } from '../screens/Settings/ChecklistLabelsScreen';
import { ExportScreen } from '../screens/Settings/ExportScreen';
import { MessagesScreen } from '../screens/Settings/MessagesScreen';
import { SettingsMenuScreen } from '../screens/Settings/SettingsMenuScreen';
import { ShopDetailsScreen } from '../screens/Settings/ShopDetailsScreen';
import { TemplateScreen } from '../screens/Settings/TemplateScreen';
import { WarrantyScreen } from '../screens/Settings/WarrantyScreen';
import { SetupScreen } from '../screens/Setup/SetupScreen';
import { ToTellScreen } from '../screens/ToTell/ToTellScreen';

import type { DrawerParams, ScreenProps, StackParams } from './routes';

interface StackEntry<Name extends keyof StackParams> {
  /** The browser's address for the screen. */
  path: string;
  /** A function, so that the screen's modules run only when it is first shown. */
  getComponent: () => ComponentType<ScreenProps<Name>>;
  /** Most screens need a shop that is set up. */
  shown?: 'beforeSetup' | 'always';
}

export const DRAWER_SCREENS: Record<
  keyof DrawerParams,
  { title: Message; path: string; icon: IconName; getComponent: () => ComponentType }
> = {
  Dashboard: {
    title: msg('Dashboard'),
    path: '',
    icon: 'view-dashboard-outline',
    getComponent: () => ShopDashboardScreen,
  },
  Jobs: { title: msg('Jobs'), path: 'jobs', icon: 'clipboard-list-outline', getComponent: () => JobsScreen },
  Customers: {
    title: msg('Customers'),
    path: 'customers',
    icon: 'account-multiple-outline',
    getComponent: () => CustomersScreen,
  },
  Settings: { title: msg('Settings'), path: 'settings', icon: 'tune', getComponent: () => SettingsMenuScreen },
};

export const STACK_SCREENS: { [Name in Exclude<keyof StackParams, 'Home'>]: StackEntry<Name> } = {
  Setup: { path: 'setup', getComponent: () => SetupScreen, shown: 'beforeSetup' },
  NewJob: { path: 'new', getComponent: () => NewJobScreen },
  Job: { path: 'jobs/:jobId', getComponent: () => JobScreen },
  EditIntake: { path: 'jobs/:jobId/edit', getComponent: () => EditIntakeScreen },
  Customer: { path: 'customers/:customerId', getComponent: () => CustomerScreen },
  Scan: { path: 'scan', getComponent: () => ScanScreen },
  ToTell: { path: 'tell', getComponent: () => ToTellScreen },
  DayMoney: { path: 'money', getComponent: () => DayMoneyScreen },
  ShopDetails: { path: 'settings/shop', getComponent: () => ShopDetailsScreen },
  ChecklistLabels: { path: 'settings/checklist', getComponent: () => ChecklistLabelsScreen },
  Warranty: { path: 'settings/warranty', getComponent: () => WarrantyScreen },
  Messages: { path: 'settings/messages', getComponent: () => MessagesScreen },
  Template: { path: 'settings/messages/:kind', getComponent: () => TemplateScreen },
  Export: { path: 'settings/export', getComponent: () => ExportScreen },
  Premium: { path: 'premium', getComponent: () => PremiumScreen },
  Backup: { path: 'backup', getComponent: () => BackupScreen },
  Restore: { path: 'restore', getComponent: () => RestoreScreen, shown: 'always' },
};
