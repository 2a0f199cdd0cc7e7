import type {menu as english} from '../en/menu';

export const menu: typeof english = {
  title: 'お品書きの設定',
  image: 'お品書き画像',
  strip: 'お品書きにない頒布物',
  setUp: 'お品書きを設定',
  unset: {
    title: 'お品書きがまだありません',
    hint: 'いつものお品書きが、\nそのままレジになります。',
  },
  missing: {
    title: '画像が見つかりません',
    hint: '選び直すか、\nグリッドかリストで会計してください。',
    inSetup: '画像が見つかりません。「画像を変更」から選び直してください。',
  },
  start: {
    title: 'まずはお品書きの画像から',
    hint: '画像を選んだら、\n頒布物を1つずつ枠で囲みます。',
  },
  chooseImage: '画像を選ぶ',
  changeImage: '画像を変更',
  chooseAnother: '別の画像を選ぶ',
  remove: '画像を外す',
  removeDetail: '枠も消えます。頒布物は残ります。',
  replace: {
    title: '今の枠を残しますか？',
    keep: '枠を残す',
    keepDetail: '同じ配置の画像に差し替えるとき',
    clear: '枠を消す',
    clearDetail: 'はじめから囲み直すとき',
  },
  unplaced: {
    title: '未配置 {{count}}種類',
    hint: '画像をドラッグして囲むか、下からタップ',
  },
  allPlaced: {
    title: 'すべて配置しました',
    hint: '枠をタップすると、位置や大きさを直せます。',
  },
  noItems: {
    title: '頒布物がまだありません',
    hint: '画像を保存して、「頒布物」タブで追加してください。',
  },
  placeItem: '{{name}}を配置',
  whichItem: 'どの頒布物ですか？',
  rectangle: '{{name}}の枠、{{place}}',
  place: '左から{{x}}%、上から{{y}}%、幅{{w}}%、高さ{{h}}%',
  reassign: '頒布物を変更：{{name}}',
  deleteRectangle: '枠を削除',
  tool: {move: '位置', resize: '大きさ'},
  switchTool: {
    move: '位置：大きさに切り替え',
    resize: '大きさ：位置に切り替え',
  },
  nudge: {
    left: '左へ動かす',
    right: '右へ動かす',
    up: '上へ動かす',
    down: '下へ動かす',
    narrower: '幅を縮める',
    wider: '幅を広げる',
    shorter: '高さを縮める',
    taller: '高さを広げる',
  },
};
