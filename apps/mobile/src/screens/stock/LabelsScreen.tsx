import {useLabelForm} from '@counterfoil/client/features/labels';
import {spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Button,
  Column,
  EmptyState,
  IntegerField,
  OfflineBanner,
  Row,
  RowGroup,
  Screen,
  SelectField,
  SubmitFooter,
  useDiscardGuard,
} from '../../components';
import type {ScreenProps} from '../../navigation';
import {useShareFile} from '../delivery';
import {ItemEntryButtons} from '../items/components/ItemEntryButtons';
import {RemoveButton} from '../items/components/RemoveButton';

export function LabelsScreen({route}: ScreenProps<'Labels'>): ReactElement {
  const {t} = useTranslation(['labels', 'items']);
  const shareFile = useShareFile();
  const form = useLabelForm(
    route.params?.entries ?? [],
    ({fileName, bytes, mimeType}) => shareFile(fileName, bytes, mimeType),
  );
  const {control, rows, addItemsWithoutCode} = form;
  useDiscardGuard(form.isDirty);

  return (
    <Screen
      title={t('items:tools.labels')}
      footer={
        rows.length > 0 && (
          <SubmitFooter form={form} submitLabel={form.submitLabel} />
        )
      }>
      <OfflineBanner />
      <SelectField
        control={control}
        name="format"
        label={t('format')}
        hint={t('printHint')}
        options={form.formatOptions}
      />
      <Column gap="xs">
        <ItemEntryButtons onPick={form.addItem} />
        {addItemsWithoutCode && (
          <Button
            variant="ghost"
            label={t('addWithoutCode')}
            onPress={addItemsWithoutCode}
          />
        )}
      </Column>
      {rows.length === 0 ? (
        <EmptyState
          icon="pricetags-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      ) : (
        <RowGroup>
          {rows.map(({key, index, name, description}) => (
            <Row key={key} gap="xs" style={styles.row}>
              <Column flex gap="xs">
                <AppText variant="strong">{name}</AppText>
                <AppText variant="caption">{description}</AppText>
              </Column>
              <Column style={styles.count}>
                <IntegerField
                  control={control}
                  name={`entries.${index}.count`}
                  label={t('count')}
                />
              </Column>
              <RemoveButton name={name} onPress={() => form.removeRow(index)} />
            </Row>
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md, paddingLeft: spacing.lg},
  count: {width: 80, marginLeft: spacing.sm},
});
