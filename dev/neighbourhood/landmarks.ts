import { getStreetPosition } from './streets';

/** Named positions, each on a street. `home` is the preview's initial position. */
export const LANDMARKS = {
  home: getStreetPosition('Korenstraat', -1.5),
  square: getStreetPosition('Molenstraat', 0.5),
  mill: getStreetPosition('Bakkerstraat', 1.5),
  school: getStreetPosition('Schoolstraat', -2.5),
  park: getStreetPosition('Parklaan', 2),
  lock: getStreetPosition('Sluisweg', 3.5),
  harbour: getStreetPosition('Havenweg', -1),
  station: getStreetPosition('Stationsweg', 6),
  sportsGround: getStreetPosition('Vlierstraat', -8),
};
export type LandmarkName = keyof typeof LANDMARKS;
