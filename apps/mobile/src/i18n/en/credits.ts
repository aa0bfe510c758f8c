export const credits = {
  buy: 'Buy credits',
  labelWithCost_one: '{{label}} · {{count}} credit',
  labelWithCost_other: '{{label}} · {{count}} credits',
  balance: {
    title: 'Your balance',
    freeDaysLeft_one: '{{count}} free day left',
    freeDaysLeft_other: '{{count}} free days left',
    trialCredits_one: '{{count}} credit · No subscription',
    trialCredits_other: '{{count}} credits · No subscription',
    neverExpire: 'They never expire',
    offline: 'It shows once you’re online',
    loading: 'Checking…',
    unreachable: 'It can’t be checked just now',
  },
  trialNotice_one:
    'Your free days end within a day. Then speaking and coaching use credits, and typing stays free.',
  trialNotice_other:
    '{{count}} free days left. Then speaking and coaching use credits, and typing stays free.',
  prompt: {
    title_one: 'One more credit needed',
    title_other: '{{count}} more credits needed',
    transcription_one:
      'Turning this into text costs {{count}} credit and you have {{balance}}. Your recording is safe on this phone.',
    transcription_other:
      'Turning this into text costs {{count}} credits and you have {{balance}}. Your recording is safe on this phone.',
    session_one:
      'A session costs {{count}} credit and you have {{balance}}. Your entries are safe, and you can finish this day any time.',
    session_other:
      'A session costs {{count}} credits and you have {{balance}}. Your entries are safe, and you can finish this day any time.',
    ask_one: 'A question costs {{count}} credit and you have {{balance}}. Search is always free.',
    ask_other:
      'A question costs {{count}} credits and you have {{balance}}. Search is always free.',
    weekReview_one:
      'A weekly review costs {{count}} credit and you have {{balance}}. Nothing was charged.',
    weekReview_other:
      'A weekly review costs {{count}} credits and you have {{balance}}. Nothing was charged.',
    monthReview_one:
      'A monthly review costs {{count}} credit and you have {{balance}}. Nothing was charged.',
    monthReview_other:
      'A monthly review costs {{count}} credits and you have {{balance}}. Nothing was charged.',
  },
  consent: {
    title: 'AI is turned off',
    message:
      'Nothing was sent. Turning speech into text and coaching both need it, and you can turn it on again in Settings.',
    action: 'Open AI settings',
  },
  packs: {
    terms: 'Credits never expire. There is no subscription.',
    trialTerms_one: 'Everything is free for up to one more day. Credits wait, and never expire.',
    trialTerms_other: 'Everything is free for {{count}} more days. Credits wait, and never expire.',
    coachedDays_one: 'about {{count}} coached day',
    coachedDays_other: 'about {{count}} coached days',
    spokenLabel_one: '{{count}} credit, {{price}}',
    spokenLabel_other: '{{count}} credits, {{price}}',
    buy_one: 'Buy {{count}} credit · {{price}}',
    buy_other: 'Buy {{count}} credits · {{price}}',
    unavailableTitle: 'The store isn’t answering',
    unavailableMessage: 'Check that this phone is signed in to its app store, then try again.',
    offlineTitle: 'You’re offline',
    offlineMessage: 'The packs and their prices appear once you’re connected.',
    recoveryLink: 'Bought credits on another phone?',
  },
  costs: {
    title: 'What things cost',
    transcriptionMinute: 'A minute of speaking',
    ask: 'A question',
    session: 'A coaching session',
    weekReview: 'A weekly review',
    monthReview: 'A monthly review',
    spokenLabel_one: '{{action}}, {{count}} credit',
    spokenLabel_other: '{{action}}, {{count}} credits',
  },
  purchase: {
    purchasing: 'Completing your purchase…',
    credited_one: 'Thank you. You now have {{count}} credit.',
    credited_other: 'Thank you. You now have {{count}} credits.',
    pending: 'This purchase is waiting for approval. You can leave, and the credits will follow.',
    cancelled: 'The purchase was cancelled. Nothing was charged.',
    failed:
      'The store couldn’t complete the purchase. If it took a payment, your credits will still arrive.',
    unreachable: 'Sotto couldn’t be reached, so the purchase wasn’t started. Nothing was charged.',
    deferred:
      'Your payment is safe, and the credits are on their way. There’s no need to buy again.',
    rejected:
      'A purchase couldn’t be confirmed. Sotto will check it again, or you can ask the store for a refund.',
    checkAgain: 'Check again',
  },
  recovery: {
    title: 'Recovery code',
    explanation:
      'The app stores can’t bring credits to a new phone, but this code can. Keep a copy somewhere safe.',
    ownCodeTitle: 'This phone’s code',
    privacy: 'Anyone who has it can take your credits. It gives no access to your diary.',
    copy: 'Copy code',
    copied: 'Your recovery code was copied.',
    copyFailed: 'The code couldn’t be copied. You can write it down instead.',
    transferTitle: 'Coming from another phone?',
    transferExplanation: 'Enter that phone’s code to move all of its credits to this one.',
    enterCode: 'Enter a code',
    sheetTitle: 'Move credits here',
    fieldLabel: 'The other phone’s recovery code',
    submit: 'Move credits',
    transferred_one:
      'Any credits that belonged to that code are now on this phone. You have {{count}} credit.',
    transferred_other:
      'Any credits that belonged to that code are now on this phone. You have {{count}} credits.',
    errors: {
      malformed: 'A code has 32 characters: digits and the letters A to F.',
      ownCode: 'That is this phone’s own code. Enter the one from your other phone.',
      rateLimited: 'That was a lot of tries. No credits are lost. Try again in an hour.',
      unconfirmed:
        'Sotto couldn’t confirm the move. No credits are lost, and it’s safe to try again.',
    },
  },
} as const;
