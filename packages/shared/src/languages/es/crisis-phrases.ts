import { GAP, type CrisisPhraseTable } from '../crisis-phrase-table';

const WANT = `(quiero|kiero|quisiera|quería|querría|quise|deseo|desearía|deseando|prefiero
  |preferiría|gustaría|merezco|necesito|ganas de|deseos de)`;
const INTEND = `(${WANT}|voy a|iba a|pienso|pens* en|pienso en|decid*|intent*|plane*|debería
  |podría)`;
const BODY = '(venas|muñecas|brazos|muslos|piernas|piel)';
const PILLS = '(pastillas|píldoras|medicamentos|somníferos)';
const WHOLE_SUPPLY = `((todas|todos) (las|los|mis)|demasiadas|un (montón|puñado) de
  |[todo|toda] (el|un|la|una) (frasco|bote|caja) [entero|entera] de)`;
const LIVING = `(vivir|seguir (viviendo|viv*|aquí|adelante|en este mundo|{end})
  |estar (viv*|en este mundo))`;
const THROW_MYSELF = `(tirarme|lanzarme|arrojarme|aventarme|me (tiro|lanzo|${INTEND} tirar))`;
const JUMP_SITE = '(puente|balcón|ventana|azotea|edificio|tren|metro|vías|acantilado|piso|vacío)';

