export const COLORS = {
  asphalt: '#737C86',
  blue: '#4F86C6',
  brick: '#A5553F',
  cream: '#FFF7EC',
  cyclePath: '#C9826E',
  dark: '#1B403D',
  grass: '#B9D9A6',
  hill: '#A3CE9B',
  leaf: '#3F9B5F',
  leafDark: '#338650',
  leafLight: '#57B273',
  pavement: '#DDD6C9',
  red: '#DD5B4A',
  roof: '#4C5560',
  sand: '#F0DDB0',
  soil: '#6E4B32',
  stone: '#B5AFA3',
  teal: '#13A39A',
  water: '#7DBBD6',
  wood: '#B57C4A',
  yellow: '#F7C548',
};

export const FACADE_COLORS = ['#8C4A3C', '#F0E3D0', '#5F7F8E', '#DA935A', '#C96A4B', '#E8C9A0'];
export const ACCENT_COLORS = [
  COLORS.red,
  COLORS.yellow,
  COLORS.blue,
  COLORS.teal,
  '#E88BB4',
  '#8F7AD8',
];
export const SKIN_COLORS = ['#F6D3B8', '#E8B48F', '#C68A5E', '#8D5A3B'];
export const HAIR_COLORS = ['#2E2622', '#6B4226', '#C98A3D', '#C9CCD1'];

export const LIGHTING = {
  day: { sky: '#D0E9F3', sun: '#FFE29A', cloud: '#FFFFFFB0', window: '#FFFFFFD8' },
  morning: { sky: '#E3F1EE', sun: '#FFEDBB', cloud: '#FFFFFF', window: '#FFFFFFD8' },
  sunset: { sky: '#FBCB9C', sun: '#FFF0C2', cloud: '#F7AE93', window: '#FFE9B8' },
  night: { sky: '#273560', sun: '#F5F0D8', cloud: '#364675', window: '#FFD57A' },
};
