import type {OfferHandlers} from '../../components/items/OfferButton';

export function MenuRegister(
  _props: OfferHandlers & {width: number; height: number},
): null {
  return null;
}
