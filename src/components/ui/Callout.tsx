import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { RADIUS, SPACE, TINTS, type Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import { TextButton, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Fill, Inline, Spread } from './Layout';
import { Meta } from './Text';

interface CalloutProps {
  children: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action | null;
}

/** One tinted line of explanation, with the next step beside it if there is one. */
export function Callout({ children, tone = 'muted', icon, action }: CalloutProps) {
  return (
    <Spread style={[styles.callout, { backgroundColor: usePalette()[TINTS[tone]] }]}>
      <Fill>
        <Inline style={styles.message}>
          {icon && <Icon name={icon} ink={tone} size={18} />}
          <Meta ink={tone}>{children}</Meta>
        </Inline>
      </Fill>
      {action && <TextButton {...action} ink={tone} icon="chevron-forward" />}
    </Spread>
  );
}

/** A callout about something that just happened. A screen reader says it at once. */
export function Notice(props: CalloutProps) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(props.children), [props.children]);
  return <Callout tone="caution" icon="alert-circle" {...props} />;
}

const styles = StyleSheet.create({
  callout: { paddingHorizontal: SPACE.md, borderRadius: RADIUS.control },
  message: { paddingVertical: 10 },
});
