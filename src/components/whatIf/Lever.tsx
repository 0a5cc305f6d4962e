import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { TOUCH_TARGET } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { usePalette } from '../../hooks/useTheme';
import type { AmountReading } from '../../rules/amounts';
import { isBlank } from '../../rules/forms/inputs';
import { FieldError, Fill, Input, Meta, Ruled, Spread, Text } from '../ui';

interface LeverProps {
  label: string;
  /** What the value really is. */
  meta: string;
  symbol: string;
  value: number | null;
  /** Without a range there is nothing to slide along, and the value can only be typed. */
  range: { minimumValue: number; maximumValue: number; step: number } | null;
  format(value: number): string;
  read(text: string): AmountReading;
  /** Blank or unreadable text gives undefined. */
  onChange(value: number | undefined): void;
}

/** One number of a scenario, changed by slider or by typing. */
export function Lever({ label, meta, symbol, value, range, format, read, onChange }: LeverProps) {
  const palette = usePalette();
  const { isLargeText } = useLayout();
  const [typed, setTyped] = useState<{ text: string; problem?: string } | null>(null);

  function type(text: string) {
    const reading = read(text);
    setTyped({
      text,
      problem: 'problem' in reading && !isBlank(text) ? reading.problem : undefined,
    });
    onChange('value' in reading ? reading.value : undefined);
  }

  // The slider's value goes through the box, so that the totals use exactly what it shows.
  const slide = (position: number) => type(format(position));

  return (
    <Ruled style={{ paddingBottom: range ? 0 : undefined }}>
      <Spread>
        <Fill>
          <Text preset="strong">{label}</Text>
          <Meta>{meta}</Meta>
        </Fill>
        <Input
          label={label}
          inputMode="decimal"
          leading={<Text ink="muted">{symbol}</Text>}
          value={typed?.text ?? (value === null ? '' : format(value))}
          placeholder={value === null ? '' : format(value)}
          onChangeText={type}
          isInvalid={!!typed?.problem}
          style={{ width: isLargeText ? '100%' : 132 }}
        />
      </Spread>
      {typed?.problem && <FieldError>{typed.problem}</FieldError>}
      {range && (
        <Slider
          {...range}
          accessibilityLabel={`${label}, slider`}
          aria-valuenow={value ?? 0}
          value={value ?? 0}
          onValueChange={slide}
          minimumTrackTintColor={palette.solid}
          maximumTrackTintColor={palette.inputBorder}
          thumbTintColor={palette.accent}
          style={{ height: TOUCH_TARGET }}
        />
      )}
    </Ruled>
  );
}
