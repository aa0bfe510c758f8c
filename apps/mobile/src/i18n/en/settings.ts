export const settings = {
  overline: 'Yours to change',
  title: 'Settings',
  groups: { focus: 'Focus', app: 'App', data: 'Your data', about: 'About' },
  rows: {
    skill: 'Skill',
    goals: 'Goals',
    intro: 'Your intro',
    export: 'Export as JSON',
    backup: 'Backup',
    restore: 'Restore or import',
    recovery: 'Recovery code',
    delete: 'Delete all data',
  },
  goalCount_one: '{{count}} goal',
  goalCount_other: '{{count}} goals',
  introRecorded: 'Recorded',
  introMissing: 'Not recorded',
  version: 'Sotto {{version}}',
  ai: {
    title: 'AI consent',
    heading: 'You decide what is sent',
    introduction:
      'Sotto uses {{provider}} to turn your voice into text and to write your coaching. {{provider}} doesn’t store what it is sent.',
    toggle: 'Share with {{provider}}',
    toggleDescription: 'Your recordings, and the entries the coach needs',
    needsTitle: 'Needs AI',
    needsMessage:
      'Turning speech into text, Finish & Coach, Ask and reviews. While this is off, recordings wait on your phone, and they are sent once you turn it on.',
    withoutTitle: 'Works without it',
    withoutMessage: 'Typing, reading, search, reminders, export and help in a crisis.',
    privacyLink: 'Exactly what is sent',
  },
  privacy: {
    title: 'Privacy',
    heading: 'Your words stay yours',
    subtitle: 'No account, no adverts and no tracking.',
    policyLink: 'Read the full privacy policy',
    policyFailed: 'The privacy policy couldn’t be opened.',
    sections: {
      phone: {
        title: 'On this phone',
        body: 'Your entries, reflections, questions, reviews and focus are kept here. A recording is deleted as soon as it becomes text.\n\nSearch, reminders and the check for words of crisis run on the phone, and alert no one.',
      },
      backup: {
        title: 'In your phone’s backup',
        body: 'So that a new phone gets your diary, Sotto keeps one file that your phone’s own backup copies to iCloud or Google. It holds your diary and the recovery code for your credits, and never a recording.\n\nSotto adds no encryption of its own to this file or to an export. You can turn the backup off in Settings.',
      },
      provider: {
        title: 'Sent to {{provider}}',
        body: 'Only with your consent, and by way of our server. {{provider}} doesn’t store it, and isn’t told who you are.\n\nTo become text: the recording and your language.\n\nFor a reflection: that day’s entries, short notes from earlier reflections, and phrases that keep coming back.\n\nFor an answer: your question, up to 30 entries, and the last few questions and answers.\n\nFor a review: the entries and notes of that week or month, and for a month some earlier reviews.\n\nYour skill, goals, intro and language go with each reflection, answer and review.',
      },
      server: {
        title: 'On our server',
        body: 'None of your words or recordings. It keeps your balance and trial under a random code, the kind, time and cost of each use for 30 days, and a fingerprint of each purchase. Payment itself stays with Apple or Google.\n\nIts logs show the kind of each request, when it came and how it ended, and the reason you choose in a report. Your network address is counted briefly to prevent abuse, and isn’t logged.',
      },
      deletion: {
        title: 'When you delete',
        body: 'Delete all data clears this phone and the backup file, and removes your balance from our server. The purchase fingerprints stay, no longer linked to you, so that a receipt can’t be used twice.\n\nExports you have shared, and backups your phone has already made, are yours to remove.',
      },
    },
  },
} as const;
