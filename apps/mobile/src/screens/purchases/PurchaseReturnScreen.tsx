import {usePurchaseReturnForm} from '@counterfoil/client/features/purchases';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  DateField,
  DecimalField,
  FieldRow,
  KeyValueCard,
  ListRow,
  OfflineBanner,
  Screen,
  SelectField,
  SubmitFooter,
  TextField,
  useDiscardGuard,
  useToast,
} from '../../components';
import type {ScreenProps} from '../../navigation';
import {CountQuestionBanner} from './components/CountQuestionBanner';

export function PurchaseReturnScreen({
  route,
  navigation,
}: ScreenProps<'PurchaseReturn'>): ReactElement {
  const {t} = useTranslation(['purchases', 'common']);
  const showToast = useToast();
  const {purchase} = route.params;
  const form = usePurchaseReturnForm(purchase, () => {
    disableGuard();
    showToast(t('return.saved'));
    navigation.goBack();
  });
  const disableGuard = useDiscardGuard(form.isDirty);
  const {control} = form;

  return (
    <Screen
      title={t('return.title')}
      subtitle={purchase.supplier}
      footer={<SubmitFooter form={form} submitLabel={t('return.save')} />}>
      <OfflineBanner />
      {form.lines.map((line, index) => (
        <Card key={line.id}>
          <AppText variant="strong">{line.name}</AppText>
          <DecimalField
            control={control}
            name={`rows.${index}.qty`}
            label={t('return.qty')}
            hint={line.description}
            placeholder="0"
            suffix={line.unit}
          />
          {line.serialOptions.map(({serialNumber, isSelected, toggle}) => (
            <ListRow
              key={serialNumber}
              title={serialNumber}
              selectionRole="checkbox"
              isSelected={isSelected}
              onPress={toggle}
            />
          ))}
        </Card>
      ))}
      <Button
        variant="secondary"
        label={t('return.everything')}
        onPress={form.selectEverything}
      />
      <FieldRow>
        <TextField
          flex
          optional
          control={control}
          name="invoiceNo"
          label={t('return.invoiceNo')}
          autoCapitalize="characters"
        />
        <DateField
          flex
          control={control}
          name="date"
          label={t('common:fields.date')}
        />
      </FieldRow>
      <SelectField
        control={control}
        name="paymentMode"
        label={t('return.paymentMode')}
        options={form.paymentModeOptions}
      />
      {form.countQuestion && <CountQuestionBanner {...form.countQuestion} />}
      <KeyValueCard rows={form.totals} />
    </Screen>
  );
}
