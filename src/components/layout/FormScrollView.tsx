import {useImperativeHandle, useRef, type Ref, type RefObject} from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

// Leaves room for the field's error, or for the button below it.
const FIELD_CLEARANCE = 80;

/**
 * Keeps the focused field in view while the keyboard shrinks the scroll view.
 * Android and browsers do that themselves; iOS does not.
 */
export const FormScrollView = ({
  ref,
  onScroll,
  ...props
}: ScrollViewProps & {ref?: Ref<ScrollView>}) => {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  useImperativeHandle(ref, () => scrollRef.current!);

  const revealFocusedField = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    const field = TextInput.State.currentlyFocusedInput();
    if (field && contentRef.current) {
      field.measureLayout(contentRef.current, (_x, top, _width, height) => {
        const minOffset = top + height + FIELD_CLEARANCE - layout.height;
        if (minOffset > scrollOffset.current) {
          scrollRef.current?.scrollTo({y: minOffset, animated: false});
        }
      });
    }
  };

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={Platform.OS === 'ios' ? revealFocusedField : undefined}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      {...props}
    />
  );
};
