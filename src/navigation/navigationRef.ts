import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

import type { RootStackParams } from './routes';

/** For navigation that no screen starts. */
export const navigationRef = createNavigationContainerRef<RootStackParams>();

export function openToday(): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
}
