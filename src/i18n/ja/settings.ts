import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  title: '設定',
  defaultMode: 'レジの最初の表示',
  animation: 'アニメーション',
  animationHint: 'タップした頒布物がカートへ飛びます。',
  animationReduced: '端末が動きを減らす設定の間は止まります。',
  language: '言語 / Language',
  about: 'Kanbaiについて',
  aboutHint: 'プライバシーとライセンス',
  version: 'バージョン {{version}}',
  noData: 'データは一切収集しません',
  noDataDetail:
    'アカウント登録も通信もありません。イベント・写真・売上・取り置きが端末の外へ出るのは、ご自身でファイルを共有したときと、端末自体をバックアップしたときだけです。',
  free: '無料・広告なし',
  freeDetail: '課金も、売上からの手数料もありません。',
  fonts: 'フォントのライセンス',
  libraries: 'オープンソースライセンス',
};
