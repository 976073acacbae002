import type {Item} from '@counterfoil/domain/schemas';
import type {ScreenComponents} from '../../navigation';
import {ItemDetailScreen} from './ItemDetailScreen';
import {ItemFormScreen} from './ItemFormScreen';
import {ItemPickerScreen} from './ItemPickerScreen';
import {ItemScannerScreen} from './ItemScannerScreen';
import {ItemsScreen} from './ItemsScreen';

export type ItemsParams = {
  Items: undefined;
  ItemDetail: {itemId: string};
  ItemForm: {
    itemId?: string;
    sourceItemId?: string;
    code?: string;
    name?: string;
  };
  ItemPicker: undefined;
  ItemScanner: undefined;
};

export type ItemsResults = {
  ItemForm: Item;
  ItemPicker: Item;
  ItemScanner: Item;
};

export const itemsScreens: ScreenComponents<ItemsParams> = {
  Items: ItemsScreen,
  ItemDetail: ItemDetailScreen,
  ItemForm: ItemFormScreen,
  ItemPicker: ItemPickerScreen,
  ItemScanner: ItemScannerScreen,
};
