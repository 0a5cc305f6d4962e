import type { ReactNode } from 'react';
import { RADIUS, SPACE, type Palette } from '../../constants/theme';
import { Icon } from './Icon';
import { Column, Inline } from './Layout';
import { Meta, Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The outline that text boxes and dropdowns share. */
export const boxStyles = (palette: Palette) => ({
  box: {
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.card,
  },
  invalid: { borderColor: palette.accent },
});

/** A control with its label above it and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text preset="label">{label}</Text>
      {children}
      {error ? <FieldError>{error}</FieldError> : hint && <Meta>{hint}</Meta>}
    </Column>
  );
}

export function FieldError({ children }: { children: string }) {
  return (
    <Inline gap="xs">
      <Icon name="alert-circle" ink="accent" size={16} />
      <Meta role="alert" aria-live="polite" ink="accent">
        {children}
      </Meta>
    </Inline>
  );
}
