import type { Locale } from '@fob/domain';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { familyOf, useFontFamily } from './fonts';
import { useLocale } from './locale-context';
import { directionMark, scriptOf, splitLatinRuns } from './script';
import { sharedStyle } from './shared-style';
import { type ColorName, useColors } from './theme';
import { type Alignment, textAlignOf, textMetrics, type TextSize } from './typography';

export interface TextProps extends Omit<NativeTextProps, 'children'> {
  children: string;
  size?: TextSize;
  color?: ColorName;
  /** Row titles and anything larger are bold unless told otherwise. */
  bold?: boolean;
  align?: Alignment;
  /** For phone and document numbers, which read left to right in every language. */
  ltr?: boolean;
  /** The text's own language, where it is known to differ from the app's. */
  locale?: Locale;
}

/** Text in the typeface and line height of its own script, whatever the app's language. */
export function Text({
  children,
  size = 'body',
  color = 'ink',
  bold = size !== 'body' && size !== 'caption',
  align = 'start',
  ltr = false,
  locale,
  style,
  ...rest
}: TextProps): ReactElement {
  const app = useLocale();
  const colors = useColors();
  const script = scriptOf(children, locale ?? app.locale);
  const fontFamily = useFontFamily(script, bold);
  const latinFamily = fontFamily && familyOf('latin', bold);
  const mark = ltr && app.rtl ? '\u200E' : directionMark(children, app.rtl);
  const textAlign = textAlignOf(align, app.rtl);
  const face = sharedStyle(
    `text ${size} ${script} ${fontFamily} ${colors[color]} ${textAlign}`,
    () => ({ ...textMetrics(size, script), fontFamily, color: colors[color], textAlign }),
  );

  return (
    <NativeText
      maxFontSizeMultiplier={size === 'headline' || size === 'title' ? 1.4 : 2}
      {...rest}
      style={[face, style]}
    >
      {script === 'latin'
        ? mark + children
        : splitLatinRuns(mark + children).map((run, index) =>
            index % 2 === 0 ? (
              run
            ) : (
              <NativeText key={index} style={{ fontFamily: latinFamily }}>
                {run}
              </NativeText>
            ),
          )}
    </NativeText>
  );
}
