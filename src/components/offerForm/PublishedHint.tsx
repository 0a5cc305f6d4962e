import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { creditOf, describeFigure } from '../../rules/figures';
import { spoken } from '../../utils/words';
import { FigureSheet, type NamedFigure } from '../figures/FigureSheet';
import { Meta, SheetTrigger, Text } from '../ui';

/**
 * The university's own figure, to check a letter against. It never fills the field, since
 * published tuition may already include fees, or rise after the first year.
 */
export function PublishedHint(named: NamedFigure) {
  const styles = useStyles();
  const { figure } = named;
  if (!figure) return null;

  const headline = `Published: ${describeFigure(figure)}`;
  const detail = `${figure.scope} (${creditOf(figure)})`;
  return (
    <SheetTrigger
      label={spoken(headline, detail)}
      style={styles.hint}
      sheet={close => <FigureSheet {...named} onClose={close} />}>
      <Text preset="label">{headline}</Text>
      <Meta>{detail}</Meta>
    </SheetTrigger>
  );
}

const useStyles = themedStyles(palette => ({
  hint: {
    marginTop: -SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: palette.fill,
  },
}));
