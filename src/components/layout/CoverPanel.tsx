import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {createStyles, radii, spacing} from '../../theme';

/** The rounded panel that overlaps the bottom of a cover picture. */
export const CoverPanel = ({children}: PropsWithChildren) => {
  const styles = useStyles();
  return <View style={styles.panel}>{children}</View>;
};

const useStyles = createStyles(({colors}) => ({
  panel: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.lg,
    paddingTop: radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
