import { readDescription } from "@canyon-topo/core/description";
import { decode } from "html-entities";
import type { MarkedToken, Token, Tokens } from "marked";
import { Fragment, type ReactElement, type ReactNode, useDeferredValue, useMemo } from "react";
import { Text as Span, StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { toWebPage } from "@/ui/links";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";

/** More than a screenful, though the blank lines between blocks count too. */
const FIRST_BLOCKS = 30;

/** A description as native text, in which an image gives its caption. */
export function Markdown({ source }: { source: string }): ReactElement {
  const content = useMemo(() => each(readDescription(source), block), [source]);
  // The top shows at once. The rest, and any change, is drawn without holding up a tap or a key.
  const shown = useDeferredValue(content, content.slice(0, FIRST_BLOCKS));
  return <View style={styles.blocks}>{shown}</View>;
}

type Draw = (token: MarkedToken) => ReactNode;

function each(tokens: Token[], draw: Draw): ReactNode[] {
  return tokens.map((token, index) => <Fragment key={index}>{draw(token as MarkedToken)}</Fragment>);
}

function block(token: MarkedToken): ReactNode {
  switch (token.type) {
    case "space":
      return null;
    case "hr":
      return <Divider />;
    case "heading":
      return (
        <Text
          variant={token.depth <= 2 ? "titleLarge" : "titleMedium"}
          role="heading"
          aria-level={2}
          style={styles.heading}
        >
          {each(token.tokens, inline)}
        </Text>
      );
    case "blockquote":
      return <Quote>{each(token.tokens, block)}</Quote>;
    case "list":
      return <List list={token} />;
    case "table":
      return <Table table={token} />;
    default:
      return (
        <Text selectable variant="bodyLarge">
          {inline(token)}
        </Text>
      );
  }
}

function inline(token: MarkedToken): ReactNode {
  switch (token.type) {
    case "br":
      return "\n";
    case "paragraph":
    case "text":
      return token.tokens ? each(token.tokens, inline) : decode(token.text, { scope: "strict" });
    case "strong":
    case "em":
      return <Span style={styles[token.type]}>{each(token.tokens, inline)}</Span>;
    case "del":
      return <Span style={styles.del}>{each(token.tokens, inline)}</Span>;
    case "link":
      return <Link href={token.href}>{each(token.tokens, inline)}</Link>;
    case "image":
    case "escape":
    case "code":
    case "codespan":
      return token.text;
    default:
      return token.raw;
  }
}

function Link({ href, children }: { href: string; children: ReactNode }): ReactElement {
  const { palette } = useTheme();
  return (
    <Span {...toWebPage(href)} style={[styles.link, { color: palette.primary }]}>
      {children}
    </Span>
  );
}

function Quote({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.blocks, styles.quote, { borderColor: useTheme().palette.outline }]}>{children}</View>
  );
}

function List({ list }: { list: Tokens.List }): ReactElement {
  // The number as it was typed, since "4." may name the fourth obstacle.
  const item: Draw = (token) => (
    <View role="listitem" style={styles.item}>
      <Text variant="bodyLarge">{list.ordered ? token.raw.match(/\d+[.)]/)?.[0] : "•"}</Text>
      <View style={styles.cell}>{each((token as Tokens.ListItem).tokens, block)}</View>
    </View>
  );
  return (
    <View role="list" style={styles.items}>
      {each(list.items, item)}
    </View>
  );
}

function Table({ table }: { table: Tokens.Table }): ReactElement {
  const { palette } = useTheme();
  const rows = [table.header, ...table.rows].map((cells, row) => (
    <View key={row} role="row" style={[styles.row, { borderColor: palette.line }]}>
      {cells.map(({ tokens, header }, column) => (
        <Text key={column} role="cell" variant={header ? "titleSmall" : "bodyMedium"} style={styles.cell}>
          {each(tokens, inline)}
        </Text>
      ))}
    </View>
  ));
  return <View role="table">{rows}</View>;
}

const styles = StyleSheet.create({
  blocks: { gap: 12 },
  heading: { marginTop: 6 },
  strong: { fontWeight: "700" },
  em: { fontStyle: "italic" },
  del: { textDecorationLine: "line-through" },
  link: { textDecorationLine: "underline" },
  quote: { borderLeftWidth: 3, paddingLeft: 12 },
  items: { gap: 4 },
  item: { flexDirection: "row", gap: 8 },
  row: { flexDirection: "row", gap: 8, borderBottomWidth: 1, paddingVertical: 6 },
  cell: { flex: 1, minWidth: 0 },
});
