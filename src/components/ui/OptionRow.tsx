import { spoken } from '../../utils/words';
import { Ruled } from './Card';
import { Icon, type IconName } from './Icon';
import { Inline, Rest } from './Layout';
import { Tappable } from './Tappable';
import { Meta, Text } from './Text';

const MARKS: Record<'radio' | 'checkbox', { on: IconName; off: IconName }> = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
};

interface OptionRowProps {
  role?: keyof typeof MARKS;
  label: string;
  meta?: string;
  /** How many results choosing it would give. */
  count?: number;
  isOn: boolean;
  onPress(): void;
}

export function OptionRow({ role = 'radio', label, meta, count, isOn, onPress }: OptionRowProps) {
  return (
    <Tappable
      role={role}
      label={spoken(label, meta, count?.toString())}
      aria-checked={isOn}
      onPress={() => onPress()}>
      <Ruled>
        <Inline gap="md">
          <Icon name={MARKS[role][isOn ? 'on' : 'off']} ink={isOn ? 'accent' : 'muted'} size={22} />
          <Rest>
            <Text preset={isOn ? 'strong' : 'body'}>{label}</Text>
            {meta && <Meta>{meta}</Meta>}
          </Rest>
          {count !== undefined && <Meta>{count}</Meta>}
        </Inline>
      </Ruled>
    </Tappable>
  );
}
