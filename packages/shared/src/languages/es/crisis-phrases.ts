import { GAP, type CrisisPhraseTable } from '../crisis-phrase-table';

const WANT = `(quiero|kiero|quisiera|quería|querría|quise|deseo|desearía|deseando|prefiero|preferiría
  |gustaría|merezco|necesito|ganas de|deseos de)`;
const INTEND = `(${WANT}|voy a|iba a|pienso|pens* en|pienso en|decid*|intent*|plane*|debería|podría)`;
const BODY = '(venas|muñecas|brazos|muslos|piernas|piel)';
const PILLS = '(pastillas|píldoras|medicamentos|somníferos)';
const HEIGHT = '(puente|balcón|ventana|azotea|edificio|tren|metro|vías|acantilado|piso|vacío)';

export const ES_CRISIS_PHRASES: CrisisPhraseTable = {
  fillers: 'ya|solo|simplemente|realmente|mucho|muchas|siquiera|todos|más|nomás|tan',
  explicitPhrases: [
    'suicid*|autolesi*|auto lesi*|automutil*|sobredosis',
    'matarme|matándome|ahorcarme|colgarme|envenenarme|desvivirme',
    `me ${INTEND} (matar|ahorcar|colgar|envenenar)|me (mato|mataré|ahorco) ({end}|hoy|esta noche)`,
    `(quitarme|quitándome|me (quito|quitaré|quitara|quitaría)|me ${INTEND} quitar) (la vida|de en medio|del medio)`,
    '(acab*|termin*) con mi [propia] (vida|existencia)|(poner|ponerle|pongo) fin a (mi vida|todo)',
    `${INTEND} (acabar|terminar) con todo ({end}|de una vez|esto|esta noche|para siempre|y)`,
    `${WANT} (morir|morirme|estar muert*)|ojalá (me (muera|muriera|muriese)|estuviera muert*|muriera|hubiera muerto)`,
    '(mejor|debería estar) muert*|(pienso|pens*) en (morir|morirme|mi muerte)',
    'no (quiero|deseo|tengo ganas de|merezco) (vivir|estar viv*|seguir) ({end}|más|así|y|sin|ni|pero)',
    'no (quiero|puedo|deseo) seguir (viviendo|viv*|existiendo)|no quiero existir',
    'hacerme daño|haciéndome daño|lastimarme|herirme|cortándome|lastimándome',
    `me (hago|he estado haciendo|estoy haciendo|${INTEND} hacer) daño`,
    `me (hice|he hecho) (daño|cortes) ${GAP} (a propósito|otra vez|de nuevo|adrede|a mí mism*)`,
    `(cortarme|abrirme|me (corto|corté|he cortado)|me ${INTEND} cortar) [en] (las|los|la) ${BODY}`,
    `(volv*|vuelto|vuelvo) a (cortarme|quemarme)|me (volví|he vuelto) a cortar|${INTEND} cortarme`,
    'me (corto|corté|he cortado|quemo|quemé|lastimo|lastimé) (otra vez|de nuevo|a propósito|para|cuando)',
    'me (estoy|he estado|sigo) (cortando|lastimando)|(hacerme|me hago) cortes',
    `(tom*|trag*) (todas (las|mis)|(el|un) (frasco|bote) [entero] de|(la|una) caja [entera] de|demasiadas) ${PILLS}`,
    `(tirarme|lanzarme|arrojarme|saltar|aventarme|me (tiro|lanzo)|me ${INTEND} tirar) (por|de|del|desde|a|al) ${GAP} ${HEIGHT}`,
    `(pegarme|darme|me pego|me ${INTEND} pegar) un tiro`,
  ],
  indirectPhrases: [
    '(mejor|felices) (sin mí|si [yo] (no (estuviera|existiera)|muriera|me muriera|desapareciera))',
    'nadie me (echaría|va a echar|echará) (de menos|en falta)|nadie me (extrañaría|va a extrañar)',
    'nadie (le importaría|notaría|se daría cuenta) si [yo] [me] (muriera|muero|desapareciera|no estuviera)',
    '(soy|ser|me siento [como]) (una carga|un estorbo)|no valgo [para] nada',
    '(dormir*|duermo) y no (despertar*|volver a despertar*)|dormir* para siempre',
    'no (despertar*|volver a despertar*) (nunca|jamás|más)|(ojalá no|no quiero) (despertar*|despierte) ({end}|mañana)',
    '(ojalá|quisiera|desearía|preferiría|debería) [no|nunca] (haber|hubiera|hubiese) nacido {end}|(no|nunca) (haber|hubiera|hubiese) nacido',
    `dejar de (existir|vivir {end})|(ojalá|${WANT}) no (existir|existiera)`,
    `desaparecer para siempre|${WANT} desaparecer ({end}|y|del mundo|de este mundo)`,
    'no quiero (estar|seguir) (aquí {end}|en este mundo)',
    '(no [le] (veo|encuentro|tiene)|qué) sentido [tiene] [a] (la vida|mi vida|vivir|seguir viviendo|seguir {end})',
    '(vida|vivir) no (tiene [ningún] sentido|(vale|merece) la pena)|no (vale|merece) la pena (vivir|seguir viviendo)',
    '(no (tengo|hay|encuentro|veo|me quedan)|sin) [ningún|ninguna] (motivo*|razón|razones|ganas|nada) (para|de|por lo que) (vivir|seguir viviendo|seguir {end})',
    '(cansad*|hart*) de (vivir|la vida|existir|estar viv*) ({end}|y)|para qué (seguir viviendo|vivir {end})',
    'no (puedo|aguanto|soporto) más ({end}|con (la|mi|esta) vida|esta vida)|no puedo seguir así',
    'no (veo|hay|encuentro) [ninguna|otra] salida {end}',
    '(carta|cartas|nota|notas) de despedida|(regalando|regalado|regalé) [todas] mis (cosas|pertenencias)',
    `(guardando|juntando|acumulando|acumulado) ${GAP} ${PILLS}`,
  ],
  exclusions: [
    '(escuadrón|misión) suicida|prevención del suicidio|suicidio (político|profesional|social)',
    'no [me] quiero (morir|morirme|matar|matarme|hacerme daño)',
    '(morir|morirme) de [la] (risa|vergüenza|pena|hambre|sueño|calor|frío|aburrimiento|amor|viej*)',
    `vergüenza ${GAP} (quería|quise|quiero) (morir|morirme)`,
    '(matarme|matándome|matar) (a (trabajar|estudiar)|trabajando|estudiando|en el (gimnasio|trabajo))',
    '(va|van|está|están|iba|quiere|sigue|siguen) [a] (matarme|matándome|hacerme daño|herirme|lastimarme)',
    '(cortarme|cortar|cortando|cortándome) (el (pelo|cabello|flequillo)|las (uñas|puntas)|la barba)',
    'colgarme (el teléfono|la|una|de la)|sin (hacerme daño|lastimarme)',
    'sobredosis de (azúcar|café|cafeína|chocolate|series|información|ternura)',
  ],
};
