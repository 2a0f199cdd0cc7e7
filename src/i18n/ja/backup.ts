import type {backup as english} from '../en/backup';

export const backup: typeof english = {
  title: 'バックアップと復元',
  hint: '万一の備えや機種変更に',
  one: 'バックアップ…',
  save: 'バックアップを保存',
  saveText:
    'データはこの端末にしかありません。イベント・写真・売上・取り置きを1つのファイルに保存できます。1件だけなら、各イベントのメニューから保存できます。',
  saveAll: 'すべてバックアップ…',
  nothing: 'バックアップするイベントがまだありません。',
  fileOfAll: 'Kanbaiバックアップ',
  fileOfOne: 'Kanbaiバックアップ {{name}}',
  restore: 'バックアップから復元',
  restoreText:
    '中身を確認してから復元できます。イベントが追加されるだけで、今のデータは上書きされません。ファイルは{{max}} MBまでです。',
  choose: 'ファイルを選ぶ…',
  wait: 'アプリを開いたままお待ちください。',
  progress: {
    writing: 'バックアップを作成中',
    reading: 'バックアップを確認中',
    restoring: '復元中',
  },
  failed: '復元できませんでした',
  contents: 'バックアップの中身',
  savedAt: '{{day}} {{time}} に保存',
  photos_one: '写真{{figure}}枚',
  photos_other: '写真{{figure}}枚',
  sales_one: '会計{{figure}}件',
  sales_other: '会計{{figure}}件',
  reservations_one: '取り置き{{figure}}件',
  reservations_other: '取り置き{{figure}}件',
  asCopy: '登録済みのため、コピーとして追加します。',
  confirm_one: '{{count}}件のイベントを復元',
  confirm_other: '{{count}}件のイベントを復元',
  restored_one: '{{count}}件のイベントを復元しました',
  restored_other: '{{count}}件のイベントを復元しました',
};
