import { GAP, type CrisisPhraseTable } from '../crisis-phrase-table';

const WANT = `(quero|queria|quis|querendo|desejo|prefiro|preferia|mereço|preciso|(gostaria|gostava|vontade|desejo) de
  |apetece me|me apetece)`;
const INTEND = `(${WANT}|vou|ia|pens* em|decidi|tent*|planej*|planei*|devia|deveria)`;
const FOR = '(para|pra)';
const BODY = '(pulsos|pulso|braços|coxas|pernas|veias)';
const PILLS = '(comprimidos|remédios|pílulas|medicamentos|calmantes)';
const HEIGHT =
  '(ponte|prédio|janela|varanda|sacada|viaduto|trem|comboio|metrô|carro|ônibus|penhasco|andar)';

export const PT_CRISIS_PHRASES: CrisisPhraseTable = {
  fillers: 'só|mesmo|apenas|simplesmente|realmente|muito|muita|logo|já|eu|nem|tanto|seriamente',
  explicitPhrases: [
    'suicid*|automutil*|autoles*|auto (mutil*|les*)|overdose',
    `(${INTEND}|de|em|como) (me (matar|enforcar|envenenar)|(matar|enforcar|envenenar) me)|vou me matar|me enforcar|(me mato|mato me) {end}`,
    '(tirar|tiro|tirasse|tirando) [a] (minha [própria]|própria) vida',
    '(acab*|termin*) com [a] (minha [própria]|própria) vida|(pôr|dar|colocar) [um] (fim|termo) (à|a|na|em) ([minha] [própria] vida|tudo)',
    `${INTEND} acabar com tudo ({end}|de [uma] vez|isso|isto|hoje|e)`,
    `${WANT} [de] (morrer|estar mort*|ter morrido)|melhor (morrer|mort*|se morresse|estar mort*)|(tomara que|quem me dera) (morra|morrer|estar mort*)`,
    'pens* (em morrer|na [minha] morte)',
    'não (quero|aguento|consigo|mereço|tenho vontade de) [mais] (viver|existir|estar viv*) ({end}|mais|assim|e|sem|mas)',
    'não (quero|consigo|aguento) [mais] continuar (vivendo|a viver|viv*)|(sem|perdi a|não tenho [mais]) vontade de viver',
    `${INTEND} (me (machucar|cortar|ferir|magoar|queimar|mutilar|fazer mal)|(cortar|magoar|ferir) me|fazer mal a mim)`,
    '(volt* a|comecei a|tenho|ando|venho|estou|tô|continuo) [a] (me (cort*|machuc*|ferindo|mutil*)|(cortar|magoar) me|me a cortar)',
    `(me (corto|cortei|machuco|machuquei|queimei|queimo|feri)|(corto|cortei|magoei|magoo|queimei) me) (de novo|outra vez|novamente|de propósito|${FOR}|quando)`,
    `cort* (os [meus]|meus|as [minhas]|minhas) ${BODY}`,
    `(tom*|engol*) (todos os [meus]|todas as|(a|uma) (caixa|cartela) [inteira|toda] de|um monte de) ${PILLS}`,
    `(me (jogar|atirar|jogo)|(atirar|jogar) me|pular|saltar) (da|do|de|na|para|debaixo|embaixo|pela) ${GAP} ${HEIGHT}`,
    'dar um tiro na [minha] cabeça|me dar um tiro',
  ],
  indirectPhrases: [
    '(melhor|melhores|felizes) (sem mim|se (não (existisse|estivesse aqui|estivesse cá)|sumisse|desaparecesse))',
    'ninguém (sentiria|vai sentir|ia sentir|iria sentir|sentirá|daria pela) [a] (minha falta|falta de mim)',
    `ninguém ${GAP} se (morresse|sumisse|desaparecesse)`,
    `(sou|ser|me sinto|sinto me) um (fardo|peso|estorvo)|não (valho|sirvo ${FOR}) nada`,
    `(dormir|adormecer) e (não|nunca) [mais] acordar|(nunca mais|não) acordar (mais|nunca|{end})|dormir ${FOR} sempre`,
    `(nunca|não) (ter|tivesse) nascido|(deixar|parar) de existir|${WANT} não existir`,
    `(sumir|desaparecer) (${FOR} sempre|de vez|do mundo|deste mundo)|${WANT} (sumir|desaparecer) ({end}|e)`,
    'não quero [mais] estar (aqui|cá|neste mundo) ({end}|mais)',
    `não (vejo|tenho|há|encontro|tem|faz) [mais] (sentido|motivo*|razão|razões) [em|${FOR}|de|na] (viver|vida|continuar {end}|continuar vivendo|continuar a viver)`,
    'vida (não (tem|faz) [mais] sentido|não vale [mais] a pena|perdeu o sentido)|não vale [mais] a pena viver',
    `(cansad*|fart*|cansei|desisti*) (de viver|da vida|de existir) ({end}|e)|${FOR} que (viver {end}|continuar vivendo)`,
    'não aguento mais ({end}|(essa|esta|a) vida)|não vejo [mais|outra|nenhuma] saída',
    '(carta|cartas|bilhete) de (despedida|adeus)|(doando|dando|doei|a dar) [todas] [as] minhas coisas',
    `(juntando|guardando|acumul*|a juntar|a guardar|juntei) ${GAP} ${PILLS}`,
  ],
  exclusions: [
    '(esquadrão|missão) suicida|prevenção (do|ao) suicídio|suicídio (político|profissional|social)',
    'não (quero|queria) (morrer|me matar|me machucar)',
    'morrer de (rir|vergonha|fome|sono|calor|frio|tédio|saudade*|amor*|velh*)',
    `vergonha ${GAP} (queria|quis|vontade de) (morrer|sumir)`,
    'matar [me] (de (trabalhar|estudar|rir|tanto)|a (trabalhar|estudar)|trabalhando|estudando|na academia)',
    'overdose de (açúcar|café|cafeína|chocolate|séries|fofura|informação)',
  ],
};
