import {
  selectCartQtyOfItem,
  useItemOptionText,
  useQuickPicks,
} from '@counterfoil/client/features/cart';
import {useAppSelector} from '@counterfoil/client/store';
import {radii, spacing} from '@counterfoil/client/theme';
import type {Item} from '@counterfoil/domain/schemas';
import {splitVariantName} from '@counterfoil/domain/stock';
import type {ReactElement} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {AppText, ChipGroup, Row, Touchable} from '../../../components';
import {createThemedStyles, getTint} from '../../../context/ThemeContext';

const MIN_TILE_WIDTH = 150;
const WINDOW_SIZE = 3;

interface TileProps {
  item: Item;
  onSelect: (item: Item) => void;
}

function Tile({item, onSelect}: TileProps): ReactElement {
  const styles = useStyles();
  const {price} = useItemOptionText({item, pack: null});
  const {baseName, options} = splitVariantName(item);
  const qty = useAppSelector(state => selectCartQtyOfItem(state, item.id));
  return (
    <Touchable
      onPress={() => onSelect(item)}
      style={[styles.tile, qty !== null && styles.tileInCart]}>
      <View>
        <AppText variant="strong" numberOfLines={options ? 2 : 3}>
          {baseName}
        </AppText>
        {options ? <AppText>{options}</AppText> : null}
      </View>
      <Row justify="space-between" style={styles.priceRow}>
        <AppText variant="captionStrong" color="accentText">
          {price}
        </AppText>
        {qty !== null && (
          <View style={styles.qtyBadge}>
            <AppText
              variant="captionStrong"
              color="buttonText">{`× ${qty}`}</AppText>
          </View>
        )}
      </Row>
    </Touchable>
  );
}

export function QuickPickTiles({
  onSelect,
}: Pick<TileProps, 'onSelect'>): ReactElement {
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const {groups, group, setGroup, items, loadMore} = useQuickPicks();
  const columnCount = Math.max(1, Math.floor(width / MIN_TILE_WIDTH));
  return (
    <>
      <View style={styles.groups}>
        <ChipGroup options={groups} value={group} onChange={setGroup} />
      </View>
      <FlatList
        // FlatList cannot change numColumns while it is mounted.
        key={`${columnCount} ${group}`}
        data={items}
        numColumns={columnCount}
        windowSize={WINDOW_SIZE}
        keyExtractor={item => item.id}
        renderItem={({item}) => (
          <View style={{width: `${100 / columnCount}%`}}>
            <Tile item={item} onSelect={onSelect} />
          </View>
        )}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grid}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  groups: {paddingHorizontal: spacing.lg},
  grid: {paddingHorizontal: spacing.md, paddingBottom: spacing.md},
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    margin: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tileInCart: {
    borderColor: colors.accentText,
    backgroundColor: getTint(colors, 'accent'),
  },
  priceRow: {minHeight: 22},
  qtyBadge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: colors.button,
  },
}));
