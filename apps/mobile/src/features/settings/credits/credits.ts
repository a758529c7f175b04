import type licences from './licences.json';

export interface Credit {
  name: string;
  notice: string;
  licence: keyof typeof licences;
}

/** Names and legal notices stay as their owners wrote them, in every language. */
export const CREDITS: Record<'fonts' | 'pictures' | 'words', Credit[]> = {
  fonts: [
    {
      name: 'Inter',
      notice: '© 2020 The Inter Project Authors',
      licence: 'ofl',
    },
    {
      name: 'Cairo',
      notice: '© 2009 The Cairo Project Authors',
      licence: 'ofl',
    },
  ],
  pictures: [
    {
      name: 'Lucide',
      notice: '© 2026 Lucide Icons and Contributors',
      licence: 'isc',
    },
    { name: 'Feather', notice: '© 2013-present Cole Bemis', licence: 'mit' },
    { name: 'Fluent Emoji', notice: '© Microsoft Corporation', licence: 'mit' },
    {
      name: 'flag-icons',
      notice: '© 2013 Panayiotis Lipiridis',
      licence: 'mit',
    },
  ],
  words: [
    {
      name: 'Unicode CLDR',
      notice: '© 2004-2026 Unicode, Inc.',
      licence: 'unicode',
    },
    {
      name: 'SVOX Pico',
      notice: '© 2008-2009 SVOX AG, © 2009 The Android Open Source Project',
      licence: 'pico',
    },
    {
      name: 'Letícia-F123',
      notice: '© 2018-2020 Olga Yakovleva, Fernando H. F. Botelho',
      licence: 'leticia',
    },
    {
      name: 'HTS Voice NIT ATR503 M001',
      notice:
        '© 2003-2012 Nagoya Institute of Technology, © 2003-2008 Tokyo Institute of Technology',
      licence: 'nitech',
    },
    {
      name: 'festvox-ru',
      notice: '© 2005 Nickolay V. Shmyrev',
      licence: 'festvoxRu',
    },
    {
      name: 'eSpeak NG',
      notice:
        '© 2005-2014 Jonathan Duddington, © 2013-2016 Reece H. Dunn and others',
      licence: 'espeak',
    },
  ],
};
