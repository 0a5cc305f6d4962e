import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Ink } from '../../constants/theme';
import { TEXT_PRESETS, type TextPreset } from '../../constants/typography';
import { usePalette } from '../../hooks/useTheme';

/** Text follows the system's size up to here, where a long word still fits across a phone. */
const LARGEST_FONT_SIZE = 36;

export interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  ink?: Ink;
  align?: 'left' | 'center' | 'right';
}

export function Text({ preset = 'body', ink = 'text', align, style, ...props }: TextProps) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_FONT_SIZE / TEXT_PRESETS[preset].fontSize}
      style={[
        TEXT_PRESETS[preset],
        { color: palette[ink], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}

/** The small grey line under a title. */
export const Meta = (props: TextProps) => <Text preset="meta" ink="muted" {...props} />;

export const Heading = (props: TextProps) => <Text role="heading" preset="section" {...props} />;
