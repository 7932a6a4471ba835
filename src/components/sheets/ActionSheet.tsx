import {useRef} from 'react';
import {View} from 'react-native';
import type {IconComponent} from '../Icon';
import {ListRow} from '../layout/ListRow';
import {BottomSheet, type BottomSheetProps} from './BottomSheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<
  BottomSheetProps,
  'isOpen' | 'onClose' | 'title'
> {
  /** Entries that are false are left out. */
  actions: (SheetAction | false)[];
}

/** Runs the chosen action after closing, so that it can open a dialog or picker. */
export const ActionSheet = ({actions, ...sheetProps}: ActionSheetProps) => {
  const chosenAction = useRef<SheetAction | null>(null);

  const runChosenAction = () => {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  };

  return (
    <BottomSheet {...sheetProps} onClosed={runChosenAction}>
      <View>
        {actions.map(
          (action, index) =>
            action && (
              <ListRow
                key={index}
                icon={action.icon}
                title={action.label}
                subtitle={action.description}
                color={action.isDestructive ? 'danger' : 'text'}
                trailing={null}
                onPress={() => {
                  chosenAction.current = action;
                  sheetProps.onClose();
                }}
              />
            ),
        )}
      </View>
    </BottomSheet>
  );
};
