import type { MarkedToken, Token, Tokens } from 'marked';
import { createContext, Fragment, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '~/ui/layout';
import { Heading, Text } from '~/ui/text';
import { makeStyles, radius } from '~/ui/theme';

/** What pressing a link does. One that leads out of the manual has nothing, and is shown as plain text. */
export const LinkContext = createContext<(href: string) => (() => void) | undefined>(() => undefined);

function Words({ tokens, isLink }: { tokens: readonly Token[]; isLink?: boolean }): ReactNode {
  const styles = useStyles();
  const follow = use(LinkContext);
  return (tokens as MarkedToken[]).map((token, index) => {
    if (token.type === 'image') return null;
    const onPress = token.type === 'link' ? follow(token.href) : undefined;
    const inner =
      'tokens' in token && token.tokens ? (
        <Words tokens={token.tokens} isLink={isLink || Boolean(onPress)} />
      ) : (
        'text' in token && token.text.replaceAll('\n', ' ')
      );
    if (onPress)
      return (
        <Text key={index} role="link" color="primary" style={styles.link} onPress={onPress}>
          {inner}
        </Text>
      );
    if (token.type === 'strong' || token.type === 'codespan')
      return (
        <Text key={index} variant="strong" color={isLink ? 'primary' : 'ink'}>
          {inner}
        </Text>
      );
    return <Fragment key={index}>{inner}</Fragment>;
  });
}

/** A row at a time, since a phone has no room for columns of sentences. */
function Rows({ table: { header, rows } }: { table: Tokens.Table }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {rows.map(([first, ...rest], index) => (
        <Column key={index} gap={2} style={styles.row}>
          <Text variant="strong">
            <Words tokens={first?.tokens ?? []} />
          </Text>
          {rest.map(
            ({ tokens }, at) =>
              tokens.length > 0 && (
                <Text key={at}>
                  {rest.length > 1 && (
                    <Text color="muted">
                      <Words tokens={header[at + 1]?.tokens ?? []} />
                      {': '}
                    </Text>
                  )}
                  <Words tokens={tokens} />
                </Text>
              ),
          )}
        </Column>
      ))}
    </View>
  );
}

function Block({ token }: { token: MarkedToken }): ReactNode {
  const styles = useStyles();
  switch (token.type) {
    case 'heading':
      return (
        <Heading level={3} variant={token.depth === 1 ? 'title' : 'heading'}>
          {token.text}
        </Heading>
      );
    case 'paragraph':
    case 'text':
      return (
        token.tokens?.[0]?.type !== 'image' && (
          <Text>
            <Words tokens={token.tokens ?? []} />
          </Text>
        )
      );
    case 'list':
      return (
        <Column gap={6} role="list">
          {token.items.map((item, index) => (
            <Row key={index} align="flex-start" role="listitem">
              <Text color="muted">{token.ordered ? `${index + 1}.` : '•'}</Text>
              <Column fill gap={6}>
                <Prose tokens={item.tokens} />
              </Column>
            </Row>
          ))}
        </Column>
      );
    case 'table':
      return <Rows table={token} />;
    case 'blockquote':
      return (
        <Column gap={8} style={styles.example}>
          <Prose tokens={token.tokens} />
        </Column>
      );
    case 'code':
      return (
        <Text variant="small" selectable style={styles.example}>
          {token.text}
        </Text>
      );
    default:
      return null;
  }
}

/** Part of the manual, without its pictures of the screens. */
export function Prose({ tokens }: { tokens: readonly Token[] }): ReactNode {
  return (tokens as MarkedToken[]).map((token, index) => <Block key={index} token={token} />);
}

const useStyles = makeStyles((colors) => ({
  link: { textDecorationLine: 'underline' },
  row: { paddingVertical: 8, borderTopWidth: 1, borderColor: colors.line },
  example: { padding: 12, borderRadius: radius.control, backgroundColor: colors.ground },
}));
