import type { ComponentType } from 'react';

import { type Message, msg } from '@parchi/rules';
import type { IconName } from '@parchi/widgets';

import { ShopDashboardScreen } from '../screens/Dashboard/ShopDashboardScreen';

import { later } from './later';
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
  Jobs: { title: msg('Jobs'), path: 'jobs', icon: 'clipboard-list-outline', getComponent: later('JobsScreen') },
  Customers: {
    title: msg('Customers'),
    path: 'customers',
    icon: 'account-multiple-outline',
    getComponent: later('CustomersScreen'),
  },
  Settings: { title: msg('Settings'), path: 'settings', icon: 'tune', getComponent: later('SettingsMenuScreen') },
};

export const STACK_SCREENS: { [Name in Exclude<keyof StackParams, 'Home'>]: StackEntry<Name> } = {
  Setup: { path: 'setup', getComponent: later('SetupScreen'), shown: 'beforeSetup' },
  NewJob: { path: 'new', getComponent: later('NewJobScreen') },
  Job: { path: 'jobs/:jobId', getComponent: later('JobScreen') },
  EditIntake: { path: 'jobs/:jobId/edit', getComponent: later('EditIntakeScreen') },
  Customer: { path: 'customers/:customerId', getComponent: later('CustomerScreen') },
  Scan: { path: 'scan', getComponent: later('ScanScreen') },
  ToTell: { path: 'tell', getComponent: later('ToTellScreen') },
  DayMoney: { path: 'money', getComponent: later('DayMoneyScreen') },
  ShopDetails: { path: 'settings/shop', getComponent: later('ShopDetailsScreen') },
  ChecklistLabels: { path: 'settings/checklist', getComponent: later('ChecklistLabelsScreen') },
  Warranty: { path: 'settings/warranty', getComponent: later('WarrantyScreen') },
  Messages: { path: 'settings/messages', getComponent: later('MessagesScreen') },
  Template: { path: 'settings/messages/:kind', getComponent: later('TemplateScreen') },
  Export: { path: 'settings/export', getComponent: later('ExportScreen') },
  Premium: { path: 'premium', getComponent: later('PremiumScreen') },
  Backup: { path: 'backup', getComponent: later('BackupScreen') },
  Restore: { path: 'restore', getComponent: later('RestoreScreen'), shown: 'always' },
};
