import 'react-native-get-random-values';

import { v4 as createUuidV4 } from 'uuid';

import type { RandomSource } from '../platform/system';

/** Hermes has no `crypto`; react-native-get-random-values defines this part of it. */
declare const crypto: { getRandomValues: (array: Uint32Array) => Uint32Array };

export const randomSource: RandomSource = {
  createUuid: () => createUuidV4(),
  getFraction: () => {
    const { buffer } = crypto.getRandomValues(new Uint32Array(1));
    return new DataView(buffer).getUint32(0) / 2 ** 32;
  },
};
