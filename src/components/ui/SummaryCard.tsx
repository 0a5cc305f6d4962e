import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { spoken } from '../../utils/words';
import { Icon } from './Icon';
import { Rest } from './Layout';
import { Tappable } from './Tappable';
import { Meta, Text } from './Text';

export interface Summary {
  label: string;
  headline: string;
  detail?: string | null;
}

/** The one solid red card of a screen: its answer. */
export function SummaryCard({ label, headline, detail, onPress }: Summary & { onPress?(): void }) {
  const card = (
    <View accessible={!onPress} style={useStyles().card}>
      <Rest gap="hair">
        <Meta ink="onSolid">{label}</Meta>
        <Text preset="keyNumber" ink="onSolid">
          {headline}
        </Text>
        {detail && <Text ink="onSolid">{detail}</Text>}
      </Rest>
      {onPress && <Icon name="chevron-forward" ink="onSolid" size={22} />}
    </View>
  );
  if (!onPress) return card;
  return (
    <Tappable label={spoken(label, headline, detail)} onPress={() => onPress()}>
      {card}
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.card,
    borderRadius: RADIUS.card,
    backgroundColor: palette.solid,
  },
}));
