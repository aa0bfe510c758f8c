import type { SampleDay } from './sample-day';

export const EARLY_DAYS: SampleDay[] = [
  {
    daysAgo: 90,
    entries: [
      [
        '21:14',
        'voice',
        'Right. First one of these. I feel a bit silly talking to my phone in the kitchen. Work was fine, the soup was fine, I am tired in a way that sleep doesn’t seem to touch.',
      ],
    ],
  },
  {
    daysAgo: 88,
    entries: [
      [
        '08:31',
        'voice',
        'On the bus. Already answered four emails and I’m not even in the building.',
      ],
      [
        '19:52',
        'voice',
        'Priya asked if anyone could take the volunteer rota and there was this silence, maybe two seconds long, and I filled it. So that’s mine now.',
      ],
    ],
    session: {
      reflection:
        'The rota came to you through a silence “maybe two seconds long”, and you were the one who ended it. The morning had a similar shape: four answers sent before you were “even in the building”.\n\nBoth times you got there a little ahead of the asking. What is it like for you, inside those two seconds?',
      tryItem: 'When a question goes to the whole room, count to five before you speak.',
      noticeItem: 'Who else moves when you stay still.',
      summary:
        'Answered emails on the bus, then took on the volunteer rota to end a silence in a meeting.',
      topics: ['work', 'volunteering', 'silence'],
    },
  },
  {
    daysAgo: 86,
    entries: [['13:20', 'text', 'Ate lunch at my desk again. Crumbs in the keyboard.']],
  },
  {
    daysAgo: 85,
    entries: [
      [
        '18:40',
        'voice',
        'The bus was diverted so I got off and walked by the river instead. I’ve lived here six years and I didn’t know the path went all the way to the weir. There was a heron standing in it like he was waiting for a lift.',
      ],
    ],
  },
  {
    daysAgo: 83,
    entries: [
      [
        '20:05',
        'voice',
        'Rang Mum. Her knee’s bad again and she won’t see anyone about it. I gave her a list of things to do and she said, yes, love, in that voice.',
      ],
      ['22:30', 'text', 'Should have just asked how she was.'],
    ],
  },
  {
    daysAgo: 80,
    entries: [
      [
        '07:48',
        'voice',
        'Woke at five with the loan forms going round my head. Got up and did them, which only encourages it.',
      ],
      [
        '17:55',
        'voice',
        'Tom needed cover for the school group and I said yes again. Thirty eight-year-olds and one Roman sandal. Actually they were lovely. I just didn’t get any of my own work done.',
      ],
    ],
    session: {
      reflection:
        'You liked the children, and it still cost you the day. You put both in one breath: “they were lovely”, and then “I just didn’t get any of my own work done”.\n\nYour own work had found a slot already, at five in the morning. It seems to get the hours that nobody else has asked for.',
      tryItem: 'Put one hour of your own work in the calendar, under its real name.',
      noticeItem: 'What time of day your own tasks end up in.',
      summary:
        'Woke at five to do loan forms. Covered Tom’s school group, enjoyed it, and lost the day’s own work.',
      topics: ['work', 'sleep', 'covering for others'],
    },
  },
  {
    daysAgo: 78,
    entries: [
      [
        '11:15',
        'voice',
        'Day off. Bought a loaf that cost more than my lunch usually does and ate most of it walking home.',
      ],
    ],
  },
  {
    daysAgo: 76,
    entries: [
      [
        '18:22',
        'voice',
        'Walked by the river after work, on purpose this time. No heron. Two men not catching anything, very contentedly.',
      ],
      ['21:40', 'text', 'Nell wants to go away somewhere. Said I’d look at dates.'],
    ],
  },
  {
    daysAgo: 73,
    entries: [
      [
        '20:18',
        'voice',
        'Rang Mum while I was cooking. She told me the whole plot of something she’s watching and I realised I’d been typing an email through the second half. She went a bit quiet and said she’d let me get on.',
      ],
    ],
    session: {
      reflection:
        'You heard her go “a bit quiet”, even with a pan on and an email open. That was the part you brought here tonight.\n\nShe said “she’d let me get on”. It sounds as though work had come into the kitchen, and she was the one who made room for it.',
      tryItem: 'Make the next call to your mum from a chair, with the laptop shut.',
      noticeItem: 'The moment your hands start looking for a second task.',
      summary: 'Phoned Mum while cooking and emailing. She noticed and ended the call early.',
      topics: ['family', 'Mum', 'attention'],
    },
  },
  {
    daysAgo: 71,
    entries: [
      ['09:02', 'text', 'Three meetings before lunch. None of them mine.'],
      [
        '19:30',
        'voice',
        'The ferry exhibition got its funding. Everyone cheered, I cheered, and a small voice at the back of my head started working out who’s going to write two hundred labels.',
      ],
    ],
  },
  { daysAgo: 69, entries: [['22:10', 'voice', 'It’s me. I’m writing the two hundred labels.']] },
  {
    daysAgo: 66,
    entries: [
      ['08:20', 'voice', 'Shoulders up round my ears and it’s twenty past eight.'],
      [
        '13:05',
        'voice',
        'Took my sandwich down to the bench by the weir. Twenty minutes. The water’s so loud there that you can’t really hold a thought, which turns out to be what I wanted.',
      ],
      ['21:12', 'text', 'Slept on the sofa through a whole film. No regrets.'],
    ],
    session: {
      reflection:
        'The day started with “Shoulders up round my ears” and turned at a bench. You went somewhere so loud that “you can’t really hold a thought”, and found that you wanted exactly that.\n\nNobody suggested those twenty minutes. You took them yourself.',
      tryItem: 'Go back to the bench once this week, on a day that feels too busy for it.',
      noticeItem: 'Where your shoulders are when you sit down, and when you get up.',
      summary:
        'Tense morning, then lunch on the bench by the weir, which quietened things. Dozed through a film.',
      topics: ['river', 'rest', 'tension'],
    },
  },
  {
    daysAgo: 64,
    entries: [
      [
        '19:45',
        'voice',
        'Jo came round with the boys. The little one asked why I live in a flat with no toys and I didn’t have a good answer.',
      ],
    ],
  },
  {
    daysAgo: 62,
    entries: [
      [
        '17:50',
        'voice',
        'Priya caught me by the lift about the donors’ evening, and I said yes again. She hadn’t got to the date yet. I agreed to a thing with no date.',
      ],
      ['20:35', 'voice', 'Rang Mum. Sat down for it this time. She’s started on the loft.'],
    ],
  },
  { daysAgo: 60, entries: [['12:40', 'text', 'Heron’s back.']] },
  {
    daysAgo: 58,
    entries: [
      [
        '21:25',
        'voice',
        'So I made a list of everything I’m doing at work, just to see it, and then I went through with a pen and ticked the ones that are actually my job. Nineteen things, eight ticks. And the odd part is nobody made me do any of the other eleven. I can remember agreeing to each one. I can remember feeling quite good, for about as long as it takes to walk back to my desk. I don’t think I want to be someone who doesn’t help. I’d just like to be there when the decision gets made.',
      ],
    ],
    session: {
      reflection:
        '“Nineteen things, eight ticks.” You counted without blaming anyone, and you even timed the good feeling: it lasts as far as your desk.\n\nYou want to go on helping. What you asked for is smaller and more exact: “to be there when the decision gets made”.',
      tryItem: 'Choose one of the eleven and find out when it ends.',
      noticeItem: 'How long the good feeling lasts after the next yes.',
      summary:
        'Listed nineteen tasks at work, of which eight are the actual job. Wants to keep helping, but by choice.',
      topics: ['work', 'workload', 'choice'],
    },
  },
  {
    daysAgo: 56,
    entries: [
      ['10:30', 'voice', 'Swimming with Nell. Mostly we stood in the shallow end and talked.'],
      ['16:10', 'text', 'Lisbon is cheap if we go midweek. Haven’t asked for the leave yet.'],
    ],
  },
  {
    daysAgo: 54,
    entries: [
      [
        '18:15',
        'voice',
        'Walked by the river in the rain, hood up, had the whole path to myself. Came home soaked and in the best mood I’ve been in for ages.',
      ],
    ],
  },
  {
    daysAgo: 52,
    entries: [
      [
        '08:05',
        'voice',
        'Going to ask for the leave today. It’s four days. I have twenty-three left. I don’t know why I’ve prepared a case.',
      ],
      ['14:22', 'text', 'She said “of course” without looking up.'],
      [
        '21:00',
        'voice',
        'Booked it. Window seat. I keep opening the confirmation email to look at it.',
      ],
    ],
    session: {
      reflection:
        'You had “prepared a case”, and it was never heard. Priya answered “without looking up”.\n\nOther people’s requests get your yes in a second, and your own needed a defence. Tonight you “keep opening the confirmation email”, so it seems this one mattered.',
      tryItem: 'Ask for one small thing tomorrow and give no reason.',
      noticeItem: 'When you start building a case that nobody has asked for.',
      summary:
        'Asked for four days of leave after rehearsing it. Priya agreed at once. Booked Lisbon with Nell.',
      topics: ['work', 'asking', 'travel', 'Lisbon'],
    },
  },
  {
    daysAgo: 50,
    entries: [
      [
        '20:48',
        'voice',
        'Rang Mum. She found Dad’s slides in the loft, boxes of them, and no projector. She’s been holding them up to the kitchen window one at a time.',
      ],
    ],
  },
  {
    daysAgo: 48,
    entries: [
      ['07:55', 'text', 'Bad night. Labels.'],
      [
        '18:30',
        'voice',
        'Sixty labels done. It’s strangely hard to say anything true about a lifebelt in forty words.',
      ],
    ],
  },
];
