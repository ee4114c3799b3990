const FULL_WIDTH_MARKS = new Map(
  ',， .。 ;； :： ?？ !！ (（ )） [【 ]】 <《 >》 ~～ 〜～ -— –— ―— ─— •· ‧· ・· ⋯… 〝“ 〞” 〔【 〕】'
    .split(' ')
    .map((pair) => [pair.charAt(0), pair.charAt(1)]),
);
const CHINESE_MARKS = new Set('，。、；：？！“”‘’（）《》〈〉【】「」『』—…·～');

/** Whether `character` is Chinese punctuation, or a mark that stands for it in Chinese text. */
export function isPunctuation(character: string): boolean {
  return CHINESE_MARKS.has(character) || FULL_WIDTH_MARKS.has(character) || /["']/.test(character);
}

/** Replaces each `straightQuote` of `text` with an opening and a closing mark in turn. */
function pairQuotes(text: string, straightQuote: string, opening: string, closing: string): string {
  return text
    .split(straightQuote)
    .reduce((result, part, index) => result + (index % 2 === 1 ? opening : closing) + part);
}

/** Converts the punctuation of Han `text` to the full-width marks that Chinese uses. */
export function convertPunctuation(text: string): string {
  return pairQuotes(pairQuotes(text, '"', '“', '”'), "'", '‘', '’')
    .replace(/[.。]{3,}/g, '……')
    .replace(/<</g, '《')
    .replace(/>>/g, '》')
    .replace(/[^\u4E00-\u9FFF]/g, (character) => FULL_WIDTH_MARKS.get(character) ?? character)
    .replace(/ ?(?:（ ?）|【 ?】|《 ?》|“ ?”) ?/g, ' ')
    .replace(/ ?([，。、；：？！“”‘’（）《》…—]) ?/g, '$1');
}
