import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { JobFilter, MessageKind } from '@parchi/rules';

export type DrawerParams = {
  Dashboard: undefined;
  Jobs: { filter?: JobFilter } | undefined;
  Customers: undefined;
  Settings: undefined;
};

export type StackParams = {
  Setup: undefined;
  Home: NavigatorScreenParams<DrawerParams> | undefined;
  NewJob: undefined;
  EditIntake: { jobId: string };
  Job: { jobId: string };
  Customer: { customerId: string };
  Scan: undefined;
  ToTell: undefined;
  DayMoney: undefined;
  ShopDetails: undefined;
  ChecklistLabels: undefined;
  Warranty: undefined;
  Messages: undefined;
  Template: { kind: MessageKind };
  Export: undefined;
  Premium: undefined;
  Backup: undefined;
  /** `own` looks up this phone's code, which then need not be typed. */
  Restore: { own?: boolean } | undefined;
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- the way React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends StackParams {}
  }
}
