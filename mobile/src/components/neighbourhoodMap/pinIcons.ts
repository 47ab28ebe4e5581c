import buildingDark from '../../assets/mapIcons/building-dark.png';
import buildingLight from '../../assets/mapIcons/building-light.png';
import ideaDark from '../../assets/mapIcons/idea-dark.png';
import ideaLight from '../../assets/mapIcons/idea-light.png';
import placeDark from '../../assets/mapIcons/place-dark.png';
import placeLight from '../../assets/mapIcons/place-light.png';
import reportDark from '../../assets/mapIcons/report-dark.png';
import reportLight from '../../assets/mapIcons/report-light.png';

/** The images have three pixels per point. `npm run icons` writes them. */
export const PIN_ICON_SIZE = 1 / 3;

/** Keyed by contribution type and colour scheme. */
export const PIN_ICONS = {
  'building-dark': buildingDark,
  'building-light': buildingLight,
  'idea-dark': ideaDark,
  'idea-light': ideaLight,
  'place-dark': placeDark,
  'place-light': placeLight,
  'report-dark': reportDark,
  'report-light': reportLight,
};
