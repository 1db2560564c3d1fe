import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { colors, fonts, fontSizes, LINE_HEIGHT_RATIO, textScales, type ColorName } from '@/constants/theme';
import { useTextScale } from '@/hooks/use-text-scale';

type Variant = keyof typeof fontSizes;

interface Props extends TextProps {
  variant?: Variant;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
  ref?: Ref<Text>;
}

/** A seven-digit amount at this size still fits on one line of a 320-point screen. */
const MAX_FONT_SIZE = 38;

function createSizeStyle(variant: Variant, textScale: number): TextStyle {
  const fontSize = Math.min(fontSizes[variant] * textScale, MAX_FONT_SIZE);
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}

function createStyleSheet<Key extends string>(
  keys: Key[],
  createStyle: (key: Key) => TextStyle,
): Record<string, TextStyle> {
  return StyleSheet.create(Object.fromEntries(keys.map((key) => [key, createStyle(key)])));
}

// Created once, because style objects built during render are resolved again on every render.
const COLOR_STYLES = createStyleSheet(Object.keys(colors) as ColorName[], (name) => ({
  color: colors[name],
}));
const SIZE_STYLES_BY_SCALE = Object.fromEntries(
  Object.values(textScales).map((textScale) => [
    textScale,
    createStyleSheet(Object.keys(fontSizes) as Variant[], (variant) => createSizeStyle(variant, textScale)),
  ]),
);

/** All text goes through this component, which applies the font, the text size and Korean word wrap. */
export const Typography = memo(function Typography({
  variant = 'body',
  color = variant === 'caption' ? 'secondary' : 'text',
  isBold = variant !== 'body' && variant !== 'caption',
  isCentered,
  style,
  ...textProps
}: Props): ReactNode {
  const sizeStyle = SIZE_STYLES_BY_SCALE[useTextScale()][variant];
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      textBreakStrategy="simple"
      style={[
        styles.text,
        isBold ? styles.bold : styles.regular,
        isCentered && styles.centered,
        COLOR_STYLES[color],
        sizeStyle,
        style,
      ]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  regular: { fontFamily: fonts.regular },
  bold: { fontFamily: fonts.semibold, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
