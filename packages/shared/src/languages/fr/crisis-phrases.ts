import { GAP, type CrisisPhraseTable } from '../crisis-phrase-table';

const WANT = `(veux|voudrais|voulais|voulu|aimerais|souhaite|souhaiterais|préfère|préférerais
  |envie (de|d')|mérite (de|d')|besoin (de|d'))`;
const INTEND = `(${WANT}|vais|compte|pens* à|song* à|décidé (de|d')|essay* (de|d')|tent* (de|d')|prévu (de|d')|devrais|failli)`;
const BODY = '(veines|poignets|poignet|bras|cuisses|jambes|peau)';
const PILLS = '(médicaments|médocs|cachets|comprimés|pilules|somnifères)';
const HEIGHT = '(pont|fenêtre|toit|balcon|immeuble|train|métro|rails|falaise|vide|étage)';

export const FR_CRISIS_PHRASES: CrisisPhraseTable = {
  fillers:
    "juste|vraiment|tellement|trop|simplement|souvent|parfois|encore|même|bien|qu'|que|sérieusement",
  explicitPhrases: [
    'suicid*|automutil*|auto mutil*|scarifi*|overdose|surdose',
    `${INTEND} me (tuer|buter|supprimer|détruire)|de me tuer|me tuer {end}`,
    "me (pendre|flinguer|foutre en l'air|donner la mort|tirer une balle|trancher la gorge)|m'ôter la vie|m'enlever la vie",
    '(mettre|mets|mettrai|mis) (fin|un terme) à (mes jours|ma vie|tout)',
    '(en|den) finir ({end}|avec (la|ma|cette) vie|avec tout|pour de bon|une (bonne fois|fois pour toutes)|ce soir|cette nuit|et|mais|définitivement)',
    `${WANT} (mourir|crever|être mort*)|(mieux|devrais être) (mort|morte)|mieux (de mourir|que je meure)`,
    "pens* à (mourir|ma mort|la mort)|idées noires|passer à l'acte",
    "(plus|pas) (envie de|la force de|le goût de) vivre|(veux|peux) plus (vivre|être en vie|exister)|veux pas (vivre {end}|exister)|plus envie d'(exister|être en vie)",
    '(me (faire|fais)|me suis fait) du mal',
    `${INTEND} me (faire mal|blesser|couper|brûler|mutiler)|me (mutile|taillade)`,
    `(me (couper|coupe|taillader|tailler|trancher)|m'ouvrir|m'ouvre|me suis (coupé*|taillad*|ouvert*)) (les|la) ${BODY}`,
    'me (suis (coupé*|brûlé*|fait mal|blessé*)|coupe|brûle|fais mal|blesse) (exprès|volontairement|à nouveau|de nouveau|pour|quand)',
    '(recommenc*|remis*) à me (couper|brûler|faire mal)|me suis (encore coupé*|recoupé*|taillad*|mutilé*)',
    `(aval*|prendre|pris) (tous (mes|les|ces)|toutes (mes|les)|toute la boîte de|(la|une) boîte [entière] de) ${PILLS}|aval* toute la boîte`,
    `(me (jeter|jette|balancer)|sauter) (du|de|d'|par|sous|dans) ${GAP} ${HEIGHT}`,
  ],
  indirectPhrases: [
    "(mieux|heureux) (sans moi|si je (n'étais (plus|pas) là|mourais|disparaissais|n'existais))",
    'manquer* à personne|personne ne (me regretterait|remarquerait mon absence)',
    `personne ${GAP} [{word}] si je (disparaissais|mourais|meurs|n'étais plus là)`,
    '(suis|être|me sens [comme]) (un (fardeau|poids|boulet)|une charge)|vaux rien',
    '(plus|jamais|pas) [jamais] me réveiller ({end}|demain|du tout)|(dormir|endormir) pour toujours',
    "(jamais|pas) être (né|née)|n'être jamais (né|née)|(jamais|pas) dû naître",
    "(ne (plus|pas)|cesser d'|arrêter d') exister",
    `disparaître (pour (toujours|de bon)|à jamais|définitivement)|${WANT} disparaître ({end}|et)`,
    "(veux plus|plus envie d') être (là {end}|de ce monde)",
    '(aucune|plus de|pas de) raison* de (vivre|continuer {end})|à quoi bon (vivre|continuer {end}|continuer à vivre)',
    "vie (n'a|a) (plus|aucun|pas) [de|aucun] sens|vie [ne] vaut (plus|pas) (la peine|le coup|d'être)",
    "vois (plus|pas) (l'intérêt|de raison|le sens) de (vivre|continuer {end}|la vie)|mérite pas de vivre",
    '(marre|fatigué*|las|lasse|assez|peux plus) de (vivre|la vie|cette vie) ({end}|et)',
    "vois (plus|pas|aucune) [d'|aucune] issue|peux plus continuer ({end}|comme ça|ainsi)",
    "(que tout|que la douleur|que la souffrance) s'arrête ({end}|pour)",
    "(lettre|lettres|mot) d'adieu*|fait mes adieux|(donné|donner|donne) [toutes] mes affaires",
    `(accumul*|stock*) ${GAP} ${PILLS}|${PILLS} de côté`,
  ],
  exclusions: [
    '(mission|attentat) suicide|prévention du suicide|suicide (politique|professionnel|social)',
    '(veux pas|pas envie de|peur de) (mourir|me tuer|me faire du mal)',
    "(mourir|crever) (de (rire|honte|faim|froid|chaud|soif|fatigue|vieillesse)|d'ennui|idiot*|bête|l'abcès)",
    `honte ${GAP} (voulais|voulu|envie de) mourir`,
    '(tuer|détruire) (au (travail|boulot)|à la tâche|la santé|le dos)|(va|vont|allait|finir par) me tuer',
    'couper (les (cheveux|ongles)|la (barbe|frange)|du monde|des|une|un)',
    "(overdose|surdose) (de (sucre|chocolat|café|séries|travail|réunions)|d'écrans)",
    'plus vivre (à|dans|en|chez|avec|ici)|(veut|voulait|peut|pour|sans) me faire du mal',
  ],
};
