/** A pattern is tested against the character's clause, in which `_` stands for the character. */
type Rule = readonly [reading: string, ...patterns: RegExp[]];

const OTHERWISE = /_/;
const BEFORE_OBJECT = /_./;
const AFTER_NUMERAL = /[\d一二两三四五六七八九十百千万几半每这那哪各某]_/;
const BEFORE_NUMERAL = /_[\d二两三四五六七八九十]/;
const BEFORE_COMPLEMENT = /_([了着过得起出到进在住好完成满给掉开回]|不[了出起完住动清过]|一[下遍])/;
const AFTER_AUXILIARY =
  /([不没能会要想去来再也就都才又正地帮我你他她们]|[正还都]在|可以|已经|一起)_/;
const AS_VERB = [BEFORE_COMPLEMENT, AFTER_AUXILIARY];

/** Particles, suffixes and function words. */
const GRAMMAR_RULES: Record<string, readonly Rule[]> = {
  地: [
    ['de', /(.)\1_(?!里)/, /[然觉般]_/], // 轻轻地上楼
    ['dì', /[一这那此块片亩的了在到从往向离满种扫拖翻锄耕浇挖天]_|^_|_$|_[的是和上]/],
    ['de', OTHERWISE],
  ],
  得: [
    [
      'dé',
      /^_[出手道利]|_(了|.{0,3}[分奖]$)|[不所应能]_|[一二三四五六七八九]_[一二三四五六七八九十]+$/,
    ],
    [
      'děi',
      /(^|[他她它就还都也总非才又可人妈爸哥姐弟妹爷奶师友前后候事题儿子里这那]|必须|一定|至少|起码|恐怕|[今明]天)_.|_[在把去有][^理]/,
      /_[\d两三四五六七八九十半几]+个?([年天月]|小时|分钟)$/,
    ],
    ['de', OTHERWISE],
  ],
  了: [['liǎo', /.不_/]],
  着: [['zháo', /[找够猜睡用见管摸捞][不得]_/]],
  过: [
    ['guò', /_[来去]|[走跑飞穿跨越跳游爬吹流转翻绕闪划飘驶渡掠漫滑擦接回扭]_(?!$|[泳步])/],
    [
      'guo',
      /[去来见看听说吃喝学读写做到用玩坐住想有教问讲尝试种养唱画买骑当打洗借拿得受上下出找谈提]_/,
      /(没有?|曾经?|从未)[^不太难好]+_/,
    ],
  ],
  只: [
    ['zhǐ', /[这那]_[是能有要]/],
    ['zhī', AFTER_NUMERAL, /([许好很]多|多少|无数|只)_(?![是能会有要剩])/],
    ['zhǐ', OTHERWISE],
  ],
  为: [
    [
      'wéi',
      /([称封拜尊视评选化变]|(?:^|[^可所])以(?![后前及])).{0,6}_/,
      /[较最极甚]_|_.{1,3}所[^做有作]|_.{1,3}之[母本首王最冠源父]/,
      /_[\d二两三四五六七八九十]+(?![\d十个位名只])/,
    ],
  ],
  还: [
    ['huán', /_(了|$|[我你他她]$|[我你他她][一两的]|不[起清])/, /[把将].+_给|_给.{0,3}[了吧]?$/],
  ],
  子: [['zǐ', /^_|[之其有无生教爱]_/]],
  儿: [
    ['ér', /[的之其吾生有]_/],
    ['r', /\D_/],
  ],
  啦: [['la', /[^哗呼]_$/]],
  哇: [['wa', /[^哇]_$/]],
  哩: [['li', /_$/]],
  呀: [['yā', /^_|[吱咿]_/]],
  哪: [['na', /[天人看难]_$/]],
};

/** Characters that are read one way as a verb and another as a noun, measure word or adjective. */
const WORD_CLASS_RULES: Record<string, readonly Rule[]> = {
  长: [
    ['cháng', BEFORE_NUMERAL, /[又越不]_$|比.+_|又_又/],
    ['zhǎng', ...AS_VERB, /[往向朝].+_|[里上中边]_/],
  ],
  种: [
    ['zhǒng', AFTER_NUMERAL, /少_/],
    ['zhòng', BEFORE_OBJECT, AFTER_AUXILIARY],
  ],
  背: [
    ['bèi', /[在到].{0,3}_上/],
    ['bēi', ...AS_VERB, /_上/],
  ],
  教: [['jiāo', BEFORE_OBJECT, AFTER_AUXILIARY]],
  数: [['shǔ', AFTER_AUXILIARY]],
  行: [['háng', /[\d二两三四五六七八九十几每]_(?!人)/]],
  干: [['gàn', /[不没能会要想去来再地我你他她们家在起]_/]],
  倒: [['dào', /^_|[水酒油饭].{0,2}_|_.{0,3}[水酒油](?![里中])/]],
  量: [['liáng', ...AS_VERB]],
  扇: [
    ['shàn', AFTER_NUMERAL],
    ['shān', BEFORE_OBJECT],
  ],
  盛: [['chéng', ...AS_VERB]],
  钉: [['dìng', ...AS_VERB]],
  中: [['zhòng', /([我你他她们没不才又也]|^)_[了过]/]],
  当: [['dàng', /上了?_$|[把拿].+_/]],
  落: [['là', /_在.{0,4}(家|学校|教室|宿舍|办公室|车上|[店馆]里)里?了?$/]],
  吐: [['tù', /_了$/]],
  卷: [['juàn', AFTER_NUMERAL]],
  载: [['zǎi', AFTER_NUMERAL]],
  曲: [['qǔ', AFTER_NUMERAL]],
  担: [['dàn', AFTER_NUMERAL]],
};

const RULES = { ...GRAMMAR_RULES, ...WORD_CLASS_RULES };

/**
 * Returns the reading of the first rule with a matching pattern, for a `character` that is a word
 * of its own. Returns null if the dictionary's default reading applies.
 */
export function findRuleReading(character: string, clause: string): string | null {
  const rule = RULES[character]?.find(([, ...patterns]) =>
    patterns.some((pattern) => pattern.test(clause)),
  );
  return rule?.[0] ?? null;
}
