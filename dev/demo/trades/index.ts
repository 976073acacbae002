import type {ShopType} from '@counterfoil/domain/schemas';
import {stationery, wholesale} from './bulk';
import {bakery, hotel} from './food';
import {grocery} from './grocery';
import {books, garments, mobilePhones, toys} from './retail';
import type {Trade} from './types';

/** The shops, brands and suppliers are invented. */
export const TRADES: Record<ShopType, Trade> = {
  grocery,
  books,
  bakery,
  mobilePhones,
  garments,
  hotel,
  stationery,
  toys,
  wholesale,
};
