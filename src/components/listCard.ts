import {CARD_PADDING, RADIUS} from '../theme/metrics';
import {themedStyles} from '../theme/themedStyles';

/** A virtualized list has no single view to make a card of, so each row draws its own slice. */
export const useListCard = themedStyles(colors => ({
  slice: {paddingHorizontal: CARD_PADDING, backgroundColor: colors.card},
  top: {borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS},
  bottom: {borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS},
  ruled: {borderTopWidth: 1, borderColor: colors.border},
}));
