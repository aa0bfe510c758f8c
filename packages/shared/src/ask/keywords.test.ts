import { describe, expect, test } from 'vitest';

import { foldForMatching } from '../text';
import { extractKeywords } from './keywords';

function countMatches(lang, question, text) {
  return extractKeywords(question, lang).filter(({ occursIn }) => occursIn(foldForMatching(text)))
    .length;
}

function listPairs(pairsByLang) {
  return Object.entries(pairsByLang).flatMap(([lang, pairs]) =>
    pairs.split(',').map((pair) => [lang, ...pair.trim().split(' ')]),
  );
}

describe('word forms', () => {
  test.each(
    listPairs({
      en: `painting painted, story stories, paying paid, swim swam, bake baking, loaf loaves, Anna's Anna,
        repair repairs, adoption adopted, bus buses, CAFE café, goose geese, dye dyed`,
      es: `plantar planté, vendimos vendí, nuez nueces, lápiz lápices, pescar pesqué, pagar pagué,
        canción canciones, comer comía, reparación reparar, coser cosí, alquiler alquilé, probar pruebo,
        regalo regalaron, ratón ratones, organizar organicé, operación operaron, construir construyó`,
      fr: `tricoter tricoté, cheval chevaux, bijou bijoux, gâteau gâteaux, acheter achète, finir fini,
        réparation réparé, étang l'étang, soeur sœur, planter plantées, manger mangeais, boire bu,
        appeler appelle, payer paie, journal journaux, nettoyer nettoie`,
      de: `bauen gebaut, Baum Bäume, kaufen kaufte, einkaufen eingekauft, finden gefunden, Strasse Straße,
        Traudels Traudel, backen gebacken, Buch Bücher, nähen genäht, Hund Hunden,
        Freundin Freundinnen, wandern gewandert, Wanderung gewandert, säen gesät, üben geübt, Ei Eier`,
      pt: `adotar adotei, anel anéis, limão limões, viagem viagens, correr corri, pescar pesquei,
        pagar paguei, vender vendeu, inscrição inscrições, pagamento paguei, animal animais, comer comia,
        lençol lençóis, começar comecei, reforma reformar, reparação reparei, flor flores`,
      it: `restaurare restaurato, fungo funghi, prenotazione prenotato, amico amici, uovo uova,
        dipingere dipinto, università all'universita, cucire cucito, pagare paghiamo, arancia arance,
        riparazione riparato, lago laghi, viaggio viaggi, vendere venduto`,
    }),
  )('%s: "%s" and "%s" find each other', (lang, left, right) => {
    expect([countMatches(lang, left, right), countMatches(lang, right, left)]).not.toContain(0);
  });

  test('finds a word that begins with a long stem', () => {
    expect(countMatches('en', 'photo', 'photographer')).toBe(1);
  });

  test('finds a German noun at the end of a compound', () => {
    expect(countMatches('de', 'Lampe', 'Eine Messinglampe gekauft')).toBeGreaterThan(0);
  });

  test.each([
    ['car', 'My career'],
    ['rain', 'The train was late'],
    ['passport', 'I passed the exam'],
  ])('"%s" does not match "%s"', (question, text) => {
    expect(countMatches('en', question, text)).toBe(0);
  });
});

describe('Japanese', () => {
  test.each([
    ['京都で何をした？', '今日は京都で散歩した'],
    ['ｷﾞﾀｰはいくら？', '中古のギターを買った'],
    ['何を育てているんだっけ？', '大葉を育て始めた'],
    ['何冊読んだ？', '三冊読み終えた'],
    ['うどんはどこで？', 'お昼はうどんだった'],
    ['なくしてしまったのは？', '財布をなくした'],
    ['もらったものは？', '花をもらいました'],
    ['こわれたのは何？', '時計がこわれてしまった'],
    ['iPhoneはいつ？', '新しいiPhoneが届いた'],
    ['歯医者はどうだった？', '歯医者で虫歯が見つかった'],
  ])('%s finds %s', (question, text) => {
    expect(countMatches('ja', question, text)).toBeGreaterThan(0);
  });

  test('takes no keyword from grammar', () => {
    expect(extractKeywords('それはどこにあったんだっけ？', 'ja')).toEqual([]);
  });

  test('does not match a compound by one of its kanji', () => {
    expect(countMatches('ja', '温泉はいつ？', '温かいお茶')).toBe(0);
  });

  test('is understood when the app is in another language', () => {
    expect(countMatches('en', 'When was I in 京都?', '今日は京都で散歩した')).toBe(1);
  });
});

test('takes no keyword from stop words and contractions', () => {
  expect(extractKeywords("Why can't I, and what've we?", 'en')).toEqual([]);
});

test('takes one keyword from two forms of a word', () => {
  expect(extractKeywords('walk, walked', 'en')).toHaveLength(1);
});

test('matches an emoji', () => {
  expect(countMatches('en', 'When was the 🎂?', 'So much🎂today')).toBe(1);
});

test('matches a right-to-left word', () => {
  expect(countMatches('en', 'Who said שלום?', 'She wrote שלום on the card')).toBe(1);
});
