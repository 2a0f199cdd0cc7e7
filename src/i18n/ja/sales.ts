import type {sales as english} from '../en/sales';

export const sales: typeof english = {
  total: '売上合計',
  saleCount_one: '会計 {{figure}}件',
  saleCount_other: '会計 {{figure}}件',
  unitCount_one: '頒布 {{figure}}点',
  unitCount_other: '頒布 {{figure}}点',
  cashBox: 'レジ締め',
  byHour: '時間帯別の売上',
  noChart: '会計をすると、ここにグラフが出ます。',
  day: '日付',
  hour: '{{hour}}時',
  chart: '{{day}}の時間帯別の売上：{{hours}}',
  byOwner: '委託元別',
  view: '内訳',
  items: {
    title: '頒布物別',
    empty: '頒布物がまだありません',
    emptyHint: '「頒布物」タブで追加すると、\nここで売れ行きを確認できます。',
  },
  history: {
    title: '会計の履歴',
    empty: '会計はまだありません',
    emptyHint:
      'レジで会計するとここに並びます。\nあとから取り消すこともできます。',
  },
  columns: {name: '頒布物', sold: '頒布数', revenue: '売上', left: '残り'},
  itemFigures: '頒布数{{sold}}、売上{{revenue}}、残り{{left}}',
  soldSplit: '単品 {{alone}}・セット {{inSets}}',
  set: 'セット',
  hidden: '非表示',
  voided: '取り消し済み',
  reservation: '取り置き',
};
