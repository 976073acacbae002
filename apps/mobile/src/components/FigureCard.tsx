import {spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Card} from './Card';
import {IconBox, type IconName} from './Icon';
import {Row} from './layout';

interface FigureCardProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  value: string;
  caption?: string;
  onPress?: () => void;
}

/** Shares the width of a `<Row align="stretch">` equally with its siblings. */
export function FigureCard({
  icon,
  tone,
  label,
  value,
  caption,
  onPress,
}: FigureCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="sm">
        <IconBox name={icon} tone={tone} size={32} />
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
      </Row>
      <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      {caption ? <AppText variant="caption">{caption}</AppText> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, padding: spacing.md},
});
