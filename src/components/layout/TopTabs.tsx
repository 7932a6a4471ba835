import {useEffect, useRef, useState} from 'react';
import {ScrollView, useWindowDimensions} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {createStyles, sizes, spacing} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import type {SelectionProps} from '../inputs/options';
import {Text} from '../Text';

/** How much of the bar stays visible before the selected tab when it scrolls. */
const LEADING_MARGIN = 64;
const TAB_GAP = 22;

export const TopTabs = <Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>) => {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const {width: windowWidth} = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = value === null ? undefined : offsets[value];

  // A narrower window can push the selected tab out of view too.
  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollRef.current?.scrollTo({
        x: Math.max(selectedOffset - LEADING_MARGIN, 0),
        animated: !isMotionReduced,
      });
    }
  }, [selectedOffset, windowWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            haptic="selection"
            hitSlop={{left: TAB_GAP / 2, right: TAB_GAP / 2}}
            onPress={() => onChange(option.value)}
            onLayout={({nativeEvent: {layout}}) =>
              setOffsets(current => ({...current, [option.value]: layout.x}))
            }
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <Text
              weight={isSelected ? 'bold' : 'semibold'}
              color={isSelected ? 'text' : 'textMuted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const useStyles = createStyles(({colors}) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tabs: {gap: TAB_GAP, paddingHorizontal: spacing.lg},
  tab: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: {borderBottomColor: colors.brand},
}));
