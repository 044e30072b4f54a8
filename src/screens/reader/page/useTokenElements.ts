import { useState } from 'react';
import type { GestureResponderEvent, Text } from 'react-native';

import { findNearestTarget } from '../../../domain/reader/hitTest';
import type { Token } from '../../../domain/reader/tokens';
import { sizes } from '../../../theme/tokens';

export type TokenElements = ReturnType<typeof createTokenElements>;

/** Tracks where each token is drawn, so that one touch handler serves the whole page. */
export function useTokenElements(): TokenElements {
  const [tokenElements] = useState(createTokenElements);
  return tokenElements;
}

function createTokenElements() {
  const elements = new Map<Token, Text>();
  return {
    registerElement(token: Token, element: Text | null) {
      if (element) elements.set(token, element);
      else elements.delete(token);
    },

    measureToken(token: Token) {
      return elements.get(token)?.getBoundingClientRect();
    },

    findTouchedToken({ nativeEvent }: GestureResponderEvent): Token | undefined {
      const targets = Array.from(elements, ([token, element]) => ({
        token,
        frame: element.getBoundingClientRect(),
      }));
      const point = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      return findNearestTarget(targets, point, sizes.touchTarget)?.token;
    },
  };
}
