import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { hostSettings } from '../device/hostSettings';
import { askToKeepData, wasDataKept } from '../device/storage/keepOnDevice';

/** Whether a browser has refused to keep the shop's data for good. It is asked again whenever the screen is shown. */
export function useDataAtRisk() {
  const [kept, setKept] = useState(wasDataKept);
  useFocusEffect(useCallback(() => void askToKeepData().then(setKept), []));
  return !kept && !hostSettings.demo;
}
