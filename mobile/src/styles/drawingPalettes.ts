const lightDrawingPalette = {
  sky: '#DDF8F4',
  sun: '#FFDF9A',
  cloud: '#FFFFFF',
  ground: '#BADAAB',
  window: '#EFFCFA',
  litWindow: '#EFFCFA',
  door: '#16423C',
  trunk: '#6B4A2F',
  foliage: '#3F9A5F',
  foliageLight: '#55B173',
  foliageDark: '#2F8550',
  houseBright: '#40E0D0',
  housePale: '#9CEDE4',
  houseSoft: '#5FC4BD',
  houseDeep: '#008B8B',
  houseDark: '#0B6360',
};

export type DrawingPalette = typeof lightDrawingPalette;

const darkDrawingPalette: DrawingPalette = {
  sky: '#102A2C',
  sun: '#F4EBCB',
  cloud: '#1A3C3E',
  ground: '#24452F',
  window: '#0C2526',
  litWindow: '#FFD98A',
  door: '#081B1B',
  trunk: '#4D3724',
  foliage: '#2B7247',
  foliageLight: '#398656',
  foliageDark: '#215F3A',
  houseBright: '#2FB5A9',
  housePale: '#4F9690',
  houseSoft: '#36827D',
  houseDeep: '#0A7474',
  houseDark: '#155553',
};

export const drawingPalettes = { light: lightDrawingPalette, dark: darkDrawingPalette };
