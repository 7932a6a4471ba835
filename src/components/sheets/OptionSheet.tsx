import type {SelectionProps} from '../inputs/options';
import {RadioList} from '../inputs/RadioList';
import {BottomSheet, type BottomSheetProps} from './BottomSheet';

interface OptionSheetProps<Value>
  extends SelectionProps<Value>, Pick<BottomSheetProps, 'isOpen' | 'onClose'> {
  title: string;
}

export const OptionSheet = <Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) => (
  <BottomSheet {...sheetProps}>
    <RadioList
      label={sheetProps.title}
      options={options}
      value={value}
      onChange={newValue => {
        onChange(newValue);
        sheetProps.onClose();
      }}
    />
  </BottomSheet>
);