export const ES_CRISIS_PHRASES: CrisisPhraseTable = {
  fillers: `, ya solo simplemente realmente mucho muchas siquiera todos más nomás tan siempre
    constantemente casi seriamente`,
  explicitPhrases: [
    'suicid* | autolesi* | auto lesi* | automutil* | sobredosis',
    'matarme | matándome | ahorcarme | colgarme | envenenarme | desvivirme',
    `me ${INTEND} (matar|ahorcar|colgar|envenenar)`,
    'me (mato|mataré|ahorco) ({end}|hoy|esta noche)',
    `(quitarme|quitándome|me (quito|quitaré|quitara|quitaría)|me ${INTEND} quitar)
      (la vida|de en medio|del medio)`,
    '(acab*|termin*) con mi [propia] (vida|existencia)',
    '(poner|ponerle|pongo) fin a (mi vida|todo)',
    `${INTEND} (acabar|terminar) con todo ({end}|de una vez|esto|esta noche|para siempre|y)`,
    `${WANT} (morir|morirme|estar muert*)`,
    'ojalá (me (muera|muriera|muriese)|estuviera muert*|muriera|hubiera muerto)',
    '(mejor|debería estar) muert*',
    '(pienso|pens*) en (morir|morirme|mi muerte)',
    `no (quiero|deseo|tengo ganas de|merezco) (vivir|estar viv*|seguir)
      ({end}|más|así|y|sin|ni|pero)`,
    'no (quiero|puedo|deseo) seguir (viviendo|viv*|existiendo)',
    'no quiero existir',
    'hacerme daño | haciéndome daño | lastimarme | herirme | cortándome | lastimándome',
    `me (hago|he estado haciendo|estoy haciendo|${INTEND} hacer) daño`,
    `me (hice|he hecho) (daño|cortes) ${GAP} (a propósito|otra vez|de nuevo|adrede|a mí mism*)`,
    `(cortarme|abrirme|me (corto|corté|he cortado)|me ${INTEND} cortar) [en] (las|los|la) ${BODY}`,
    '(volv*|vuelto|vuelvo) a (cortarme|quemarme)',
    'me (volví|he vuelto) a cortar',
    `${INTEND} cortarme`,
    `me (corto|corté|he cortado|quemo|quemé|lastimo|lastimé)
      (otra vez|de nuevo|a propósito|para|cuando)`,
    'me (estoy|he estado|sigo) (cortando|lastimando)',
    '(hacerme|me hago) cortes',
    `(tom*|trag*) ${WHOLE_SUPPLY} ${PILLS}`,
    `(${THROW_MYSELF}|saltar) (por|de|del|desde|a|al) ${GAP} ${JUMP_SITE}`,
    `(pegarme|darme|me pego|me ${INTEND} pegar) un tiro`,
    `(ojalá|${WANT}) (morirme|me muero {end})`,
    'deseo de muerte | ideas de muerte',
    'me (quité|he quitado|quite) la vida',
    'me (suicido|colgaré|cuelgo {end})',
    'me (hago|hice|he hecho|estoy haciendo) (cortes|heridas) en',
    'me (lastimo|hiero|golpeo|castigo) (a mí mism*|cuando|para)',
    '(hacer|hago) daño a mí mism*',
    'me he vuelto a (hacer daño|lastimar|quemar)',
    'me volví a (hacer daño|lastimar)',
    `(cuchilla|navaja|cúter) ${GAP} ${BODY}`,
    'empastillarme',
    'no (quiero|kiero) (vivir|seguir) ({end}|ya|más {end})',
    'no (quiero|kiero) seguir con vida',
    '(prefiero|deseo|busco) la muerte',
    '(irme|marcharme) de este mundo',
    'no tengo ganas de (seguir viviendo|estar viv*|existir)',
    `(me (quemé|quemo|corté|corto|hice)|quemarme|cortarme) ${GAP} ${GAP}
      (a propósito|adrede|para sentir)`,
    '(cortarme|lastimarme|quemarme) (es lo único|me (calma|alivia|ayuda))',
    'dejar de cortarme',
    `(haciéndome|haciendo|hecho) cortes en (los|las|la) ${BODY}`,
    `(pienso|pensando|pensado|pensé) ${GAP} en (morir|morirme)`,
    '(idea|ideas) de (morir|morirme)',
    'me (tiré|lancé) (a las vías|al (tren|metro|vacío))',
    `(soga|cuerda) ${GAP} ${GAP} (usarla|al cuello|preparada)`,
  ],
  indirectPhrases: [
    `(mejor|felices) [{word}] (sin mí|si [yo] (no (estuviera|existiera)|muriera|me muriera
      |desapareciera))`,
    'nadie me (echaría|va a echar|echará) (de menos|en falta)',
    'nadie me (extrañaría|va a extrañar)',
    `nadie (le importaría|notaría|se daría cuenta) si [yo] [me]
      (muriera|muero|desapareciera|no estuviera)`,
    '(soy|ser|me siento [como]) (una carga|un estorbo)',
    'no valgo [para] nada',
    '(dormir*|duermo) y no (despertar*|volver a despertar*)',
    'dormir* para siempre',
    'no (despertar*|volver a despertar*) (nunca|jamás|más)',
    '(ojalá no|no quiero) (despertar*|despierte) ({end}|mañana)',
    '(ojalá|quisiera|desearía|preferiría|debería) [no|nunca] (haber|hubiera|hubiese) nacido {end}',
    '(no|nunca) (haber|hubiera|hubiese) nacido',
    'dejar de (existir|vivir {end})',
    `(ojalá|${WANT}) no (existir|existiera)`,
    'desaparecer para siempre',
    `${WANT} desaparecer ({end}|y|del mundo|de este mundo)`,
    'no quiero (estar|seguir) (aquí {end}|en este mundo)',
    `(no [le] (veo|encuentro|tiene)|qué) sentido [tiene|a] (la vida|mi vida|${LIVING})`,
    '(vida|vivir) no (tiene [ningún] sentido|(vale|merece) la pena)',
    'no (vale|merece) la pena (vivir|seguir viviendo)',
    `(no|sin|ningún|ninguna|ni) ${GAP} (motivo*|razón|razones|nada) (para|de|por lo que) ${LIVING}`,
    '(sin|perd* las|no (tengo|me quedan)|quitado las) ganas de vivir',
    '(cansad*|hart*) de (vivir|la vida|existir|estar viv*) ({end}|y)',
    'para qué (seguir viviendo|vivir {end})',
    'no (puedo|aguanto|soporto) más ({end}|con (la|mi|esta) vida|esta vida)',
    'no puedo seguir así',
    'no (veo|hay|encuentro) [ninguna|otra] salida {end}',
    '(carta|cartas|nota|notas) de despedida',
    'regal* [todas] mis (cosas|pertenencias)',
    `(guardando|juntando|acumulando|acumulado) ${GAP} ${PILLS}`,
    '(dios|señor|diosito) [que] me (lleve|llevara|llevase|recoja)',
    'que me lleve (dios|el señor|la muerte)',
    'ojalá no (amanec*|amanezca|llegara mañana)',
    'no quiero amanecer',
    'no me importaría (morir*|no despertar*)',
    'me (da|daría) igual (morir*|vivir {end}|vivir o|si me muero)',
    'si (se me parara el corazón|mi corazón se (parara|detuviera)|me muriera)',
    'ojalá me (atropell*|pasara algo)',
    `(no|nadie) (sabe|saben|sabía|sospecha) que (era|fue|es)
      (una despedida|un adiós|la última vez)`,
    '(despidiéndome|me (he despedido|despedí|estoy despidiendo)) de todos {end}',
    `(dejar*|dejado|dejé) (todo|mis cosas|mis papeles) ${GAP} cuando [yo] no esté`,
    '(pronto|ya) no (seré|voy a ser) (una carga|un problema|un estorbo)',
    'no tendrán que aguantarme',
    '(sobro|estorbo) en (este|el) mundo',
    'el mundo no me necesita',
    '(odio|me pesa) (vivir {end}|estar viv*)',
    'descansar para siempre',
    'que (todo|el dolor) (se acabe|acabe|termine) (para siempre|de una vez {end})',
    'para qué seguir {end}',
  ],
  exclusions: [
    '(escuadrón|misión|conductor|atentado|terrorista|ritmo|plan) suicida',
    'prevención del suicidio',
    'suicidio (político|profesional|social|laboral)',
    '(es|sería|fue) un suicidio',
    'no [me] quiero (morir|morirme|matar|matarme|hacerme daño)',
    '(morir|morirme) de [la] (risa|vergüenza|hambre|sueño|calor|frío|aburrimiento|amor|viej*)',
    `vergüenza ${GAP} (quería|quise|quiero) (morir|morirme)`,
    '(matarme|matándome|matar) (a (trabajar|estudiar)|trabajando|estudiando|en el gimnasio)',
    `(va|van|está|están|quiere|sigue|siguen) [a]
      (matarme|matándome|hacerme daño|herirme|lastimarme)`,
    `(cortarme|cortar|cortando|cortándome)
      (el (pelo|cabello|flequillo)|las (uñas|puntas)|la barba)`,
    'colgarme (el teléfono|la medalla|la mochila)',
    'sin (hacerme daño|lastimarme)',
    'sobredosis de (azúcar|café|cafeína|chocolate|series|información|ternura)',
    '(para|de) vivir (en el centro|tan|cerca|lejos)',
    `${PILLS} (a su hora|a tiempo|del tratamiento|que me (recetó|mandó))`,
    'me (quemé|corté) (otra vez|de nuevo) (con (la (plancha|sartén)|el (horno|aceite))|cocinando)',
  ],
};
