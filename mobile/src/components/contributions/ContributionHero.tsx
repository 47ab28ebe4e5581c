import type { ContributionSummary } from '@nabura/domain/contributions';
import { View } from 'react-native';

import { PinMap } from '../map/PinMap';
import { PhotoPager } from '../photos/PhotoPager';
import { CONTRIBUTION_APPEARANCES } from './appearances';

export const HERO_HEIGHT = 270;

/** The top of the detail: the photos, or the map for a contribution that has none. */
export function ContributionHero({ contribution }: { contribution: ContributionSummary }) {
  if (contribution.photoKeys.length > 0) {
    return <PhotoPager photoKeys={contribution.photoKeys} height={HERO_HEIGHT} />;
  }
  return (
    <View style={{ height: HERO_HEIGHT }}>
      <PinMap position={contribution} pin={CONTRIBUTION_APPEARANCES[contribution.type]} />
    </View>
  );
}
