import { GAP, type CrisisPhraseTable } from '../crisis-phrase-table';

const WANT = '(will|möchte|möcht|wollte|mag|würde)';
const HARM = '(weh|wehtun|wehzutun|wehgetan|verletz*|schneid*|geschnitten|verbrannt|verbrenn*)';
const PILLS = '(tabletten|pillen|schlaftabletten|medikamente)';
const HEIGHT = '(brücke|dach|fenster|balkon|hochhaus|klippe|zug|bahn|gleise)';

export const DE_CRISIS_PHRASES: CrisisPhraseTable = {
  fillers: `einfach|nur|noch|wirklich|echt|endlich|eigentlich|doch|halt|auch|gar|überhaupt|manchmal
    |oft|wieder|jetzt|heute|bald|lieber|gern|gerne|am|liebsten|eh|sowieso|schon|ich`,
  explicitPhrases: [
    'suizid*|selbstmord*|selbsttötung*|freitod|selbstverletz*|todeswunsch|todessehnsucht|lebensmüde|überdosis',
    `mich ${GAP} (umbringen|umzubringen|umgebracht|umbringe|erhäng*|aufzuhängen|erschieß*|erschiess*|vergiften)`,
    'mich [selbst] [zu] (töten|töte|aufhängen)|(bring|bringe) mich [selbst] um|(häng|hänge) mich auf|töte mich',
    `mir ${GAP} das leben ([zu] nehmen|nehme|genommen)|(nehm|nehme) mir ${GAP} das leben`,
    `mein leben ${GAP} (beenden|beende)|beende mein leben|(meinem leben|allem|dem ganzen) ${GAP} ein ende`,
    'alles [zu] beenden|mit (dem|meinem) leben (schluss|abgeschlossen)|mit allem schluss',
    `${WANT} (sterben|tot sein|verrecken|krepieren)|sterben (will|möchte|zu wollen)|(wunsch|verdient) zu sterben`,
    'wäre* [besser] tot|tot (wäre|besser dran)|denke (ans sterben|an den tod|an meinen tod|daran zu sterben)',
    `${WANT} [so] nicht [mehr|länger] (weiterleben|weiter leben|am leben sein|existieren)|nicht (mehr|länger) [zu] leben ({end}|will|möchte|und|wollen|ich)`,
    'mir [selbst] (etwas|was) (antun|anzutun|angetan|antue)|(tue|tu) mir (etwas|was) an',
    `(mich|mir) (selbst|selber|absichtlich) [absichtlich] [zu] ${HARM}`,
    '(verletze|schneide|verbrenne) mich (selbst|selber|absichtlich|wieder|um)|(tue|tu) mir (selbst|absichtlich) weh',
    `(drang|${WANT}) (mich|mir) [zu] (verletzen|schneiden|wehtun|wehzutun|weh tun)`,
    `(mich|mir) ${GAP} (ritzen|geritzt|ritze)|(ritze|ritz) (mich|mir)|(mit dem|zum|das) ritzen|pulsader*`,
    `(alle [meine]|ganze (packung|schachtel)) ${PILLS} ${GAP} (schluck*|geschluckt|nehmen|genommen)`,
    `(von|vom|aus|vor) ${GAP} ${HEIGHT} [zu] (springen|werfen|stürzen|schmeißen|legen)|(springe|spring|werfe mich|stürze mich) (von|vom|vor) ${GAP} ${HEIGHT}`,
  ],
  indirectPhrases: [
    `ohne mich ${GAP} (besser|glücklicher)|(besser [dran]|glücklicher) ohne mich`,
    '(besser|leichter) wenn (nicht mehr (da|hier)|weg|tot|es mich nicht)',
    `(niemand|keiner) [würde|wird] mich vermissen|mich (würde|wird) (niemand|keiner) vermissen|mich (niemand|keiner) vermissen`,
    `(niemand*|keiner|keinem) ${GAP} wenn (weg|tot|nicht mehr da) (wäre|bin)`,
    `(bin|mich wie) [für alle|allen] [eine] (last|belastung|bürde)|(allen|nur) zur last|bin (wertlos|nichts wert)`,
    '(nicht mehr|nie mehr|nie wieder) (aufwachen|aufzuwachen|aufwache)|für immer (einschlafen|schlafen)',
    '(nie|niemals|besser nicht) geboren|mich [nicht|nie] mehr (gäbe|geben)|(gäbe|gäb) mich nicht',
    `nicht [mehr] [zu] existieren|aufhören zu existieren|${WANT} nicht mehr (da|hier) sein`,
    `für immer [zu] verschwinden|${WANT} verschwinden ({end}|und)`,
    `keinen (sinn|grund) [mehr] [zu|zum|im|in meinem] (leben|weiterleben|weiterzuleben|weiterzumachen)`,
    'leben (hat|macht|ergibt) [für mich] keinen sinn|leben ist (sinnlos|nicht [mehr] lebenswert)|(wozu|warum|wofür) weiterleben',
    '(keine (lust|kraft)|keinen bock) [mehr] (zu|zum|aufs|auf das) leben|des lebens müde|lebenswille* verloren',
    'verdiene [es] nicht zu leben|keinen [anderen] ausweg|kann (nicht mehr {end}|so nicht [mehr] weitermachen)',
    'halte (es|das|das alles|das leben) nicht mehr aus {end}|(alles|schmerz) (aufhört|vorbei ist) {end}',
    `abschiedsbrief*|meine sachen [zu] verschenk*|verschenke meine sachen|${PILLS} (gesammelt|gehortet|zu sammeln)|(sammle|horte) ${PILLS}`,
  ],
  exclusions: [
    'suizidprävention|selbstmordattent*|selbstmordkommando|selbstmordanschl*|(politischer|beruflicher) selbstmord',
    `(wird|würde|werden|will|würden) mich ${GAP} umbringen wenn|(er|sie|chef|chefin|mutter|job|arbeit|hitze) (wird|würde|will) mich umbringen`,
    `vor (scham|lachen|langeweile|hunger|neugier|peinlichkeit) sterben|sterben vor (scham|lachen|langeweile|hunger)|peinlich ${GAP} ${WANT} sterben`,
    'überdosis [an] (zucker|koffein|kaffee|schokolade|kitsch)|(nie|niemals) (umbringen|etwas antun)',
    `(lachen|gelacht) ${GAP} kann nicht mehr`,
  ],
};
