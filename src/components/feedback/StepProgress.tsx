import {View} from 'react-native';
import {createStyles, radii} from '../../theme';

interface StepProgressProps {
  label: string;
  completedCount: number;
  stepCount: number;
}

export const StepProgress = ({
  label,
  completedCount,
  stepCount,
}: StepProgressProps) => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={completedCount}
      style={styles.steps}>
      {Array.from({length: stepCount}, (_, index) => (
        <View
          key={index}
          style={[styles.step, index < completedCount && styles.completed]}
        />
      ))}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  steps: {flexDirection: 'row', gap: 6},
  step: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  completed: {backgroundColor: colors.brand},
}));
