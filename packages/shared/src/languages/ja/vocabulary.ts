import { stopwords } from '@orama/stopwords/japanese';

import { parseWordGroups, parseWords, type VocabularyDefinition } from '../vocabulary-definition';

export const JA_VOCABULARY: VocabularyDefinition = {
  stopWords: [...stopwords, ...parseWords('誰 僕 俺 自分')],
  genericWords: parseWords(`
    行 来 言 話 書 思 考 感 見 出 入 教 物 事 時 日 人 方 前 後 他 回 度 一番 最近 最後 最初 日記`),
  referringWords: parseWords('それ その そこ あれ 彼 他に ほかに'),
  continuationWords: parseWords('で じゃあ でも そして'),
  irregularForms: parseWordGroups(
    '猫 ねこ ネコ, 犬 いぬ イヌ, 友達 友だち 友人, 子供 子ども こども, ご飯 ごはん',
  ),
  // Inflections are written in hiragana, so splitting by script already separates them.
  stem: (word) => word,
  hasCompounds: true,
};

/** Hiragana that follows a noun: particles, honorifics and the copula. */
export const JAPANESE_PARTICLES = parseWords(`
  について から まで より って さん ちゃん くん たち だっ
  は が を に で と の も へ や`);

/** The forms of する, which turn the noun before them into a verb. */
export const JAPANESE_VERBALIZERS = parseWords('する した して しま され');

/** Hiragana that ends a phrase and names no subject: auxiliaries, endings and question words. */
export const JAPANESE_ENDINGS = parseWords(`
  いつ どこ どう どうして どんな どれ どの どっち だれ なに なん なぜ いくら いくつ くらい ぐらい
  それ その そこ これ この あれ あの こと もの とき ころ ほか じゃあ
  ある あっ あり いる いた いて いま なる なっ やっ しまっ しまう くれ でき られ
  です でし ます まし ません ない なかっ かっ たい っけ かな んだ んで
  た て だ る れ っ か ね よ な`);
