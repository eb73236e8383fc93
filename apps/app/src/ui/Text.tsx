import { createContext, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { makeStyles, type TextTone, type TextVariant, typeScale } from './theme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: TextTone;
  weight?: 'regular' | 'medium' | 'semibold' | 'bold';
  struck?: boolean;
};

const IsNested = createContext(false);

/** Inside another Text, it inherits whatever it is not given. */
export function Text({ variant, tone, weight, struck, style, children, ...props }: TextProps) {
  const tones = useTones();
  const isNested = useContext(IsNested);

  return (
    <NativeText
      {...props}
      style={[
        isNested ? styles.nested : [styles.outermost, !variant && styles.body, tones.text],
        variant && styles[variant],
        tone && tones[tone],
        weight && styles[weight],
        struck && styles.struck,
        style,
      ]}
    >
      {typeof children === 'object' ? <IsNested value>{children}</IsNested> : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  // Right-to-left text keeps its place in a row, and does not reorder its neighbours.
  outermost: { fontVariant: ['tabular-nums'], textAlign: 'left' },
  nested: { unicodeBidi: 'isolate' },
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
  struck: { textDecorationLine: 'line-through' },
});

const useTones = makeStyles(({ colors }) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  good: { color: colors.good },
  warning: { color: colors.warning },
  bad: { color: colors.bad },
}));
