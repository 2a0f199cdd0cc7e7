import type {events as english} from '../en/events';

export const events: typeof english = {
  new: '新しいイベント',
  edit: 'イベントを編集',
  duplicate: 'イベントを複製',
  none: 'イベントがまだありません',
  noneHint:
    '次のイベントを登録しましょう。\n電波がなくても使えます。\nデータはこの端末だけに残ります。',
  today: '本日',
  noItems: '頒布物なし',
  kinds_one: '頒布物{{count}}種類',
  kinds_other: '頒布物{{count}}種類',
  sold: '{{units}}点',
  actions: '{{name}}のメニュー',
  name: 'イベント名',
  date: '開催日',
  venue: '会場',
  boothLabel: 'スペース',
  optional: '任意',
  calendar: {
    month: '{{year}}年{{monthName}}',
    previous: '前の月',
    next: '次の月',
  },
  copy: {
    choose: '別のイベントからコピー…',
    source: 'コピー元のイベント',
    hint: '頒布物・写真・お品書きを引き継ぎます。売上は含みません。',
    from: '「{{name}}」の頒布物',
    nothing: 'コピーしない',
    stock: '搬入数',
    left: '前回の残り',
    same: '前回と同じ',
    waiting_one:
      '未渡しの取り置き{{count}}件は引き継がれません。同じイベントの2日目なら、元のイベントをそのまま続けて使えます。',
    waiting_other:
      '未渡しの取り置き{{count}}件は引き継がれません。同じイベントの2日目なら、元のイベントをそのまま続けて使えます。',
  },
  delete: {
    title: '「{{name}}」を削除しますか？',
    message:
      '{{sales}}、{{waiting}}と、すべての頒布物・写真が削除されます。元には戻せません。',
    sales_one: '会計{{figure}}件',
    sales_other: '会計{{figure}}件',
    waiting_one: '未渡しの取り置き{{figure}}件',
    waiting_other: '未渡しの取り置き{{figure}}件',
    done: 'イベントを削除しました',
  },
};
