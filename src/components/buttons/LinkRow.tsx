import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../theme';
import {Text} from '../Text';
import {Touchable} from './Touchable';

interface LinkRowProps {
  links: {label: string; onPress: () => void}[];
}

/** Quiet, centred links below a primary action. */
export const LinkRow = ({links}: LinkRowProps) => (
  <View style={styles.row}>
    {links.map(({label, onPress}) => (
      <Touchable key={label} onPress={() => onPress()} style={styles.link}>
        <Text variant="caption" weight="medium" color="textMuted">
          {label}
        </Text>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  link: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
