import type { ReplyTemplates } from './reply-templates';

export const es: ReplyTemplates = {
  transcripts: [
    'He vuelto a decir que sí sin mirar cómo tenía la semana. El único rato tranquilo fue el paseo, y casi me lo salto.',
    'Hoy he comido lejos del escritorio. Se me había olvidado cuánto me gusta esa ventana.',
    'Llamé a mi hermana de camino a casa. Nos reímos de nada durante veinte minutos.',
  ],
  citations: [
    (date, quote) => `El ${date} dijiste «${quote}».`,
    (date, quote) => `El ${date} fue «${quote}».`,
    (date, quote) => `Y el ${date}, «${quote}».`,
  ],
  reflectivePattern: /sent[íi]|siento|quiero|creo que|me gusta|echo de menos/i,
  session: {
    formatOpening: (quote) => `Hoy destaca una frase: «${quote}».`,
    elaboration: 'Se dice en un momento y parece contener buena parte del día.',
    formatRecurrence: (phrase, dayCount) =>
      `Las palabras «${phrase}» ya han aparecido en ${dayCount} días distintos, así que quizá no sean algo pasajero.`,
    formatConnection: (quote) =>
      `También dijiste «${quote}». Juntas, las dos frases quizá muestran qué ocupa tus días y a qué quieres hacerle sitio.`,
    formatSummary: (quote) => `El día giró en torno a «${quote}».`,
  },
  crisis: {
    reflection:
      'Lo que has dicho hoy importa, y parece mucho peso.\n\nNo tienes que llevarlo a solas. Habla hoy con alguien de confianza o con una línea de ayuda, y llama a emergencias si estás en peligro ahora.',
    tryItem: 'Escribe a una persona: «Estoy teniendo un día difícil. ¿Podemos hablar?»',
    noticeItem: 'Fíjate en quién o qué te hace sentir un poco más a salvo.',
    summary: 'Un día muy difícil.',
  },
  skills: {
    selfAwareness: {
      question: '¿Qué pasaba dentro de ti justo antes de los momentos que has contado?',
      tryItem:
        'Mañana, párate entre dos tareas y termina en voz alta esta frase: «Ahora mismo siento…»',
      noticeItem: 'Fíjate en qué ocurre justo antes de que te cambie el ánimo.',
    },
    selfCompassion: {
      question: '¿Cómo lo contarías si le hubiera pasado a alguien que quieres?',
      tryItem: 'Si mañana algo sale mal, dite lo primero que le dirías a un amigo.',
      noticeItem: 'Fíjate en el tono con que te hablas cuando vas con retraso.',
    },
    presence: {
      question: '¿En qué momento estuviste más presente?',
      tryItem: 'Elige mañana un minuto cualquiera y nombra tres cosas que oigas.',
      noticeItem: 'Fíjate en adónde va tu atención cuando nada la reclama.',
    },
    boundaries: {
      question: '¿Qué te guardarías para ti si a nadie le molestara?',
      tryItem: 'La próxima vez que te pidan tiempo, di «Lo miro y te digo», y míralo de verdad.',
      noticeItem: 'Fíjate en qué hace tu cuerpo un segundo antes de decir que sí.',
    },
    courage: {
      question: '¿Cuál sería el siguiente paso si no tuviera que salir bien?',
      tryItem: 'Elige algo que estés aplazando y dedícale dos minutos mañana.',
      noticeItem: 'Fíjate en el instante en que casi hablas y te callas.',
    },
    gratitude: {
      question: '¿Qué parte de todo esto echarías de menos?',
      tryItem: 'Cuéntale mañana a alguien un detalle suyo que se te quedó grabado.',
      noticeItem: 'Fíjate en algo que sale bien sin tu ayuda.',
    },
    patience: {
      question: '¿Qué podría necesitar, sin más, un poco más de tiempo?',
      tryItem:
        'La próxima vez que esperes, deja el móvil en el bolsillo durante tres respiraciones.',
      noticeItem: 'Fíjate en qué parte del cuerpo notas primero la prisa.',
    },
    clarity: {
      question: 'Si solo importara una de estas cosas, ¿cuál sería?',
      tryItem: 'Mañana, antes de empezar, di en una frase con qué te bastaría el día.',
      noticeItem: 'Fíjate en cuándo dices «debería» y de quién es esa voz.',
    },
  },
  ask: {
    match: 'Esto es lo que dijiste al respecto.',
    noMatch: 'No lo he encontrado en las entradas que he mirado. Esto es lo más parecido.',
    ignoredWords:
      'qué cuándo dónde adónde quién cómo cuál por para con sobre los las del una fue hice dije sentí pasado pasada último última día días semana mes año hoy ayer hace últimamente pasó importó destacó tenía mente cabeza ido esta este',
    wherePattern: /d[óo]nde/i,
    placeNamePattern: /\b(en|a|por) \p{Lu}\p{Ll}+/u,
  },
  review: {
    opening: {
      week: 'Hay un hilo que recorre esta semana más que ningún otro.',
      month: 'Visto con distancia, el mes vuelve una y otra vez a un mismo tema.',
    },
    contrast: 'A su lado hubo algo más, en voz más baja.',
    closing: {
      week: 'Nada de esto tiene que quedar resuelto antes de la nueva semana.',
      month:
        'Quizá han cambiado menos los días que lo que ves en ellos. Una pregunta para el mes que viene.',
    },
    defaultTheme: 'Momentos cotidianos',
  },
  topics: [
    {
      keyword: 'límites',
      theme: 'Decir que sí, decir que no',
      pattern: /(decir|dije|dicho) que (sí|no)/i,
    },
    {
      keyword: 'aire libre',
      theme: 'Ratos al aire libre',
      pattern: /pase[oéa]|camin[aé]|parque|\brío/i,
    },
    {
      keyword: 'trabajo',
      theme: 'El ritmo del trabajo',
      pattern: /trabaj|reunión|correo|escritorio|oficina/i,
    },
    {
      keyword: 'familia',
      theme: 'La familia cerca',
      pattern: /familia|madre|padre|mamá|papá|herman/i,
    },
    { keyword: 'descanso', theme: 'Sueño y descanso', pattern: /dorm|sueño|cansa/i },
    { keyword: 'viaje', theme: 'Días fuera', pattern: /viaj|vuelo|hotel|vacaciones/i },
  ],
};
