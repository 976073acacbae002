import type {ItemInput} from '@counterfoil/domain/schemas';

/** One category of a demo catalog. Its fields apply to each of its items. */
export interface DemoCategory extends Partial<ItemInput> {
  category: string;
  hsn: string;
  taxPercent: string;
  items: [name: string, price: string, overrides?: Partial<ItemInput>][];
}

export interface Trade {
  name: string;
  supplierNames: string[];
  billsPerDay: number;
  maxLinesPerBill: number;
  categories: DemoCategory[];
}
