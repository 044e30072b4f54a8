export const dataTransfer = {
  section: 'Your data',
  export: {
    label: 'Export to a file',
    description: 'Everything but recordings',
    pending: 'Preparing your file…',
    failed: 'The file could not be created. Check that your phone has free space, then try again.',
  },
  import: {
    label: 'Import from a file',
    description: 'Adds a Dawr export to this phone',
    pending: 'Importing…',
    imported: 'Your pages and history were imported.',
    unchanged: 'This phone already has everything in that file.',
  },
  problems: {
    foreign: 'That file is not a Dawr export. Nothing was changed.',
    newerVersion: 'That file is from a newer version of Dawr. Update the app, then import it.',
    incomplete: 'That file is damaged or incomplete. Export it again. Nothing was changed.',
    invalidValue: 'That file is damaged at {{path}}. Export it again. Nothing was changed.',
    tooLarge: 'That file is over the limit of {{maxMegabytes, number}} MB. Nothing was changed.',
    unreadable: 'That file could not be read as text. Choose the file that Dawr exported.',
  },
  restore: {
    action: 'Used Dawr before? Restore',
    title: 'Restore your history',
    guestMessage: 'Bring your pages and revisions from another phone.',
    accountMessage: '{{email}} has no pages yet. If you used another address, sign out.',
    signInDescription: 'If you have a Dawr account',
  },
} as const;
