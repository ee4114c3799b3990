/**
 * Pairs of a radical and the ideograph that it stands for in text copied from a PDF. NFKC leaves
 * the CJK Radicals Supplement unchanged, so these follow Unicode's Equivalent_Unified_Ideograph
 * property (15.0), without the ideographs above U+FFFF, which no typeface has. The last two are
 * Kangxi radicals that NFKC maps to non-mainland forms.
 */
const RADICAL_PAIRS = `
  ⺁厂 ⺂乛 ⺃乚 ⺄乙 ⺅亻 ⺆冂 ⺈刀 ⺉刂 ⺊卜 ⺋㔾 ⺌小 ⺍小 ⺎兀 ⺏尣 ⺐尢 ⺒巳 ⺓幺 ⺔彑 ⺖忄
  ⺗心 ⺘扌 ⺙攵 ⺛旡 ⺜日 ⺝月 ⺞歺 ⺟母 ⺠民 ⺡氵 ⺢氺 ⺣灬 ⺤爫 ⺥爫 ⺦丬 ⺧牛 ⺨犭 ⺩王 ⺫目
  ⺬示 ⺭礻 ⺯糹 ⺰纟 ⺱罓 ⺲罒 ⺳㓁 ⺴冗 ⺶羊 ⺹耂 ⺺肀 ⺻聿 ⺼肉 ⺾艹 ⺿艹 ⻀艹 ⻁虎 ⻂衤 ⻃覀
  ⻄西 ⻅见 ⻆角 ⻈讠 ⻉贝 ⻋车 ⻌辶 ⻍辶 ⻎辶 ⻏邑 ⻐钅 ⻑長 ⻒镸 ⻓长 ⻔门 ⻖阝 ⻗雨 ⻘青 ⻙韦
  ⻚页 ⻛风 ⻜飞 ⻝食 ⻟飠 ⻠饣 ⻢马 ⻣骨 ⻤鬼 ⻥鱼 ⻦鸟 ⻧卤 ⻨麦 ⻩黄 ⻪黾 ⻫斉 ⻬齐 ⻭歯 ⻮齿
  ⻯竜 ⻰龙 ⻱龜 ⻲亀 ⻳龟
  ⼾户 ⾭青`;

const IDEOGRAPH_BY_RADICAL = new Map(
  RADICAL_PAIRS.trim()
    .split(/\s+/)
    .map((pair) => [pair.charAt(0), pair.charAt(1)]),
);

/** Replaces the radicals that NFKC does not map to a mainland ideograph. */
export function unifyRadicals(text: string): string {
  return text.replace(
    /[\u2E80-\u2FDF]/g,
    (radical) => IDEOGRAPH_BY_RADICAL.get(radical) ?? radical,
  );
}
