/** A pattern is tested against the character's clause, in which `_` stands for the character. */
type Rule = readonly [reading: string, ...patterns: RegExp[]];

const OTHERWISE = /_/;
const BEFORE_OBJECT = /_./;
const AFTER_NUMERAL = /[\d一二两三四五六七八九十百千万几半每这那哪各某]_/;
const BEFORE_COMPLEMENT = /_([了着过得起出到进在住好完成满给掉开回]|不[了出起完住动清过]|一[下遍])/;
const AFTER_AUXILIARY =
  /([不没能会要想去来再也就都才又正地帮我你他她们]|[正还都]在|可以|已经|一起)_/;
const AS_VERB = [BEFORE_COMPLEMENT, AFTER_AUXILIARY];

/** Particles and function words. */
const GRAMMAR_RULES: Record<string, readonly Rule[]> = {
  地: [
    ['de', /(.)\1_./], // 轻轻地上楼
    ['dì', /[一这那此块片亩的了在到从往向离满种扫拖翻锄耕浇挖天]_|^_|_$|_[的是和上里]/],
    ['de', OTHERWISE],
  ],
  得: [
    ['dé', /_([了过]|第|.{0,3}[分奖]$)|[不所应能]_/],
    [
      'děi',
      /(^|[我你您他她它咱们就还都也总非才又可]|必须|一定|至少|[今明]天)_.|_[在把先去靠有][^理]/,
    ],
    ['de', OTHERWISE],
  ],
  了: [['liǎo', /.[不得]_/]],
  着: [['zháo', /[找够猜睡用见管摸捞][不得]_|_了$/]],
  过: [['guo', /[去来见看听说吃喝学读写做到用玩坐住想有教问讲尝试种养唱画买骑当]_(?![来去])/]],
  只: [
    ['zhǐ', /[这那]_[是能有要]/],
    ['zhī', AFTER_NUMERAL, /([许好很]多|多少|无数|只)_(?![是能会有要剩])/],
    ['zhǐ', OTHERWISE],
  ],
  为: [
    [
      'wéi',
      /([称叫封拜尊视评选化变改分列]|(?:^|[^可所])以(?![后前及])).*_(?![我你他她大])|[较最极甚]_|_[\d二两三四五六七八九十]/,
    ],
  ],
  还: [['huán', /_(了|$|[我你他她](?!们)|不[起清])/]],
  都: [['dū', /之_/]],
  儿: [['r', /\D_/]],
  啦: [['la', /[^哗呼]_$/]],
  哇: [['wa', /[^哇]_$/]],
  哪: [['na', /[天人看难]_$/]],
};

/** Characters that are read one way as a verb and another as a noun, measure word or adjective. */
const WORD_CLASS_RULES: Record<string, readonly Rule[]> = {
  长: [
    ['cháng', /[很太真多最更又较越么样]_(?![出高大满])|_[\d约达二两三四五六七八九十]/],
    ['zhǎng', ...AS_VERB, /[往向朝].+_|[里上中边]_|_[叶芽草毛牙虫]/],
  ],
  种: [
    ['zhǒng', AFTER_NUMERAL, /[多少]_/],
    ['zhòng', BEFORE_OBJECT, AFTER_AUXILIARY],
  ],
  背: [
    ['bèi', /的_|[在到].{0,3}_上|_上[有的长]/, /[诗词文诀表].*_|_.{0,6}[诗词文熟诀]/],
    ['bēi', ...AS_VERB, /_([上我你他她]|书包)/],
  ],
  教: [['jiāo', BEFORE_OBJECT, AFTER_AUXILIARY]],
  数: [['shǔ', AFTER_AUXILIARY, /_(一?数|日子|[星羊鸭钱我你他她也到不了着清完])|数一?_/]],
  行: [['háng', /[\d一二两三四五六七八九十几每]_(?!人)|[成首末]_/]],
  重: [['chóng', /[千万九]_|_[写做来画读说抄算排开选]/]],
  干: [
    ['gàn', /[不没能会要想去来再地我你他她们家在起]_|_([啥吗嘛得起完]|什么|.{0,3}[活事])/],
    ['gān', OTHERWISE],
  ],
  倒: [['dào', /_[了上]?[一两半点些]|^_|_[是也不有像着]|[茶水酒奶油汤饭圾]_/]],
  转: [
    [
      'zhuàn',
      /([绕围]着|[轮车扇球螺针]).*_(?![弯向身过])|_了?([一两三几]?圈|个不停|来转去|得)|转来_去/,
    ],
  ],
  结: [['jiē', /_[了满着].{0,6}[果瓜桃枣梨籽豆芦柿]/]],
  空: [['kòng', /_[一两二三几][格行]|[个点]_/]],
  假: [['jià', /[请放休].{1,3}_/]],
  划: [['huá', /_.{0,4}[船桨舟伤破]|[船桨].*_|_[过了着]/]],
  扎: [['zā', /_.{0,5}[辫结巾]/]],
  量: [
    ['liáng', ...AS_VERB],
    ['liàng', /.._($|[很大小多少是为达的])/],
  ],
  缝: [
    ['fèng', /[条道个的门墙石窗]_|_[里中]/],
    ['féng', OTHERWISE],
  ],
  扇: [
    ['shàn', AFTER_NUMERAL],
    ['shān', BEFORE_OBJECT],
  ],
  卷: [
    ['juàn', AFTER_NUMERAL],
    ['juǎn', BEFORE_OBJECT],
  ],
  载: [
    ['zǎi', AFTER_NUMERAL],
    ['zài', BEFORE_OBJECT],
  ],
  钻: [['zuān', BEFORE_OBJECT]],
  盛: [['chéng', ...AS_VERB, /_[饭汤水菜粥一]/]],
  待: [['dāi', /_([在着了不]|一?会|[一两几][天年])/]],
  系: [['jì', BEFORE_COMPLEMENT, /_[上紧]/]],
  钉: [['dìng', ...AS_VERB, /_[钉扣]/]],
  铺: [['pū', ...AS_VERB]],
  中: [['zhòng', /([我你他她们没不才又也]|^)_[了过]/]],
  当: [['dàng', /上了?_$|把.+_/]],
  冲: [['chòng', /_(着|[我你他她])/]],
  散: [['sǎn', /[带发子架]_了/]],
  撒: [['sǎ', /_[在进到了着向]/]],
  咳: [['ké', OTHERWISE]],
  挨: [['ái', /_[了过]/]],
  露: [['lòu', /_了?[一两]手/]],
  吐: [['tù', /_了$/]],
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
