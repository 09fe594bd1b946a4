import { memo, type ReactElement, type ReactNode, type Ref } from "react";
import { FlatList, type FlatListProps } from "react-native";

type DrawRow<Item> = (row: { item: Item; index: number }) => ReactNode;
type Props<Item> = Omit<FlatListProps<Item>, "renderItem"> & {
  renderItem: DrawRow<Item>;
  ref?: Ref<FlatList<Item>>;
};

/**
 * A long list that draws two screens ahead, a couple of rows at a time so that no frame is held up.
 * Not a recycling list: that leaves rows out of order for the keyboard and screen readers.
 */
export function List<Item>({ renderItem, ...props }: Props<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      maxToRenderPerBatch={2}
      windowSize={5}
      {...props}
      renderItem={({ item, index }) => <StillRow draw={renderItem} item={item} index={index} />}
    />
  );
}

function DrawnRow<Item>({ draw, ...row }: { draw: DrawRow<Item>; item: Item; index: number }): ReactNode {
  return draw(row);
}

/** In a browser, FlatList asks for every row again whenever one comes into its window. */
const StillRow = memo(DrawnRow) as typeof DrawnRow;
