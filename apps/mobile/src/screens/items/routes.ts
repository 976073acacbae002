import type {Item} from '@counterfoil/domain/schemas';
import {PendingScreen} from '../../navigation/PendingScreen';
import type {ScreenComponents} from '../../navigation';

export type ItemsParams = {
  Items: undefined;
  ItemForm: {itemId?: string; code?: string};
  ItemPicker: undefined;
};

export type ItemsResults = {
  ItemForm: Item;
  ItemPicker: Item;
};

export const itemsScreens: ScreenComponents<ItemsParams> = {
  Items: PendingScreen,
  ItemForm: PendingScreen,
  ItemPicker: PendingScreen,
};
