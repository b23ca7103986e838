import { DrawerActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { t } from '@parchi/rules';
import { IconButton, Notice, Page, type PageProps } from '@parchi/widgets';

import { hostSettings } from '../device/hostSettings';

/** A page with its way out: the drawer's button on the drawer's screens, and elsewhere the way back. */
export function Screen({ pinned, ...page }: PageProps) {
  const navigation = useNavigation();
  const [leading] = useState(() =>
    navigation.getState()?.type === 'drawer' ? (
      <IconButton label={t('Menu')} icon="menu" onPress={() => navigation.dispatch(DrawerActions.openDrawer())} />
    ) : (
      navigation.canGoBack() && (
        <IconButton label={t('Go back')} icon="chevron-left" onPress={() => navigation.goBack()} />
      )
    ),
  );
  const demoMark = hostSettings.demo && (
    <Notice tone="warning" icon="flask-outline" text={t('Demo shop with sample data')} />
  );
  return (
    <Page
      leading={leading}
      {...page}
      pinned={
        <>
          {demoMark}
          {pinned}
        </>
      }
    />
  );
}
