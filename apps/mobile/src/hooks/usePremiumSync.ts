import { useFocusEffect } from '@react-navigation/native';

import { checkPremiumNow } from '../store/premium/followPremium';

/** Asks the server for the shop's account each time the screen comes into view. */
export const usePremiumSync = () => useFocusEffect(checkPremiumNow);
