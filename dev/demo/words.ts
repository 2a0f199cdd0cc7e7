import type {Words} from './plan';

export const CUSTOMERS: readonly Words[] = [
  {en: 'Aoi', ja: 'あおい'},
  {en: 'Rin', ja: 'Rin'},
  {en: 'Mikan', ja: 'みかん'},
  {en: 'Sora', ja: 'ソラ'},
  {en: 'Kuroneko', ja: '黒猫'},
  {en: 'Haru', ja: 'はる'},
  {en: 'Mochi', ja: 'もち'},
  {en: 'Tsubame', ja: 'ツバメ'},
  {en: 'Yuzu', ja: '柚子'},
];

export const NOTES: readonly Words[] = [
  {en: 'Coming after lunch', ja: 'お昼過ぎに来る予定'},
  {en: 'A friend will pick it up', ja: 'ご友人が代理で受け取り'},
];

export const REASONS = {
  sample: {en: 'Sample copy', ja: '見本誌'},
  gift: {en: 'Gift', ja: '献本'},
  damaged: {en: 'Damaged', ja: '破損'},
};

export const WINTER_FAIR = {
  name: {en: 'Winter Zine Fair 12', ja: '冬の創作市 12'},
  venue: {en: 'Harbour Exhibition Hall', ja: 'みなと展示ホール'},
  boothLabel: {en: 'East 2 S-14a', ja: '東2 さ-14a'},
};

export const AUTUMN_FAIR = {
  name: {en: 'Autumn Book Festival', ja: '秋の本まつり'},
  venue: {en: 'Civic Centre', ja: '市民会館'},
  boothLabel: {en: 'A-08', ja: 'A-08'},
};

export const SUMMER_FAIR = {
  name: {en: 'Summer Zine Fair 11', ja: '夏の創作市 11'},
  venue: WINTER_FAIR.venue,
  boothLabel: {en: 'West 1 M-32b', ja: '西1 め-32b'},
};
