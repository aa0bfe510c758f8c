import type { SampleDay } from './sample-day';

export const MIDDLE_DAYS: SampleDay[] = [
  {
    daysAgo: 46,
    entries: [
      [
        '13:12',
        'voice',
        'Tom asked me to swap shifts and I said yes again, and it’s the day I was meant to see Jo. So now I’ve said no to my sister in order not to say it to Tom.',
      ],
      ['19:20', 'voice', 'Jo was nice about it. I sort of wish she hadn’t been.'],
    ],
    session: {
      reflection:
        'You found the no that was hidden inside the yes: “I’ve said no to my sister in order not to say it to Tom”. Somebody was going to hear it either way.\n\nJo was nice about it, and you “sort of wish she hadn’t been”. What would you have liked her to say?',
      tryItem: 'Before the next swap, look at who already has that day.',
      noticeItem: 'Who gets the no when you say yes.',
      summary:
        'Swapped a shift for Tom and cancelled on Jo to do it. Saw that the no went to a sister instead.',
      topics: ['work', 'family', 'Jo', 'saying yes'],
    },
  },
  {
    daysAgo: 44,
    entries: [
      [
        '09:40',
        'voice',
        'Day off, and I’ve left the work phone in the bread bin. I’m aware that’s not a long-term strategy.',
      ],
      [
        '15:25',
        'voice',
        'Walked by the river all the way past the weir to the old boatyard. Seven miles. Had chips on a wall.',
      ],
    ],
  },
  { daysAgo: 43, entries: [['21:05', 'text', 'Nothing much. Laundry, eggs, early night.']] },
  {
    daysAgo: 41,
    entries: [
      [
        '10:50',
        'voice',
        'Priya asked about the newsletter and I said, let me check my week. Out loud. My heart was going like I’d shoplifted. She said, sure.',
      ],
      ['16:35', 'text', 'Checked my week. There is no room in it.'],
      [
        '20:15',
        'voice',
        'Told her I couldn’t until the labels are done. She gave it to Marcus. That’s it, that’s the whole story, nothing fell down.',
      ],
    ],
    session: {
      reflection:
        'Five words, “let me check my week”, and a heart going “like I’d shoplifted”. Then you really did check, and you reported what you found.\n\nYou sound almost puzzled that “nothing fell down”. Your body expected one ending and the day gave you another.',
      tryItem: 'Use the same five words once more, on something small.',
      noticeItem: 'How long your heart takes to settle afterwards.',
      summary:
        'Asked for time before answering Priya, then declined the newsletter. It went to Marcus without any trouble.',
      topics: ['work', 'saying no', 'nerves'],
    },
  },
  {
    daysAgo: 38,
    entries: [
      [
        '19:10',
        'voice',
        'Felt guilty about Marcus all day and bought him a flapjack. He had no idea what it was for.',
      ],
    ],
  },
  {
    daysAgo: 36,
    entries: [
      ['12:30', 'text', 'Found a slide projector online. Twelve pounds.'],
      [
        '20:40',
        'voice',
        'Rang Mum to tell her about the projector and she’s finally booked the doctor. I hadn’t mentioned the knee in a fortnight. There may be a lesson in that and I’m choosing not to look at it.',
      ],
    ],
  },
  {
    daysAgo: 34,
    entries: [
      ['11:00', 'voice', 'On the train to Mum’s with a projector on my lap.'],
      [
        '22:45',
        'voice',
        'We did the slides on the landing wall, because it’s the only one without pictures. Dad took about four hundred photos of harbours and maybe nine of us. But there’s one of Mum on a ferry, she must be about my age, with her feet up on the rail and her eyes shut, doing absolutely nothing. I said I’d never seen her sit like that. And she said, no, well, I got out of the habit. Then she went and made everyone a drink. I’ve asked if I can keep it.',
      ],
    ],
    session: {
      reflection:
        'Out of all those harbours you chose the one of your mum “doing absolutely nothing”. She told you “I got out of the habit”, and then she got up and made the drinks.\n\nYou noticed that she was about your age. You didn’t say why you wanted to keep it, and perhaps you don’t need to yet.',
      tryItem: 'Put the slide somewhere the light comes through it.',
      noticeItem: 'What you get up to do when you could have stayed sitting.',
      summary:
        'Took a projector to Mum’s and watched Dad’s slides. Kept one of Mum resting on a ferry.',
      topics: ['family', 'Mum', 'Dad', 'rest', 'memories'],
    },
  },
  {
    daysAgo: 33,
    entries: [['17:20', 'text', 'Home. She packed me sandwiches for a fifty-minute train.']],
  },
  {
    daysAgo: 31,
    entries: [
      ['08:15', 'voice', 'A hundred and forty labels. I dreamt in forty-word paragraphs.'],
      [
        '18:50',
        'voice',
        'Walked by the river with the phone in my bag rather than my hand. Small difference, surprisingly large.',
      ],
    ],
  },
  {
    daysAgo: 29,
    entries: [
      [
        '21:30',
        'voice',
        'The donors’ evening. Stood for five hours holding a drink I never drank. Someone asked what I do for fun and I said, oh, this.',
      ],
    ],
  },
  {
    daysAgo: 27,
    entries: [
      [
        '09:25',
        'voice',
        'Said yes again, to the stocktake. I even had the sentence ready. It was right there and I watched myself go past it.',
      ],
      ['13:30', 'text', 'Cross with myself.'],
      [
        '19:05',
        'voice',
        'Less cross. A couple of months ago I wouldn’t have known there was a sentence to go past.',
      ],
    ],
    session: {
      reflection:
        'You had the sentence ready: “It was right there and I watched myself go past it.” By lunch you were cross, and by evening, “Less cross”.\n\nYou once said that you wanted to be there when the decision gets made. Today you were there, watching. That is a different place to be standing.',
      tryItem: 'Go back to one yes and ask whether it can be smaller.',
      noticeItem: 'The tone you use with yourself after a slip.',
      summary:
        'Agreed to the stocktake despite having a reply ready. Was cross at lunch and gentler by evening.',
      topics: ['work', 'saying yes', 'self-criticism'],
    },
  },
  {
    daysAgo: 25,
    entries: [
      ['12:15', 'text', 'Asked if the stocktake could be half a day. It can.'],
      [
        '20:20',
        'voice',
        'Rang Mum. It’s arthritis, not anything worse, and she’s got exercises. She did one for me down the phone. I could hear the chair.',
      ],
    ],
  },
  {
    daysAgo: 24,
    entries: [
      [
        '18:35',
        'voice',
        'Swimming. Did actual lengths. Nell has made a spreadsheet for Lisbon with a column called pastries.',
      ],
    ],
  },
  {
    daysAgo: 22,
    entries: [
      ['08:10', 'voice', 'Last twelve labels today. I’ve shut the door and put a note on it.'],
      [
        '12:55',
        'voice',
        'Tom knocked anyway, and I said, not now, after three. And he said okay and went away. At three he’d sorted it himself.',
      ],
      ['17:45', 'text', 'Two hundred. Done.'],
      ['21:15', 'voice', 'Walked by the river to celebrate. Told the heron. He took it well.'],
    ],
    session: {
      reflection:
        'You shut a door, and when it was knocked on you kept it shut with four words: “not now, after three”. By three, Tom had “sorted it himself”.\n\nThen two hundred labels were finished, and the first one you told was the heron. The river used to be where you recovered. Today you went there with good news.',
      tryItem: 'Keep the note. Put it on the door for an hour when nothing is due.',
      noticeItem: 'How many questions answer themselves while they wait.',
      summary:
        'Finished all two hundred labels behind a shut door. Asked Tom to wait, and he solved it alone. River walk.',
      topics: ['work', 'focus', 'saying no', 'river'],
    },
  },
  {
    daysAgo: 20,
    entries: [
      [
        '19:40',
        'voice',
        'Flat day. I thought finishing would feel like more. Kept looking round for something to be behind on.',
      ],
    ],
  },
  {
    daysAgo: 19,
    entries: [
      ['10:20', 'text', 'Jo’s, at last. Was a horse for most of the morning.'],
      [
        '21:50',
        'voice',
        'Jo said I seem less like I’m about to leave. I asked what she meant and she said I took my coat off.',
      ],
    ],
  },
  {
    daysAgo: 17,
    entries: [
      [
        '09:10',
        'voice',
        'Writing handover notes for four days away. They are six pages long. I’ve included where the spare stapler is.',
      ],
      [
        '18:25',
        'voice',
        'Priya asked if I could keep an eye on email from Lisbon and I said, let me check my week, which makes no sense, and we both laughed. And then I said no. I’d rather not.',
      ],
    ],
    session: {
      reflection:
        'Your sentence turned up even where it “makes no sense”, and it bought you a laugh and a breath. After that came “I’d rather not”, with no case attached.\n\nThe handover notes run to six pages and a stapler. One part of you has said no, and another is still making sure that nobody will feel it.',
      tryItem: 'Take the mail app off your home screen before you pack.',
      noticeItem: 'What you imagine happening at the museum while you are away.',
      summary: 'Wrote six pages of handover notes. Told Priya no to checking email from Lisbon.',
      topics: ['work', 'saying no', 'holiday'],
    },
  },
];
