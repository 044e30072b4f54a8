export const about = {
  title: 'About Dawr',
  contents: 'Privacy, credits and licences',
  version: 'Version {{version}}',
  description: 'Dawr is a memorizer’s word for one round of revision.',
  credits: {
    title: 'Credits',
    text: {
      name: 'Qur’an text',
      description:
        'Madinah Mushaf, Hafs, 1441H, from the King Fahd Glorious Qur’an Printing Complex. Prepared by quran-ws as quran-text. Dawr corrects two line breaks and the spelling of one surah name, and changes no word. Licence: CC BY 4.0.\ncreativecommons.org/licenses/by/4.0',
    },
    mushafFont: {
      name: 'Uthmanic Hafs',
      description:
        'The Qur’an typeface, © King Fahd Complex. Free to use, copy and distribute; not to be sold or changed.',
    },
    titleFont: {
      name: 'Amiri',
      description: 'Titles. The Amiri Project Authors, SIL Open Font License.',
    },
    textFont: {
      name: 'Readex Pro',
      description: 'Text. The Readex Pro Project Authors, SIL Open Font License.',
    },
    logoFont: {
      name: 'Aref Ruqaa',
      description: 'The logo’s lettering. The Aref Ruqaa Project Authors, SIL Open Font License.',
    },
    icons: { name: 'Ionicons', description: 'Icons. Ionic, MIT License.' },
  },
  licenses: {
    title: 'Open-source licences',
    libraryCount_one: '{{count, number}} library',
    libraryCount_other: '{{count, number}} libraries',
    noText: 'This library names its licence and includes no copy of the text.',
  },
  privacy: {
    title: 'Privacy',
    summary: 'Dawr has no advertising, no analytics and no trackers.',
    guest: {
      title: 'As a guest',
      text: 'Your pages, history, recordings and settings stay on this phone. Dawr contacts its server only when you use a reciter or sign in.',
    },
    account: {
      title: 'With an account',
      text: 'The server keeps your e-mail address, pages, schedule, revision history with its mistake marks, and settings, so that they reach your other phones. Your address is used only to sign you in.',
    },
    recordings: {
      title: 'Recordings',
      text: 'The microphone is on only while you record. A recording is uploaded only if you are signed in, backup is on and you have marked it. Unmarking or deleting it removes the server’s copy.',
    },
    coach: {
      title: 'The coach',
      text: 'It is off until you switch it on. Each question sends your number of pages, the last 7 days’ revisions, your streak, your weak pages and the last 20 messages to the server, which passes them to its AI model. The model never receives audio, your location or your e-mail address. The conversation stays in your account until you clear it.',
    },
    requests: {
      title: 'Reciters and page text',
      text: 'A request for audio names the reciter and the page, and not you. When you are signed in, Dawr also checks a page that you open for corrections. As with any website, the server sees your IP address.',
    },
    location: {
      title: 'Your location',
      text: 'Prayer times and the Qibla are worked out on this phone. Dawr never sends your location anywhere.',
    },
    phoneBackup: {
      title: 'Your phone’s own backup',
      text: 'If your phone backs up to iCloud, Google or a computer, that backup can include Dawr’s pages, history, recordings, coach conversation, settings and saved location. You control it in the phone’s settings, and Dawr’s server never sees it.',
    },
    sharing: {
      title: 'What others can see',
      text: 'Reports, recordings and exported files go only where you share them. Reminders and widgets are made on this phone, and can show your day’s revision on the lock screen.',
    },
    deletion: {
      title: 'Deleting your data',
      text: 'Deleting your account in Settings removes your data and recordings from the server, then from this phone. A guest can erase this phone’s data there too. Signing out deletes nothing.',
    },
  },
} as const;
