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
  component: ComponentType<ScreenProps<Name>>;
  /** Most screens need a shop that is set up. */
  shown?: 'beforeSetup' | 'always';
}

export const DRAWER_SCREENS: Record<
  keyof DrawerParams,
  { title: Message; path: string; icon: IconName; component: ComponentType }
> = {
  Dashboard: { title: msg('Dashboard'), path: '', icon: 'view-dashboard-outline', component: ShopDashboardScreen },
  Jobs: { title: msg('Jobs'), path: 'jobs', icon: 'clipboard-list-outline', component: JobsScreen },
  Customers: {
    title: msg('Customers'),
    path: 'customers',
    icon: 'account-multiple-outline',
    component: CustomersScreen,
  },
  Settings: { title: msg('Settings'), path: 'settings', icon: 'tune', component: SettingsMenuScreen },
};

export const STACK_SCREENS: { [Name in Exclude<keyof StackParams, 'Home'>]: StackEntry<Name> } = {
  Setup: { path: 'setup', component: SetupScreen, shown: 'beforeSetup' },
  NewJob: { path: 'new', component: NewJobScreen },
  Job: { path: 'jobs/:jobId', component: JobScreen },
  EditIntake: { path: 'jobs/:jobId/edit', component: EditIntakeScreen },
  Customer: { path: 'customers/:customerId', component: CustomerScreen },
  Scan: { path: 'scan', component: ScanScreen },
  ToTell: { path: 'tell', component: ToTellScreen },
  DayMoney: { path: 'money', component: DayMoneyScreen },
  ShopDetails: { path: 'settings/shop', component: ShopDetailsScreen },
  ChecklistLabels: { path: 'settings/checklist', component: ChecklistLabelsScreen },
  Warranty: { path: 'settings/warranty', component: WarrantyScreen },
  Messages: { path: 'settings/messages', component: MessagesScreen },
  Template: { path: 'settings/messages/:kind', component: TemplateScreen },
  Export: { path: 'settings/export', component: ExportScreen },
  Premium: { path: 'premium', component: PremiumScreen },
  Backup: { path: 'backup', component: BackupScreen },
  Restore: { path: 'restore', component: RestoreScreen, shown: 'always' },
};
