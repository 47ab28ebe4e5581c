import { measureDistanceM } from '@nabura/domain/geometry';
import { HOUR_MS, SECOND_MS } from '@nabura/domain/time';
import type { TracePoint } from '@nabura/domain/traces';

import type { LocationSample } from '../platform/location';

const MAX_ACCURACY_M = 50;
const SAMPLE_INTERVAL_MS = 5 * SECOND_MS;
const SAMPLE_SPACING_M = 10;
const MAX_SPEED_M_PER_MS = 150_000 / HOUR_MS;
/** A watch can begin with a position that the device cached before the recording. */
const MAX_CACHED_SAMPLE_AGE_MS = 10 * SECOND_MS;
/** A first fix this far from the next one is wrong, even when enough time passed to get there. */
const MAX_FIRST_STEP_M = 200;
/** A line of this length is never given up in favour of later samples. */
const CONFIRMED_DISTANCE_M = 100;
/** About 10 cm. Rounding precedes trimming, so that it cannot move a point into a zone. */
const COORDINATE_FRACTION_DIGITS = 6;

export interface SamplingResult {
  /** True when all earlier points proved wrong and `points` replaces them. */
  isRestart: boolean;
  points: TracePoint[];
}

const NO_POINTS: SamplingResult = { isRestart: false, points: [] };

export function isAccurate({ accuracyM }: LocationSample): boolean {
  return accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

function isReachable(from: LocationSample, to: LocationSample): boolean {
  return measureDistanceM(from, to) <= (to.timestampMs - from.timestampMs) * MAX_SPEED_M_PER_MS;
}

function toTracePoint({ lat, lng, timestampMs }: LocationSample): TracePoint {
  return {
    lat: Number(lat.toFixed(COORDINATE_FRACTION_DIGITS)),
    lng: Number(lng.toFixed(COORDINATE_FRACTION_DIGITS)),
    t: new Date(timestampMs).toISOString(),
  };
}

/** Decides which samples of a recording become points. Its state does not grow with the trace. */
export function createSampler(startTimeMs: number) {
  let lastKeptSample: LocationSample | null = null;
  let pointCount = 0;
  let distanceM = 0;
  /** The latest samples that agree with each other but not with the line. */
  let outliers: LocationSample[] = [];

  function isInOrder({ timestampMs }: LocationSample): boolean {
    const previousSample = outliers.at(-1) ?? lastKeptSample;
    return timestampMs > (previousSample?.timestampMs ?? startTimeMs - MAX_CACHED_SAMPLE_AGE_MS);
  }

  function isJump(sample: LocationSample): boolean {
    if (!lastKeptSample) {
      return false;
    }
    const isFarFromFirstFix =
      pointCount === 1 && measureDistanceM(lastKeptSample, sample) > MAX_FIRST_STEP_M;
    return isFarFromFirstFix || !isReachable(lastKeptSample, sample);
  }

  function keepSampleIfDue(sample: LocationSample): TracePoint[] {
    if (lastKeptSample) {
      const stepM = measureDistanceM(lastKeptSample, sample);
      const stepMs = sample.timestampMs - lastKeptSample.timestampMs;
      if (stepM < SAMPLE_SPACING_M && stepMs < SAMPLE_INTERVAL_MS) {
        return [];
      }
      distanceM += stepM;
    }

    lastKeptSample = sample;
    pointCount += 1;
    return [toTracePoint(sample)];
  }

  /** At the start either side of a jump can be the wrong one. The side with more samples stays. */
  function addOutlier(sample: LocationSample): SamplingResult {
    const lastOutlier = outliers.at(-1);
    outliers = lastOutlier && isReachable(lastOutlier, sample) ? [...outliers, sample] : [sample];
    if (outliers.length <= pointCount) {
      return NO_POINTS;
    }

    lastKeptSample = null;
    pointCount = 0;
    distanceM = 0;
    return { isRestart: true, points: outliers.splice(0).flatMap(keepSampleIfDue) };
  }

  function addSample(sample: LocationSample): SamplingResult {
    if (!isAccurate(sample) || !isInOrder(sample)) {
      return NO_POINTS;
    }
    if (isJump(sample)) {
      return distanceM < CONFIRMED_DISTANCE_M ? addOutlier(sample) : NO_POINTS;
    }

    outliers = [];
    return { isRestart: false, points: keepSampleIfDue(sample) };
  }

  return { addSample, getDistanceM: () => distanceM, getPointCount: () => pointCount };
}
