export * from './encodeReceipt';
export * from './paper';
export {
  RASTER_LINE_HEIGHT_DOTS,
  splitLineBitmaps,
  type LineBitmap,
  type TextRasterizer,
} from './raster';
export * from './transliterate';
