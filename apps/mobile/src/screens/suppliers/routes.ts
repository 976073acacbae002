import type {ScreenComponents} from '../../navigation';
import {SupplierDetailScreen} from './SupplierDetailScreen';
import {SuppliersScreen} from './SuppliersScreen';

export type SuppliersParams = {
  Suppliers: undefined;
  SupplierDetail: {supplierId: string};
};

export const suppliersScreens: ScreenComponents<SuppliersParams> = {
  Suppliers: SuppliersScreen,
  SupplierDetail: SupplierDetailScreen,
};
