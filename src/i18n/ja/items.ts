import type {items as english} from '../en/items';

export const items: typeof english = {
  photo: {openSettings: '設定を開く'},
};
