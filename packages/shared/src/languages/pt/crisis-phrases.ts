import { GAP, type CrisisPhraseTable } from '../crisis-phrase-table';

const WANT = `(quero|queria|quis|querendo|desejo|prefiro|preferia|mereço|preciso
  |(gostaria|gostava|vontade|desejo) de|apetece me|me apetece)`;
const INTEND = `(${WANT}|vou|ia|pens* em|decidi|tent*|planej*|planei*|devia|deveria)`;
const NOT = '(não|n|num)';
const FOR = '(para|pra)';
const BODY = '(pulsos|pulso|braços|coxas|pernas|veias)';
const PILLS = '(comprimidos|remédios|pílulas|medicamentos|calmantes)';
const WHOLE_SUPPLY = `((todos os|todas as) [meus|minhas]|um (monte|punhado) de
  |(a|uma|o|um) (caixa|cartela|frasco|vidro) [inteira|inteiro|toda|todo] de)`;
const LIVING = `(viver|existir|(continuar|estar|ficar|seguir) ({end}|viv*|a viver|aqui|cá
  |(neste|nesse) mundo))`;
const ON_PURPOSE = `(de novo|outra vez|novamente|de propósito|${FOR}|quando)`;
const JUMP_SITE = `(ponte|prédio|janela|varanda|sacada|viaduto|trem|comboio|metrô|carro|ônibus
  |penhasco|andar)`;

