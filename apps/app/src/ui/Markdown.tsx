import type { MarkedToken, Token, Tokens } from 'marked';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { MarkdownInline, monospace } from './MarkdownInline';
import { knownTokens, parseMarkdown } from './parseMarkdown';
import { Text } from './Text';
import { makeStyles, radius } from './theme';

export const Markdown = memo(function Markdown({ text }: { text: string }) {
  const styles = useStyles();

  return (
    <View style={styles.blocks}>
      <Blocks tokens={parseMarkdown(text)} />
    </View>
  );
});

function Blocks({ tokens }: { tokens: Token[] }) {
  return knownTokens(tokens).map((token, index) => <Block key={index} token={token} />);
}

function Block({ token }: { token: MarkedToken }): ReactNode {
  const styles = useStyles();

  switch (token.type) {
    case 'heading':
      return (
        <Text
          role="heading"
          aria-level={Math.min(6, token.depth + 2)}
          variant={token.depth === 1 ? 'heading' : 'body'}
          weight="bold"
        >
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'paragraph':
    case 'text':
      return (
        <Text selectable>
          <MarkdownInline tokens={token.tokens ?? [token]} />
        </Text>
      );
    case 'code':
      return (
        <Text selectable variant="small" style={styles.code}>
          {token.text}
        </Text>
      );
    case 'blockquote':
      return (
        <View style={styles.quote}>
          <Blocks tokens={token.tokens} />
        </View>
      );
    case 'list':
      return <List list={token} />;
    case 'hr':
      return <View style={styles.rule} />;
    case 'space':
    case 'checkbox':
    case 'def':
      return null;
    default:
      return <Text selectable>{token.raw.trimEnd()}</Text>;
  }
}

function List({ list }: { list: Tokens.List }) {
  const styles = useStyles();

  return (
    <View role="list" style={styles.list}>
      {list.items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          {item.task ? (
            <TaskBox checked={!!item.checked} />
          ) : (
            <Text tone="muted" style={styles.marker}>
              {list.ordered ? `${Number(list.start) + index}.` : '•'}
            </Text>
          )}
          <View style={styles.itemBody}>
            <Blocks tokens={item.tokens} />
          </View>
        </View>
      ))}
    </View>
  );
}

function TaskBox({ checked }: { checked: boolean }) {
  const styles = useStyles();

  return (
    <View
      accessible
      role="img"
      aria-label={checked ? 'Done' : 'Not done'}
      style={[styles.box, checked && styles.checkedBox]}
    >
      {checked && <Icon name="check" size={11} tone="onAccent" strokeWidth={3.5} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  blocks: { gap: 10 },
  code: {
    fontFamily: monospace,
    padding: 12,
    borderRadius: radius.control,
    backgroundColor: colors.mutedSoft,
  },
  quote: { gap: 10, paddingLeft: 12, borderLeftWidth: 3, borderColor: colors.fieldLine },
  rule: { height: 1, marginVertical: 4, backgroundColor: colors.line },
  list: { gap: 4 },
  item: { flexDirection: 'row', gap: 8 },
  marker: { minWidth: 16, textAlign: 'center' },
  itemBody: { flex: 1, gap: 4 },
  box: {
    width: 16,
    height: 16,
    marginTop: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
