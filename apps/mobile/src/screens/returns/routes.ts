import type {ScreenComponents} from '../../navigation';
import {CreditNoteScreen} from './CreditNoteScreen';
import {FindReturnBillScreen} from './FindReturnBillScreen';
import {NewReturnScreen} from './NewReturnScreen';
import {ReturnsScreen} from './ReturnsScreen';

export type ReturnsParams = {
  Returns: undefined;
  FindReturnBill: undefined;
  NewReturn: {billId: string};
  CreditNote: {creditNoteId: string; isNew?: boolean};
};

export const returnsScreens: ScreenComponents<ReturnsParams> = {
  Returns: ReturnsScreen,
  FindReturnBill: FindReturnBillScreen,
  NewReturn: NewReturnScreen,
  CreditNote: CreditNoteScreen,
};