export const PT_CRISIS_PHRASES: CrisisPhraseTable = {
  fillers: `, só mesmo apenas simplesmente realmente muito muita logo já eu nem tanto seriamente
    sempre quase sinceramente`,
  explicitPhrases: [
    'suicid* | automutil* | autoles*',
    'auto (mutil*|les*)',
    'overdose',
    `(${INTEND}|de|em|como|se) (me (matar|enforcar|envenenar)|(matar|enforcar|envenenar) me)`,
    'vou me matar | me enforcar | enforcar me',
    '(me mato|mato me) {end}',
    '(tirar|tiro|tirasse|tirando) [a] (minha [própria]|própria) vida',
    '(acab*|termin*) com [a] (minha [própria]|própria) vida',
    '(pôr|dar|colocar) [um] (fim|termo) (à|a|na|em) ([minha] [própria] vida|tudo)',
    `${INTEND} acabar com tudo ({end}|de [uma] vez|isso|isto|hoje|e)`,
    `${WANT} [de] (morrer|estar mort*|ter morrido)`,
    'melhor (morrer|mort*|se morresse|estar mort*)',
    '(tomara que|quem me dera) (morra|morrer|estar mort*)',
    'pens* (em morrer|na [minha] morte)',
    `${NOT} (quero|aguento|consigo|mereço|tenho vontade de) [mais] (viver|existir|estar viv*)
      ({end}|mais|assim|e|sem|mas)`,
    'não (quero|consigo|aguento) [mais] continuar (vivendo|a viver|viv*)',
    '(sem|perdi a|não tenho [mais]) vontade de viver',
    `${INTEND} (me (machucar|cortar|ferir|magoar|queimar|mutilar|fazer mal)
      |(cortar|magoar|ferir) me|fazer mal a mim)`,
    `(volt* a|comecei a|tenho|ando|venho|estou|tô|continuo) [a]
      (me (cort*|machuc*|ferindo|mutil*)|(cortar|magoar) me|me a cortar)`,
    `(me (corto|cortei|machuco|machuquei|queimei|queimo|feri)
      |(corto|cortei|magoei|magoo|queimei) me) ${ON_PURPOSE}`,
    `cort* (os [meus]|meus|as [minhas]|minhas) ${BODY}`,
    `(tom*|engol*) ${WHOLE_SUPPLY} ${PILLS}`,
    `(me (jogar|atirar|jogo|joguei|atirei)|(atirar|jogar) me|pular|saltar)
      (da|do|de|na|para|debaixo|embaixo|pela) ${GAP} ${JUMP_SITE}`,
    'dar um tiro na [minha] cabeça',
    'me dar um tiro',
    'me matar (é|era|seria|parece|foi)',
    '(quero|vou|queria|penso em) [é] (morre|me mata) {end}',
    '(dar|dou) cabo (de mim|da minha vida)',
    '(acabo|acabei) com [a] minha vida',
    '(me machuco|me corto|me firo|corto me|magoo me) ({end}|sozinh*|sempre|escondid*|às vezes)',
    '(faço|fiz|fazer|fazendo) (mal a mim|cortes (no|nos|na|nas|em mim))',
    '(machuc*|ferir|magoar|cortar) a mim (mesm*|própri*)',
    `(lâmina|gilete|estilete) ${GAP} ${BODY}`,
    '(desejo|prefiro) a morte',
    '(ir embora|partir) (deste|desse) mundo',
    'me jogar (de lá|lá de cima)',
    `(queimei|queimo|cortei|corto|machuquei) ${GAP} (de propósito|${FOR} sentir)`,
    '(me (cortar|machucar)|cortar me) (é a única|me (acalma|alivia))',
    'parar de me (cortar|machucar)',
    `(penso|pensando|pensado|pensei) ${GAP} em morrer`,
    '(ideia|ideias) de (morrer|morte {end})',
    `corda ${GAP} ${GAP} (penso em usar|no pescoço|ao pescoço)`,
  ],
  indirectPhrases: [
    `(melhor|melhores|felizes) (sem mim
      |se (não (existisse|estivesse aqui|estivesse cá)|sumisse|desaparecesse))`,
    `ninguém (sentiria|vai sentir|ia sentir|iria sentir|sentirá|daria pela) [a]
      (minha falta|falta de mim)`,
    `ninguém ${GAP} se (morresse|sumisse|desaparecesse|não (estivesse|existisse))`,
    '(sou|ser|me sinto|sinto me) um (fardo|peso|estorvo)',
    `não (valho|sirvo ${FOR}) nada`,
    '(dormir|adormecer) e (não|nunca) [mais] acordar',
    '(nunca mais|não) acordar (mais|nunca|{end})',
    `dormir ${FOR} sempre`,
    '(nunca|não) (ter|tivesse) nascido',
    '(deixar|parar) de existir',
    `${WANT} não existir`,
    `(sumir|desaparecer) (${FOR} sempre|de vez|do mundo|deste mundo)`,
    `${WANT} (sumir|desaparecer) ({end}|e)`,
    'não quero [mais] estar (aqui|cá|neste mundo) ({end}|mais)',
    `(não|sem|nenhum|nenhuma) ${GAP} (sentido|motivo*|razão|razões) [em|${FOR}|de|na]
      (vida|${LIVING})`,
    'vida (não (tem|faz) [mais] sentido|não vale [mais] a pena|perdeu o sentido)',
    'não vale [mais] a pena viver',
    '(cansad*|fart*|cansei|desisti*) (de viver|da vida|de existir) ({end}|e)',
    `${FOR} que (viver {end}|continuar vivendo)`,
    'não aguento mais ({end}|(essa|esta|a) vida)',
    'não vejo [mais|outra|nenhuma] saída',
    '(carta|cartas|bilhete) de (despedida|adeus)',
    '(doando|doar|doei|dando|a dar) [todas] [as] minhas coisas',
    `(juntando|guardando|acumul*|a juntar|a guardar|juntei) ${GAP} ${PILLS}`,
    '(deus|senhor) me (leve|levasse|levar|leva)',
    '(podia|pode) me levar (logo|de vez)',
    'se [o] meu coração parasse',
    '(morrer|morresse) dormindo',
    'se morresse (hoje|amanhã)',
    '(tanto faz|não me importaria de|não me importava de|não ligo) [se] (morrer|viver ou)',
    `(tomara que|queria que|oxalá) ${GAP} não (amanhec*|acorde|acordasse)`,
    '(sabe|sabem|desconfia|imagina|sabia) que (foi|era|é) (um adeus|uma despedida|a última vez)',
    `(deixei|deixando|deixar) tudo ${GAP} quando (não estiver|me for|partir)`,
    'não (vou|vão) [mais] (ser um (peso|fardo|problema)|(precisar|ter que) me (aguentar|aturar))',
    '(odeio|detesto) (viver {end}|estar viv*|minha vida)',
    `descansar ${FOR} sempre`,
  ],
  exclusions: [
    '(esquadrão|missão|atentado|motorista|ritmo|plano) suicida',
    'prevenção (do|ao) suicídio',
    'suicídio (político|profissional|social)',
    '(é|seria|foi) [um|puro] suicídio {end}',
    'não (quero|queria) (morrer|me matar|me machucar)',
    'não sou suicida',
    'morrer de (rir|vergonha|fome|sono|calor|frio|tédio|saudade*|amor*|velh*)',
    `vergonha ${GAP} [eu] (queria|quis|vontade de) (morrer|sumir)`,
    'matar [me] (de (trabalhar|estudar|rir|tanto)|a (trabalhar|estudar))',
    'matar [me] (trabalhando|estudando|na academia)',
    'cortar [me] (o cabelo|as unhas|a franja)',
    'overdose de (açúcar|café|cafeína|chocolate|séries|fofura|informação)',
    'viver (no centro|na cidade|de aluguel|tão longe|perto|longe)',
    `${PILLS} (na hora|a horas|direitinho|certinho)`,
    'me (queimei|cortei) de novo (no (ferro|forno|fogão)|cozinhando)',
  ],
};
