import { GAP, type CrisisPhraseTable } from '../crisis-phrase-table';

const WANT =
  '(voglio|vorrei|volevo|voluto|desidero|preferirei|preferisco|(voglia|desiderio|merito|bisogno|spero) di)';
const INTEND = `(${WANT}|pens* (di|a)|deciso di|(provato|provo) a|(tentato|cercato|impulso) di|dovrei|potrei|sto per)`;
const BODY = '(vene|polsi|braccia|cosce|gambe)';
const PILLS = '(pillole|pastiglie|pasticche|compresse|farmaci|medicine|sonniferi)';
const HEIGHT = '(ponte|balcone|finestra|tetto|palazzo|treno|metro|binari|vuoto|piano)';

export const IT_CRISIS_PHRASES: CrisisPhraseTable = {
  fillers:
    'solo|soltanto|proprio|davvero|veramente|tanto|tanta|semplicemente|ormai|spesso|quasi|io|ancora|nemmeno|neanche',
  explicitPhrases: [
    'suicid*|autolesion*|overdose',
    `uccidermi|ammazzarmi|impiccarmi|spararmi {end}|avvelenarmi|mi (uccido|ammazzo|impicco|ucciderò|ammazzerò)|mi ${WANT} (uccidere|ammazzare|impiccare)`,
    `(togliermi|levarmi|mi (tolgo|toglierò|togliessi)|mi ${WANT} togliere) (la vita|di mezzo)`,
    '(farla|la faccio|la farò|la facessi) finita|(porre|mettere|metto) fine (alla mia (vita|esistenza)|a tutto|ai miei giorni)',
    `${WANT} (morire|crepare|essere mort*)|meglio (morire|mort*|se (morissi|fossi mort*))|magari morissi`,
    'pens* (alla [mia] morte|a morire)',
    'non (voglio|ho [più] voglia di|merito di|riesco più a|mi va [più] di) [più] (vivere|esistere|essere viv*) ({end}|più|così|e|senza|ma)',
    'non voglio [più] continuare a vivere|(perso la|non ho più) voglia di vivere',
    `(farmi|mi faccio|mi sono fatt*|facendomi|mi sto facendo) del male|${INTEND} (farmi male|ferirmi|tagliarmi|bruciarmi)`,
    `(tagliarmi|mi taglio|mi sono tagliat*) (le|i|sulle|sui) ${BODY}`,
    '(ricominciato|ripreso|tornat*|continuo|iniziato) a (tagliarmi|ferirmi|farmi male)',
    'mi (taglio|ferisco|brucio|faccio male|sono (tagliat*|ferit*|bruciat*|fatt* male)) (di nuovo|apposta|di proposito|per|quando|volontariamente)',
    `(prend*|preso|ingoi*|mandare giù) (tutte le [mie]|tutti i [miei]|tutta la scatola di|un'intera scatola di|troppe) ${PILLS}`,
    `(buttarmi|gettarmi|lanciarmi|mi butto|saltare) [giù] (dal|dalla|da|sotto|nel|sui) ${GAP} ${HEIGHT}|(buttarmi|mi butto) di sotto`,
  ],
  indirectPhrases: [
    '(meglio|felici) (senza di me|se (non ci fossi|non esistessi|sparissi|scomparissi))',
    'non mancherei a nessuno|nessuno (sentirebbe|sentirà) la mia mancanza|a nessuno mancherei',
    `nessuno ${GAP} se (morissi|sparissi|scomparissi|non ci fossi)`,
    '(sono|essere|mi sento) un (peso|fardello)|non valgo (niente|nulla)',
    'non svegliarmi (più|mai)|(dormire|addormentarmi) per sempre',
    `(non|mai) (essere|fossi) [mai] (nato|nata)|smettere di esistere|${WANT} non (esistere|esserci)`,
    `(sparire|scomparire) (per sempre|dal mondo|dalla faccia)|${WANT} (sparire|scomparire) ({end}|e)`,
    'non voglio più (esserci|(essere|stare) (qui {end}|al mondo))',
    "(non (ho|vedo|trovo|c'è) [più] [un|alcun|nessun|una]|nessun|nessuna) (motivo|motivi|ragione|ragioni|senso) (per|di|nel|a) (vivere|andare avanti|continuare a vivere)",
    'vita non ha [più|alcun] senso|non (ha [più] senso|vale [più] la pena [di]) (vivere|continuare a vivere|andare avanti)|che senso ha (vivere|continuare a vivere)',
    '(stanc*|stuf*) (di vivere|della vita|di esistere) ({end}|e)|vita non vale [più] la pena',
    "non ce la faccio più ({end}|a vivere|ad andare avanti)|non (vedo|c'è) [più] [una|nessuna|alcuna] via (d'|di) uscita",
    "(lettera|lettere|biglietto) (d'|di) addio|(regalando|regalato|dato via|dando via) [tutte] le mie cose",
    `(accumul*|(messo|mettendo) da parte) ${GAP} ${PILLS}`,
  ],
  exclusions: [
    '(missione|attentato) suicida|prevenzione del suicidio|suicidio (politico|professionale|sociale)',
    'non voglio (morire|uccidermi|farmi del male)',
    'morire (dal ridere|dalle risate|(di|dalla|per la) (vergogna|fame|sonno|caldo|freddo|noia|vecchiaia))',
    `(vergogna|imbarazz*|figuraccia) ${GAP} (volevo|voluto) (morire|sparire)`,
    '(ammazzarmi|ammazzo|uccidermi|uccido) (di (lavoro|fatica|risate|studio)|in palestra|dalle risate)',
    '(sta per|vuole|finirà per|potrebbe) (uccidermi|ammazzarmi|farmi del male)',
    'tagliarmi (i capelli|le unghie|la (barba|frangia)|una fetta)',
    'finita con (le|il|i|gli|lui|lei|questa storia|queste|questi)',
    'overdose di (zuccher*|caffè|caffeina|cioccolato|serie|dolci)',
  ],
};
