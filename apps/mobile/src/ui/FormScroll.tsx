import { type ReactElement, type RefObject, useRef } from "react";
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from "react-native";

/** Leaves room for the field's help or error. */
const BELOW_FIELD = 32;

type Props = Pick<ScrollViewProps, "children" | "contentContainerStyle" | "tabIndex"> & {
  ref?: RefObject<ScrollView | null>;
};

/** Scrolls whatever may hold fields. A tap reaches its button with the keyboard open, and the field stays in view. */
export function FormScroll({ ref, ...props }: Props): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scroller = ref ?? ownRef;
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  // Android and browsers do this by themselves when the keyboard takes room. iOS does not for a multiline field.
  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewport.current.height;
    viewport.current.height = layout.height;
    if (!hasShrunk || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _width, height) => {
      const y = top + height + BELOW_FIELD - layout.height;
      // In a field taller than the view, the cursor may be anywhere.
      if (y > viewport.current.top && y <= top) scroller.current?.scrollTo({ y });
    });
  }
  const onIos: ScrollViewProps = {
    // A number pad there has no key that closes it.
    keyboardDismissMode: "on-drag",
    innerViewRef: content as RefObject<View>,
    onLayout: revealField,
    onScroll({ nativeEvent }) {
      viewport.current.top = nativeEvent.contentOffset.y;
    },
  };
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS === "ios" && onIos)}
      {...props}
    />
  );
}
