export const backup = {
  title: 'Your data',
  manageTitle: 'Add or remove',
  offer: {
    link: 'Restore or import a diary',
    found: 'Your diary from before is ready to restore.',
    restored_one: '{{count}} entry is waiting in your diary.',
    restored_other: '{{count, number}} entries are waiting in your diary.',
  },
  export: {
    title: 'Take your diary with you',
    explanation:
      'One JSON file with every entry, reflection, review and question. Anyone who has the file can read it, so keep it somewhere private.',
    action: 'Export my diary',
    working: 'Preparing your export…',
    recordingsLeftOut_one: '{{count}} recording isn’t text yet, so it is left out.',
    recordingsLeftOut_other: '{{count, number}} recordings aren’t text yet, so they are left out.',
    damaged_one: '{{count}} item couldn’t be read, so it isn’t in the export.',
    damaged_other: '{{count, number}} items couldn’t be read, so they aren’t in the export.',
    failed: 'The export couldn’t be made. Free some space on your phone and try again.',
  },
  file: {
    title: 'Your next phone',
    switch: 'Include in phone backup',
    paused: 'Paused until you restore the earlier diary or start fresh.',
    onExplanation:
      'Sotto keeps a copy of your diary, and the code to your credits, where your phone’s iCloud or Google backup picks it up. That backup has to be on in your phone’s settings. Sotto adds no encryption of its own, and never includes recordings.',
    offExplanation:
      'Your diary is on this phone only. If the phone is lost or replaced, you’ll need an export for your diary and your recovery code for your credits.',
    offTitle: 'Leave your diary out of backups?',
    offMessage:
      'Your diary stays on this phone, but won’t come along to a new one. Backups that your phone has already made keep their copy until it replaces them.',
    offConfirm: 'Turn off',
  },
  found: {
    title: 'Welcome back',
    sheetMessage: 'Your phone’s backup brought a Sotto diary along. Would you like it back?',
    open: 'Yes, continue',
    overline: 'From your phone’s backup',
    cardMessage:
      'Your diary from before is here. Restoring it also moves your credits to this phone.',
    restore: 'Restore my diary',
    discard: 'Start fresh instead',
    discardTitle: 'Start fresh?',
    discardMessage:
      'The diary from your phone’s backup will be deleted from this phone, and its credits won’t move here. This can’t be undone.',
    discardConfirm: 'Delete it and start fresh',
  },
  restore: {
    title: 'Restore or import',
    rowDescription: 'From a Sotto export or Day One',
    explanation: 'Sotto adds what’s missing. Nothing already on this phone is changed.',
    filesTitle: 'Files that Sotto reads',
    sottoLabel: 'A Sotto export',
    sottoDescription: 'Brings back your entries, reflections, reviews and questions.',
    dayOneLabel: 'A Day One export',
    dayOneDescription:
      'In Day One, export as JSON without media. Your words and their dates come along; photos and audio don’t.',
    pickFile: 'Choose a file',
    working: 'Bringing your diary in…',
    workingMessage: 'Keep Sotto open until this finishes.',
  },
  result: {
    title: {
      sotto: 'Your diary is back',
      dayOne: 'Your journal has moved in',
      unchanged: 'Nothing new to add',
    },
    unchanged: 'Your diary is just as it was.',
    finished: 'Sotto has finished bringing your diary in.',
    addedTitle: 'Added',
    entries_one: '{{count}} entry',
    entries_other: '{{count, number}} entries',
    sessions_one: '{{count}} reflection',
    sessions_other: '{{count, number}} reflections',
    reviews_one: '{{count}} review',
    reviews_other: '{{count, number}} reviews',
    askMessages_one: '{{count}} message in Ask',
    askMessages_other: '{{count, number}} messages in Ask',
    profile: 'Your focus and language',
    skippedTitle: 'Skipped',
    duplicates_one: '{{count}} item already on this phone',
    duplicates_other: '{{count, number}} items already on this phone',
    skipped: {
      sotto_one: '{{count}} item that couldn’t be read',
      sotto_other: '{{count, number}} items that couldn’t be read',
      dayOne_one: '{{count}} entry with no readable text or date',
      dayOne_other: '{{count, number}} entries with no readable text or date',
    },
    creditsPending: 'Your credits move to this phone as soon as Sotto can connect.',
    reminderPaused: 'Your reminder is off until you turn it on again in Settings.',
  },
  errors: {
    empty: {
      title: 'This file is empty',
      message: 'Nothing was changed. If it is stored online, download it first and try again.',
    },
    fileTooLarge: {
      title: 'This file is too large',
      message:
        'Sotto reads files up to 200 MB, and nothing was changed. In Day One, export again without media.',
    },
    jsonTooLarge: {
      title: 'This file holds too much text',
      message:
        'Sotto reads up to 100 MB of text at once, and nothing was changed. Export one journal or one year at a time.',
    },
    notUtf8: {
      title: 'This isn’t text that Sotto can read',
      message:
        'It may be a picture, or an export that another app saved differently. Nothing was changed. Choose the original export.',
    },
    notJson: {
      title: 'This isn’t a JSON export',
      message: 'Nothing was changed. Choose a Sotto export, or export from Day One as JSON.',
    },
    truncated: {
      title: 'This file is cut short or damaged',
      message: 'Nothing was changed. Download or export it again, then try once more.',
    },
    wrongFile: {
      title: 'This file is from another app',
      message: 'Nothing was changed. Sotto reads its own exports and those of Day One.',
    },
    newerVersion: {
      title: 'This file is from a newer Sotto',
      message: 'Nothing was changed. Update Sotto, then try again.',
    },
    noJournalInZip: {
      title: 'There is no journal in this zip',
      message: 'Nothing was changed. In Day One, choose JSON when you export.',
    },
    readFailed: {
      title: 'This file couldn’t be opened',
      message:
        'The file couldn’t be read, and nothing was changed. Download it to this phone and try again.',
    },
    saveFailed: {
      title: 'This couldn’t be added',
      message:
        'Your phone may be full. What was already here is safe. Free some space and try again.',
    },
    settingsSaveFailed: {
      title: 'Only the last step is left',
      message:
        'Your entries are in, but your phone may be too full for the rest. Free some space and restore again. Nothing will be doubled.',
    },
  },
  wipe: {
    title: 'Delete all data',
    explanation: 'Sotto goes back to how it was when you first opened it. This can’t be undone.',
    lossTitle: 'What will be lost',
    entriesDescription: 'With every reflection, review, question and draft.',
    recordings_one: '{{count}} recording that isn’t text yet',
    recordings_other: '{{count, number}} recordings that aren’t text yet',
    recordingsDescription: 'An export doesn’t include recordings.',
    unknownCredits: 'Any credits you have left',
    creditsDescription: 'They can’t be restored, even from an export.',
    settings: 'Your settings and the backup copy',
    settingsDescription: 'With your focus, intro and reminders.',
    outOfReach:
      'Exports that you saved elsewhere stay where they are. Backups that your phone has already made keep their copy until it replaces them.',
    exportFirst: 'Export my diary first',
    confirmTitle: 'Delete everything?',
    confirmMessage: 'Your diary, recordings and credits will be gone for good.',
    confirm: 'Delete everything',
    cancel: 'Keep my diary',
    notStarted: 'Nothing was deleted. Free some space on your phone and try again.',
    working: 'Deleting your data…',
    failedTitle: 'Deleting didn’t finish',
    failedMessage:
      'Some of your data is still on this phone. Try again, and restart your phone if this keeps happening.',
  },
} as const;
