import type { SampleDay } from './sample-day';

export const RECENT_DAYS: SampleDay[] = [
  {
    daysAgo: 15,
    entries: [
      ['22:20', 'text', 'Packed. Passport, two books, no laptop. Unpacked the laptop twice.'],
    ],
  },
  {
    daysAgo: 14,
    entries: [
      [
        '07:05',
        'voice',
        'At the gate. Nell is eating a full breakfast and I’m trying not to think about the loan forms.',
      ],
      [
        '16:30',
        'voice',
        'We’re in Lisbon. The flat is up ninety-one steps and you can see a slice of the river between two roofs. Everything smells of washing and grilled fish.',
      ],
      [
        '23:10',
        'voice',
        'Reached for my phone eleven times at dinner. Nell counted. There was nothing on it, I’d taken the email off, my hand just kept going.',
      ],
    ],
    session: {
      reflection:
        'You left the laptop and the email behind, and your hand hasn’t heard yet: it “just kept going”. Eleven times, by Nell’s count.\n\nIn between, you took in a great deal: ninety-one steps, the washing, the fish. And within hours of landing you had found “a slice of the river”.',
      tryItem: 'Leave the phone in the flat for one meal.',
      noticeItem: 'What was happening just before your hand moves.',
      summary:
        'Flew to Lisbon with Nell. Found a view of the river, and kept reaching for the phone at dinner.',
      topics: ['travel', 'Lisbon', 'holiday', 'phone', 'Nell'],
    },
  },
  {
    daysAgo: 13,
    entries: [
      ['11:45', 'text', 'Custard tart count: three. It is not yet noon.'],
      [
        '18:20',
        'voice',
        'Got lost in Alfama on purpose. An old woman lowered a basket out of a window for her bread and we stood and watched the entire transaction.',
      ],
    ],
  },
  {
    daysAgo: 12,
    entries: [
      [
        '10:15',
        'voice',
        'Nell wanted to do Sintra and I heard myself say, you go, I think I’d like a day with nothing in it. She said, good for you, and took the spreadsheet with her.',
      ],
      [
        '19:35',
        'voice',
        'I took the ferry over to Cacilhas, just because it was leaving. It’s only ten minutes. I stayed on the other side all afternoon and I couldn’t tell you what I did. Had some clams. Watched a man paint a door. And on the way back the sun was low and the whole of Lisbon had gone the colour of apricots, and I noticed I had my feet up on the rail. Eyes shut and everything. I didn’t plan it. I had a little cry, a nice one, and then I sent Mum a picture of my shoes.',
      ],
    ],
    session: {
      reflection:
        'You asked for “a day with nothing in it”, and asked it of someone you love, which may be harder than asking Priya. Nell went happily to Sintra.\n\nAnd then the ferry, and “my feet up on the rail”. You have been keeping that picture of your mum for weeks, and today you found yourself inside it. “I didn’t plan it.”',
      tryItem: 'Tell your mum the story behind the shoes.',
      noticeItem: 'What you choose when nobody is waiting for an answer.',
      summary:
        'Chose a day alone in Lisbon and took the ferry to Cacilhas. Sat like Mum in the old slide, and was moved.',
      topics: ['travel', 'Lisbon', 'rest', 'Mum', 'ferry'],
    },
  },
  {
    daysAgo: 11,
    entries: [
      ['09:30', 'text', 'Mum replied: “That’s the way.”'],
      [
        '21:40',
        'voice',
        'Home from Lisbon. The flat seems very quiet and very level. I’ve got a tin of sardines too pretty to open.',
      ],
    ],
  },
  {
    daysAgo: 9,
    entries: [
      [
        '08:40',
        'voice',
        'A hundred and twelve emails, and about six that needed me. Nobody opened the handover notes.',
      ],
      [
        '17:30',
        'voice',
        'Said yes again by half past ten. The opening speeches. So much for the new woman.',
      ],
    ],
    session: {
      reflection:
        'Of all those emails, “about six” needed you. The museum managed, without even the notes.\n\nThen a yes by mid-morning, and a quick verdict: “So much for the new woman.” You gave the ferry a whole afternoon, and you gave yourself about two hours back at work.',
      tryItem: 'Look at the speeches again and decide whether you want them. Either answer counts.',
      noticeItem: 'Whether this yes feels like the old ones.',
      summary:
        'First day back. Few emails had needed an answer. Agreed to organise the opening speeches and felt discouraged.',
      topics: ['work', 'saying yes', 'returning'],
    },
  },
  {
    daysAgo: 8,
    entries: [
      [
        '13:10',
        'voice',
        'Thought about it, and I do want the speeches. I know those ferrymen, I want to be the one who introduces them. So I’m keeping that and I’ve handed back the volunteer rota.',
      ],
      ['18:45', 'text', 'Walked by the river. Ours is browner, but I’m fond of it.'],
    ],
  },
  {
    daysAgo: 6,
    entries: [
      ['07:50', 'voice', 'Slept right through. Didn’t know what to do with myself.'],
      ['12:35', 'text', 'Bench. Sandwich. Heron.'],
      [
        '20:10',
        'voice',
        'Tom wanted another swap and I said, let me check my week, and I checked, and it was fine, so I did it. It felt completely different. Same shift, same Tom.',
      ],
    ],
    session: {
      reflection:
        '“Same shift, same Tom”, and yet “It felt completely different.” The only new thing was the look you took before answering.\n\nSome weeks ago you wanted to go on helping and to be there for the decision. This sounds like both at once.',
      tryItem: 'Write down one thing this week that you are glad you agreed to.',
      noticeItem: 'How a chosen yes feels an hour later.',
      summary:
        'Slept well and lunched by the river. Agreed to a swap for Tom after checking, and it felt like a choice.',
      topics: ['work', 'choice', 'sleep', 'river'],
    },
  },
  {
    daysAgo: 5,
    entries: [
      [
        '19:25',
        'voice',
        'Install day. Carried one end of a ship’s wheel up two flights. Saw my labels on the wall and found a comma I’ll be thinking about for the rest of my life.',
      ],
    ],
  },
  {
    daysAgo: 3,
    entries: [
      ['08:25', 'voice', 'Opening tonight. Stomach like a washing machine.'],
      ['14:05', 'text', 'Said yes again, to doing the cloakroom as well. Old habits.'],
      [
        '18:10',
        'voice',
        'Un-said it. Went and found Priya and told her I can’t do coats and speeches. She said, God, no, why did I ask you.',
      ],
      [
        '23:05',
        'voice',
        'It went well. Mr Okafor, who’s eighty-four, read his own label out loud to his granddaughter, twice. I stood at the back and didn’t tidy anything.',
      ],
    ],
    session: {
      reflection:
        'The quick yes came back on a nervous day, and four hours later you had a new word for what to do about it: “Un-said it.”\n\nThat left you free to be at the back when Mr Okafor read his label, and you “didn’t tidy anything”. With the coats, you would have been in the corridor.',
      tryItem: 'Take the slow morning that an opening night has earned.',
      noticeItem: 'Whether the quick yes comes more often when you are nervous.',
      summary:
        'The ferry exhibition opened. Agreed to the cloakroom, then took it back, and enjoyed the evening.',
      topics: ['work', 'exhibition', 'saying no', 'nerves'],
    },
  },
  { daysAgo: 2, entries: [['11:30', 'text', 'Toast in bed. Not sorry.']] },
  {
    daysAgo: 1,
    entries: [
      [
        '10:40',
        'voice',
        'Walked by the river before the shops opened. The water was right up over the bottom step and everything on it was in a hurry except me.',
      ],
      [
        '19:15',
        'voice',
        'Rang Mum and told her properly about the ferry. There was a long gap and I didn’t fill it. Then she said she might like to see Lisbon, if the knee allows. She has never once said she might like something.',
      ],
    ],
    session: {
      reflection:
        '“There was a long gap and I didn’t fill it.” This diary began with a two-second silence that you couldn’t leave alone. Today you left one open, and your mum put a wish in it.\n\nThe morning had the same pace, with everything “in a hurry except me”.',
      tryItem: 'Let one pause run a little longer than is comfortable.',
      noticeItem: 'What other people say when you leave them the room.',
      summary:
        'Slow river walk. Left a silence on the phone, and Mum said that she might like to see Lisbon.',
      topics: ['family', 'Mum', 'listening', 'river', 'travel'],
    },
  },
  {
    daysAgo: 0,
    entries: [
      [
        '08:05',
        'voice',
        'Back in today. I’ve been awake since six, practising how to tell Priya I don’t want the next exhibition on my own.',
      ],
      ['13:15', 'text', 'Walked by the river at lunch. The heron has a friend.'],
      [
        '18:40',
        'voice',
        'She asked about the catalogue and I said yes again, but then I stopped in the doorway and said, with help. Only two words. My ears were burning all the way down the stairs.',
      ],
    ],
  },
];
