import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../styles/tokens';

/** Reports when a photo or map of `heroHeight` has scrolled under the `FloatingHeader`. */
export function useHeroScroll(heroHeight: number) {
  const headerHeight = useSafeAreaInsets().top + sizes.touchTarget + 2 * spacing.sm;
  const [isPastHero, setIsPastHero] = useState(false);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsPastHero(event.nativeEvent.contentOffset.y > heroHeight - headerHeight);
  }

  return { isPastHero, handleScroll };
}
