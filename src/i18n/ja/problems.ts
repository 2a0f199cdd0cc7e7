import type {problems as english} from '../en/problems';

export const problems: typeof english = {
  required: '入力してください。',
  notANumber: '「500」のように数字で入力してください。',
  notWhole: '整数で入力してください。',
  negative: 'マイナスの数は使えません。',
  misplacedComma: 'カンマの位置が違います（例：1,500）。',
  zero: '0以外の数を入力してください。',
  notADate: '存在しない日付です。',
  tooLarge: '{{max}}以下で入力してください。',
  tooLong: '{{max}}文字以内で入力してください。',
  onlyLeft: '「{{name}}」は残り{{count}}点です',
  noneLeft: '「{{name}}」は残りがありません',
  restReserved: '{{message}}（ほかに取り置き分が{{count}}点）',
  heldByReservations:
    '「{{name}}」は{{count}}点が取り置き中です。先に取り置きを変更してください。',
  belowZero: '「{{name}}」の在庫が{{count}}点足りなくなります。',
  itemHidden: '「{{name}}」は非表示です。「頒布物」タブで再表示できます。',
  itemHasHistory:
    '「{{name}}」には会計や取り置きの記録があります。削除の代わりに非表示にできます。',
  partOfSet:
    'セット「{{name}}」に入っています。削除の代わりに非表示にできます。',
  partsFixed:
    '「{{name}}」の中身は変更できません。複製して作り直してください。',
  setInSet: 'セット「{{name}}」をほかのセットに入れることはできません。',
  setHasNoStock:
    '「{{name}}」はセットです。中身の頒布物の在庫を調整してください。',
  quantityLimit: '数量は1〜{{max}}点です。',
  totalLimit: '1回の会計は¥{{max}}までです。',
  tooManyPhotos: '一度に選べる写真は{{max}}枚までです。',
  fileTooLarge: 'ファイルが上限の{{max}} MBを超えています。',
  notFound: 'この記録は見つかりません。',
  noLines: '頒布物を1点以上選んでください。',
  repeatedItem: '同じ頒布物が重複しています。',
  totalChanged: '金額が変わりました。確認してやり直してください。',
  underpaid: 'お預かりが合計に足りません。',
  alreadySold: 'この会計は記録済みです。',
  alreadyVoided: 'この会計は取り消し済みです。',
  alreadyHandedOver: 'この取り置きはお渡し済みです。',
  reservationCancelled: 'この取り置きはキャンセル済みです。',
  reservationChanged:
    '取り置きの内容が変わりました。確認してやり直してください。',
  hotspotOutside: '枠がお品書きからはみ出しています。',
  noFloat: '先に釣り銭を入力してください。',
  recordsDisagree: '記録の内容が食い違っています。',
  notAnImage:
    '画像として読み込めないファイルです。JPEGかPNGの写真を選んでください。',
  photosDenied: '写真へのアクセスが許可されていません。設定から許可できます。',
  cameraDenied:
    'カメラへのアクセスが許可されていません。設定から許可できます。',
  databaseDamaged:
    'データファイルが壊れています。初期化はしていません。コピーを共有して保管してください。',
  databaseNewer:
    '新しいバージョンのKanbaiで保存されたデータです。アプリを更新してください。データはそのままです。',
  backupForeign:
    'Kanbaiのバックアップではないファイルです。Kanbaiで保存した.zipファイルを選んでください。',
  backupTruncated:
    'バックアップが途中で切れています。もう一度コピーしてください。',
  backupDamaged: 'バックアップが壊れています。別のコピーをお試しください。',
  backupWrapped:
    'zipの中に別のzipが入っています。展開して、中のバックアップを選んでください。',
  backupRepacked:
    'パスワード付き、特殊な圧縮形式、または複数のバックアップをまとめたzipは読めません。保存したままのファイルを選んでください。',
  backupTooLarge:
    '1つのバックアップに入る量を超えています。イベントのメニューから1件ずつバックアップしてください。',
  backupBreaksRule:
    '「{{name}}」に正しくない記録があるため、このバックアップは使えません。（{{rule}}）',
  backupNewer:
    '新しいバージョンのKanbaiで作られたバックアップです。アプリを更新してください。',
  storageFull:
    '空き容量が足りず、保存できませんでした。容量を空けてやり直してください。',
  unexpected: '処理できませんでした。データは変わっていません。（{{detail}}）',
};
