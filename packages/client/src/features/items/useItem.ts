import type {Item} from '@counterfoil/domain/schemas';
import {useAppSelector} from '../../store';
import {selectItemById} from '../catalog';

export function useItem(itemId: string | null | undefined): Item | undefined {
  return useAppSelector(state => selectItemById(state, itemId));
}
