import { type PropsWithChildren, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { fakeLocale } from './fakeLocale';

/** Applies `fakeLocale`'s layout direction to the browser, as the native root view does. */
export function FakeLayoutRoot({ children }: PropsWithChildren) {
  const direction = fakeLocale.getLayoutDirection();

  // Modals are portals, so they inherit the direction from the document.
  useLayoutEffect(() => {
    document.documentElement.dir = direction;
  }, [direction]);

  // react-native-web resolves `start` and `end` styles from the nearest `dir` prop.
  const webProps = { dir: direction };
  return (
    <View {...webProps} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
