import {
  selectCartLinesNewestFirst,
  selectSetupStep,
} from '@counterfoil/client/features/cart';
import {useAppSelector} from '@counterfoil/client/store';
import type {PricedLine} from '@counterfoil/domain/cart';
import {
  memo,
  useDeferredValue,
  useEffect,
  useRef,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import type {FlatList} from 'react-native';
import {List, type EmptyStateProps} from '../../../components';
import {useAppNavigation} from '../../../navigation';
import {CartFooter} from './CartFooter';
import {LineCard} from './LineCard';

function useEmptyState(): EmptyStateProps {
  const {t} = useTranslation('billing');
  const navigation = useAppNavigation();
  const step = useAppSelector(selectSetupStep);
  if (!step || step === 'bill') {
    const key = step ? 'setup.bill' : 'empty';
    return {
      icon: 'basket-outline',
      title: t(`${key}.title`),
      message: t(`${key}.message`),
    };
  }
  const openForm = (): void =>
    step === 'taxRate'
      ? navigation.navigate('TaxRates')
      : navigation.navigate('ItemForm', {});
  return {
    icon: step === 'taxRate' ? 'calculator-outline' : 'cube-outline',
    title: t(`setup.${step}.title`),
    message: t(`setup.${step}.message`),
    action:
      step === 'askOwner'
        ? undefined
        : {icon: 'add', label: t(`setup.${step}.action`), onPress: openForm},
  };
}

interface CartLinesProps {
  onEditLine: (lineId: string) => void;
}

const LineList = memo(function LineList({
  lines,
  onEditLine,
}: CartLinesProps & {lines: PricedLine[]}): ReactElement {
  const list = useRef<FlatList<PricedLine>>(null);
  const newestLineId = lines[0]?.id;
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [newestLineId]);

  return (
    <List
      ref={list}
      data={lines}
      keyExtractor={line => line.id}
      renderItem={({item}) => (
        <LineCard
          line={item}
          hasStepper={item.id === newestLineId}
          onEdit={onEditLine}
        />
      )}
      empty={useEmptyState()}
      footer={<CartFooter />}
    />
  );
});

export function CartLines({onEditLine}: CartLinesProps): ReactElement {
  // Rendering the list must not delay the scanner's feedback or Bill done, which cover it.
  const lines = useDeferredValue(useAppSelector(selectCartLinesNewestFirst));
  return <LineList lines={lines} onEditLine={onEditLine} />;
}
