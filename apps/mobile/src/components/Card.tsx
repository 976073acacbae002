import {radii, spacing} from '@counterfoil/client/theme';
import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Column, Divider, Row} from './layout';
import {Touchable} from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({children, onPress, style}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

export function useCardStyle(): ViewStyle {
  return useStyles().card;
}

/** A card without padding that draws a divider between its ListRow children. */
export function RowGroup({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

interface SectionProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({
  title,
  trailing,
  children,
}: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Row justify="space-between" style={styles.sectionHeader}>
        <AppText role="heading" variant="label" color="secondaryText">
          {title}
        </AppText>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: {gap: spacing.sm, padding: spacing.lg},
  sectionHeader: {paddingHorizontal: spacing.xs},
}));
